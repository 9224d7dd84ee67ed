import { buildCycle, buildGame, buildLesson } from '../../../test/support/builders';
import {
  buildSketch,
  createMemoryDevice,
  JOURNAL_KEYS,
  readStateAfterRestart,
  saveRecord,
} from '../../../test/support/memory-device';
import { createJournal } from '../../core/journal';

const cycle = buildCycle();
const lesson = buildLesson({ id: 'aa-1', cycleId: cycle.id, sessionNumber: 1 });
const game = buildGame({ id: 'bb-1', drawingId: 'drawing-1' });
const HEAD_KEY = JOURNAL_KEYS.head;
const GAME_PAGE_KEY = `${JOURNAL_KEYS.prefix}page/bb/2/0`;
let device;

const DAMAGES = {
  missing: (key) => device.storage.values.delete(key),
  truncated: (key) => device.storage.values.set(key, device.storage.values.get(key).slice(0, 30)),
  empty: (key) => device.storage.values.set(key, ''),
  malformed: (key) => device.storage.values.set(key, '[null]'),
  unreadable: (key) => device.storage.failReads((readKey) => readKey === key),
};

beforeEach(async () => {
  device = createMemoryDevice();
  const store = await device.openStore();
  await store.commit(() => ({ putRecords: [lesson], cycles: [cycle] }));
  await saveRecord(store, game, buildSketch());
});

describe.each([
  ['page', GAME_PAGE_KEY, createJournal([lesson], [cycle])],
  ['head', HEAD_KEY, createJournal([lesson, game], [cycle])],
])('a %s', (_target, key, readableJournal) => {
  describe.each(Object.entries(DAMAGES))('that is %s', (_damage, applyDamage) => {
    beforeEach(() => void applyDamage(key));

    test('loads as damaged with the readable part', async () => {
      const state = (await device.openStore()).getState();
      expect(state).toMatchObject({ status: 'damaged', journal: readableJournal });
    });

    test('blocks the sweep and every commit', async () => {
      const previousValues = new Map(device.storage.values);
      const store = await device.openStore();
      await expect(saveRecord(store, buildGame())).rejects.toThrow('status=damaged');
      expect(device.storage.values).toEqual(previousValues);
    });

    test('is resolved by keepReadableData', async () => {
      await (await device.openStore()).keepReadableData();
      const state = await readStateAfterRestart(device);
      expect(state).toMatchObject({ status: 'ready', journal: readableJournal });
    });
  });
});

test('load() can be retried after a transient read error', async () => {
  device.storage.failReads();
  const store = await device.openStore();
  device.storage.clearFailures();
  await store.load();
  expect(store.getState().status).toBe('ready');
});

test('keepReadableData drops nothing when the read error has passed', async () => {
  DAMAGES.unreadable(GAME_PAGE_KEY);
  const store = await device.openStore();
  device.storage.clearFailures();
  await store.keepReadableData();
  expect(store.getState()).toMatchObject({ status: 'ready', journal: { records: [game, lesson] } });
});

test('a null head is damage when the keys cannot be listed', async () => {
  DAMAGES.missing(HEAD_KEY);
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValue(new Error('Unreadable manifest'));
  expect((await device.openStore()).getState().status).toBe('damaged');
});

test('a lesson whose cycle is unreadable is kept without a cycle', async () => {
  DAMAGES.truncated(device.findKeys('page/cycles')[0]);
  const { records } = (await device.openStore()).getState().journal;
  expect(records).toEqual([game, buildLesson({ id: lesson.id })]);
});

test('the gap that an unreadable lesson leaves in the session numbers is closed', async () => {
  const secondLesson = { ...lesson, id: 'cc-1', sessionNumber: 2 };
  await saveRecord(await device.openStore(), secondLesson);
  DAMAGES.truncated(device.findKeys('page/aa')[0]);
  const { records } = (await device.openStore()).getState().journal;
  expect(records).toEqual([{ ...secondLesson, sessionNumber: 1 }, game]);
});
