import {
  buildFileText,
  createPickedFile,
  exportFileText,
  restoreFileText,
} from '../../../test/support/backup/backup-files';
import { createControls, launchDevice } from '../../../test/support/backup/device';
import { seedJournal } from '../../../test/support/backup/journal-content';
import {
  buildCycle,
  buildGame,
  buildLesson,
  buildMatch,
  buildTournament,
  TIMESTAMP,
} from '../../../test/support/builders';
import { restoreFromFile } from '../backup-file';

const GAME = buildGame();
const STROKE = { color: '#0E1729', width: 0.01, points: [[0.5, 0.5]] };

const buildRecordItems = (...records) => records.map((value) => ({ type: 'record', value }));
const buildCycleItems = (...cycles) => cycles.map((value) => ({ type: 'cycle', value }));

function buildDrawingItems(drawingOverrides, strokeOverrides = {}) {
  const value = {
    recordId: GAME.id,
    background: 'court',
    strokesJson: JSON.stringify([{ ...STROKE, ...strokeOverrides }]),
    updatedAt: TIMESTAMP,
    png: 'iVBORw0KGgoA',
    ...drawingOverrides,
  };
  return [...buildRecordItems(GAME), { type: 'drawing', value }];
}

async function expectRefusal(content, code) {
  const device = await launchDevice();
  await seedJournal(device, 3, 1, 2);
  const readDevice = () => [
    ...device.storage.values,
    ...device.drawingStore.pngs,
    ...device.cacheFiles.files,
  ];
  const expected = readDevice();
  await expect(restoreFileText(device, content)).rejects.toMatchObject({ code });
  expect(readDevice()).toEqual(expected);
}

test.each([
  ['is empty', 'notBackupFile', () => ''],
  ['is a spreadsheet', 'notBackupFile', () => 'date,type\n2027-01-08,game\n'],
  ['is binary', 'notBackupFile', () => Buffer.alloc(5000, 0xff)],
  ['has a newer format', 'newerFormat', () => '{"app":"courtjot","format":2}\n'],
  ['is truncated', 'incomplete', (text) => text.slice(0, -100)],
  ['has only its header', 'incomplete', (text) => text.split('\n')[0]],
  ['has one changed character', 'altered', (text) => text.replace('"date":"2', '"date":"1')],
  ['has an added line', 'altered', (text) => `${text}{}\n`],
  ['has no digest', 'altered', (text) => text.replace('"digest"', '"other"')],
  ['has a wrong record count', 'invalidContent', (text) => text.replace('Count":30', 'Count":31')],
])('a file that %s is refused as %s', async (_name, code, transformText) => {
  const source = await launchDevice();
  await seedJournal(source, 30, 10);
  await expectRefusal(transformText(await exportFileText(source)), code);
});

test.each([
  ['an unknown item type', [{ type: 'setting', value: {} }]],
  ['an upper-case id', buildRecordItems(buildGame({ id: `A${GAME.id.slice(1)}` }))],
  ['a path as an id', buildRecordItems(buildGame({ id: '../head' }))],
  ['a repeated record id', buildRecordItems(GAME, GAME)],
  ['a reference to a local drawing', buildRecordItems(buildGame({ drawingId: GAME.id }))],
  ['an impossible date', buildRecordItems(buildGame({ date: '2027-02-30' }))],
  ['an impossible time', buildRecordItems(buildGame({ startTime: '24:00' }))],
  ['a missing field', buildRecordItems(buildGame({ place: undefined }))],
  ['a note of 2,001 characters', buildRecordItems(buildGame({ content: 'a'.repeat(2001) }))],
  ['a lesson of 601 minutes', buildRecordItems(buildLesson({ durationMin: 601 }))],
  ['a tournament of one team', buildRecordItems(buildTournament({ teamCount: 1 }))],
  ['21 matches', buildRecordItems(buildGame({ matches: Array(21).fill(buildMatch()) }))],
  ['two active cycles', buildCycleItems(buildCycle(), buildCycle())],
  ['a cycle of 101 sessions', buildCycleItems(buildCycle({ totalSessions: 101 }))],
  ['a drawing without a record', buildDrawingItems({ recordId: buildGame().id })],
  ['an image that is not a PNG', buildDrawingItems({ png: 'R0lGODlh' })],
  ['strokes that are not JSON', buildDrawingItems({ strokesJson: '[{' })],
  ['a point outside the canvas', buildDrawingItems({}, { points: [[0, 2]] })],
  ['30,001 points', buildDrawingItems({}, { points: Array(30_001).fill([0, 0]) })],
])('a file with a correct digest and %s is refused', async (_name, items) => {
  await expectRefusal(await buildFileText(items), 'invalidContent');
});

test('a drawing of exactly 30,000 points is accepted', async () => {
  const device = await launchDevice();
  const items = buildDrawingItems({}, { points: Array(30_000).fill([0, 1]) });
  await restoreFileText(device, await buildFileText(items));
  expect(device.drawingStore.pngs.size).toBe(1);
});

test('pins past the limit are dropped and their records kept', async () => {
  const device = await launchDevice();
  const games = Array.from({ length: 4 }, () => buildGame({ pinnedAt: TIMESTAMP }));
  await restoreFileText(device, await buildFileText(buildRecordItems(...games)));
  const pins = device.store.getState().journal.records.map((record) => record.pinnedAt);
  expect(pins.sort()).toEqual([TIMESTAMP, TIMESTAMP, TIMESTAMP, undefined]);
});

test('a file over the size limit is refused after reading only its header', async () => {
  const file = createPickedFile(await buildFileText(buildRecordItems(GAME)));
  const readBytes = jest.fn(file.readBytes);
  const oversizedFile = { ...file, readBytes, sizeBytes: 2 ** 31 };
  const restoring = restoreFromFile(await launchDevice(), createControls(), oversizedFile);
  await expect(restoring).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(readBytes).toHaveBeenCalledTimes(1);
});
