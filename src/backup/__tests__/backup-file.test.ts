import * as fc from 'fast-check';

import { exportFileText, restoreFileText } from '../../../test/support/backup/backup-files';
import { launchDevice } from '../../../test/support/backup/device';
import { journalArbitrary } from '../../../test/support/backup/journal-arbitrary';
import {
  readContent,
  seedJournal,
  storeJournal,
} from '../../../test/support/backup/journal-content';
import { buildGame } from '../../../test/support/builders';
import { createJournalKeys } from '../../db/journal-keys';
import { CHUNK_LENGTH } from '../backup-format';

async function copyThroughFile(source, transformText = (text) => text) {
  const target = await launchDevice();
  await restoreFileText(target, transformText(await exportFileText(source)));
  return launchDevice(target);
}

async function launchWithOneDrawing() {
  const device = await launchDevice();
  await seedJournal(device, 1, 1);
  const [[drawingId, png]] = device.drawingStore.pngs;
  return { device, png, rowKey: createJournalKeys(device.uid).getDrawingKey(drawingId) };
}

test('a backup file brings back everything', async () => {
  const property = fc.asyncProperty(journalArbitrary, async (journal) => {
    const source = await launchDevice();
    await storeJournal(source, journal);
    const target = await copyThroughFile(source);
    expect(await readContent(target)).toEqual(await readContent(source));
    expect([...target.drawingStore.pngs.values()]).toEqual([...source.drawingStore.pngs.values()]);
  });
  await fc.assert(property, { seed: 20270108, numRuns: 40 });
});

test('an emoji sequence that spans a chunk boundary is unchanged', async () => {
  const source = await launchDevice();
  const games = Array.from({ length: 20 }, () => buildGame({ content: '🙋🏽‍♀️'.repeat(400) }));
  await source.store.commit(() => ({ putRecords: games }));
  const text = await exportFileText(source);
  const boundary = text.indexOf('\n') + 1 + CHUNK_LENGTH;
  expect(text.slice(boundary - 50, boundary + 50)).toMatch(/^[\\u0-9a-f]+$/);

  expect(await readContent(await copyThroughFile(source))).toEqual(await readContent(source));
});

test.each([
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['blank lines', (text) => `\n${text}\n\n`],
  ['no final line break', (text) => text.trimEnd()],
])('a file saved again with %s restores like the original', async (_name, transformText) => {
  const source = await launchDevice();
  await seedJournal(source, 30, 10);
  const target = await copyThroughFile(source, transformText);
  expect(await readContent(target)).toEqual(await readContent(source));
});

test('a missing PNG is redrawn for the backup', async () => {
  const { device, png } = await launchWithOneDrawing();
  device.drawingStore.pngs.clear();
  const target = await copyThroughFile(device);
  expect([...target.drawingStore.pngs.values()]).toEqual([png]);
});

test('a PNG whose Drawing row is corrupt is kept', async () => {
  const { device, png, rowKey } = await launchWithOneDrawing();
  device.storage.values.set(rowKey, '{"id":');
  const target = await copyThroughFile(device);
  expect([...target.drawingStore.pngs.values()]).toEqual([png]);
});

test('a record whose drawing is lost entirely is restored without one', async () => {
  const { device, rowKey } = await launchWithOneDrawing();
  device.storage.values.delete(rowKey);
  device.drawingStore.pngs.clear();
  const { records } = await readContent(await copyThroughFile(device));
  expect(records).toMatchObject([{ drawing: undefined }]);
});

test('saving leaves only the backup file in the cache', async () => {
  const { device } = await launchWithOneDrawing();
  await exportFileText(device);
  expect([...device.cacheFiles.files.keys()]).toEqual([expect.stringMatching(/\.courtjot$/)]);
});

test('an empty journal is not saved', async () => {
  await expect(exportFileText(await launchDevice())).rejects.toMatchObject({
    code: 'emptyJournal',
  });
});
