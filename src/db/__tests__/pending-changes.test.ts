import { buildGame } from '../../../test/support/builders';
import {
  createMemoryDevice,
  readStateAfterRestart,
  saveRecord,
} from '../../../test/support/memory-device';
import { createJournal } from '../../core/journal';

const FIRST_CHANGE_AT = '2027-01-01T10:00:00.000Z';
const LAST_CHANGE_AT = '2027-01-05T10:00:00.000Z';
let device;
let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(FIRST_CHANGE_AT) });
  device = createMemoryDevice();
  store = await device.openStore();
  await saveRecord(store, buildGame());
  jest.setSystemTime(new Date(LAST_CHANGE_AT));
  await store.commit(() => ({ putRecords: [buildGame(), buildGame()] }), { changeCount: 2 });
});

afterEach(() => jest.useRealTimers());

test('the count and the time of the oldest change survive a restart', async () => {
  const { pendingChanges } = await readStateAfterRestart(device);
  expect(pendingChanges).toEqual({ count: 3, oldestAt: FIRST_CHANGE_AT });
});

test('a backup of every change clears them and keeps the revision', async () => {
  await store.markBackedUp(3);
  const { pendingChanges, revision } = await readStateAfterRestart(device);
  expect({ pendingChanges, revision }).toEqual({ pendingChanges: { count: 0 }, revision: 2 });
});

test('changes made during a backup stay pending', async () => {
  await store.markBackedUp(1);
  expect(store.getState().pendingChanges).toEqual({ count: 2, oldestAt: LAST_CHANGE_AT });
});

test('a restore clears the pending changes', async () => {
  await store.replaceJournal(async () => createJournal([buildGame()]));
  expect(store.getState().pendingChanges).toEqual({ count: 0 });
});
