import { buildGame } from '../../../test/support/builders';
import { generateJournal } from '../../../test/support/generate-journal';
import {
  createMemoryDevice,
  JOURNAL_KEYS,
  readStateAfterRestart,
  saveRecord,
  storeJournal,
} from '../../../test/support/memory-device';
import { EMPTY_JOURNAL } from '../../core/journal';

let device;

beforeEach(async () => {
  device = createMemoryDevice();
  const options = { seed: 1, recordCount: 3, drawingCount: 2, today: '2027-01-08' };
  await storeJournal(await device.openStore(), generateJournal(options));
});

test('an account with no keys loads as an empty journal', async () => {
  const store = await device.openStore({ uid: 'new-uid' });
  expect(store.getState()).toMatchObject({ status: 'ready', journal: EMPTY_JOURNAL });
});

test('loading reads no drawing row and no PNG', async () => {
  const readSpies = [jest.spyOn(device.storage, 'getItem'), jest.spyOn(device.storage, 'multiGet')];
  const getPng = jest.spyOn(device.drawingStore, 'get');
  await device.openStore();
  const readKeys = readSpies.flatMap((spy) => spy.mock.calls.flat(2));
  expect(readKeys.sort()).toEqual([JOURNAL_KEYS.head, ...device.findKeys('/page/').sort()]);
  expect(getPng).not.toHaveBeenCalled();
});

test('loading does not wait for the sweep', async () => {
  device.storage.getAllKeys = () => new Promise(() => undefined);
  const store = device.createStore();
  await store.load();
  expect(store.getState().status).toBe('ready');
});

test('a commit before load() is refused', async () => {
  await expect(saveRecord(device.createStore(), buildGame())).rejects.toThrow('status=loading');
});

describe('with reads delayed by 2 s', () => {
  let store;

  beforeEach(() => {
    jest.useFakeTimers();
    const { multiGet } = device.storage;
    device.storage.multiGet = (keys) =>
      new Promise((resolve) => setTimeout(() => resolve(multiGet(keys)), 2000));
    store = device.createStore();
    store.load();
  });

  afterEach(() => jest.useRealTimers());

  test('leaving the app at 0.1 s writes nothing and keeps all 3 records', async () => {
    const previousValues = new Map(device.storage.values);
    saveRecord(store, buildGame());
    await jest.advanceTimersByTimeAsync(100);
    expect(device.storage.values).toEqual(previousValues);
    expect((await readStateAfterRestart(device)).journal.records).toHaveLength(3);
  });

  test('a commit requested while loading is added to the loaded records', async () => {
    saveRecord(store, buildGame());
    await jest.runAllTimersAsync();
    expect((await readStateAfterRestart(device)).journal.records).toHaveLength(4);
  });
});

test.each([
  ['commit', () => ({ putRecords: [buildGame()] })],
  ['replaceJournal', async () => EMPTY_JOURNAL],
  ['deleteAllData', undefined],
  ['keepReadableData', undefined],
  ['markBackedUp', 1],
])('%s refuses a newer format and leaves it unchanged', async (method, argument) => {
  device.storage.values.set(JOURNAL_KEYS.head, '{"format":2,"segments":[]}');
  const previousValues = new Map(device.storage.values);
  const store = await device.openStore();
  await expect(store[method](argument)).rejects.toThrow('status=newerFormat');
  expect(device.storage.values).toEqual(previousValues);
});
