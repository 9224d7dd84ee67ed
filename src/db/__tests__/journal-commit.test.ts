import { buildCycle, buildGame } from '../../../test/support/builders';
import { generateJournal } from '../../../test/support/generate-journal';
import {
  createMemoryDevice,
  JOURNAL_KEYS,
  readStateAfterRestart,
  saveRecord,
  storeJournal,
} from '../../../test/support/memory-device';
import { EMPTY_JOURNAL } from '../../core/journal';

const generated = generateJournal({ seed: 1, recordCount: 600, today: '2027-01-08' });
let device;
let store;

beforeEach(async () => {
  device = createMemoryDevice();
  store = await device.openStore();
});

test('committed records and cycles load in the same order after a restart', async () => {
  const { records, cycles } = generated.journal;
  await store.commit(() => ({ putRecords: [...records].reverse(), cycles }));
  expect((await readStateAfterRestart(device)).journal).toEqual(generated.journal);
});

test('saving a record writes only its page and the head', async () => {
  await storeJournal(store, generated);
  const previousValues = new Map(device.storage.values);
  await saveRecord(store, buildGame({ id: 'ab-new' }));
  const changedKeys = device
    .findKeys('')
    .filter((key) => device.storage.values.get(key) !== previousValues.get(key));
  expect(changedKeys).toEqual([JOURNAL_KEYS.head, `${JOURNAL_KEYS.prefix}page/ab/2/0`]);
});

test('concurrent commits each plan from the result of the previous one', async () => {
  const addCycle = () => store.commit(({ cycles }) => ({ cycles: [...cycles, buildCycle()] }));
  await Promise.all([addCycle(), addCycle(), addCycle()]);
  expect((await readStateAfterRestart(device)).journal.cycles).toHaveLength(3);
});

test('a rejected plan does not block the next commit', async () => {
  const refusedCommit = store.commit(() => {
    throw new Error('Refused');
  });
  await expect(refusedCommit).rejects.toThrow('Refused');
  await saveRecord(store, buildGame());
  expect(store.getState().journal.records).toHaveLength(1);
});

test('a failed write leaves the state unchanged', async () => {
  await saveRecord(store, buildGame());
  const previousState = store.getState();
  device.storage.failWrites();
  await expect(saveRecord(store, buildGame())).rejects.toThrow('Simulated write failure');
  expect(store.getState()).toBe(previousState);
});

test('a failed cleanup is reported without failing the commit', async () => {
  await saveRecord(store, buildGame({ id: 'ab-1' }));
  device.storage.failWrites((key) => key.includes('page/ab/1/'));
  await saveRecord(store, buildGame({ id: 'ab-2' }));
  expect(device.reportedErrors).toHaveLength(1);
});

test('a change with no effect keeps the revision', async () => {
  await saveRecord(store, buildGame({ id: 'ab-1' }));
  await store.commit(({ cycles }) => ({ deleteRecordIds: ['ab-unknown'], cycles }));
  expect(store.getState().revision).toBe(1);
});

test('deleting the last record leaves only the head', async () => {
  await saveRecord(store, buildGame({ id: 'ab-1' }));
  await store.commit(() => ({ deleteRecordIds: ['ab-1'] }));
  expect(device.findKeys('')).toEqual([JOURNAL_KEYS.head]);
  expect((await readStateAfterRestart(device)).journal).toEqual(EMPTY_JOURNAL);
});

test('the head is longer than the 1,024 characters that iOS stores inline', async () => {
  await saveRecord(store, buildGame());
  expect(device.storage.values.get(JOURNAL_KEYS.head).length).toBeGreaterThan(1024);
});

test('a large commit reports progress in steps up to 1', async () => {
  const onProgress = jest.fn();
  await store.commit(() => ({ putRecords: generated.journal.records }), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('a listener is notified of each commit until it unsubscribes', async () => {
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);
  await saveRecord(store, buildGame());
  unsubscribe();
  await saveRecord(store, buildGame());
  expect(listener).toHaveBeenCalledTimes(1);
});
