import { buildGame } from '../../../test/support/builders';
import {
  createMemoryDevice,
  readStateAfterRestart,
  saveRecord,
} from '../../../test/support/memory-device';

// All three share a page.
const [savedGame, failedGame, laterGame] = ['ab-3', 'ab-2', 'ab-1'].map((id) => buildGame({ id }));
let device;
let store;

const readRecordsAfterRestart = async () => (await readStateAfterRestart(device)).journal.records;

/** Saves `record` with a head write that runs `applySideEffect` and then rejects. */
async function failHeadWrite(record, applySideEffect = jest.fn()) {
  jest.spyOn(device.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    applySideEffect(key, value);
    throw new Error('Disk full');
  });
  await expect(saveRecord(store, record)).rejects.toThrow('Disk full');
}

beforeEach(async () => {
  device = createMemoryDevice();
  store = await device.openStore();
  await saveRecord(store, savedGame);
});

describe('when the rejected head did reach the disk', () => {
  beforeEach(() => failHeadWrite(failedGame, (key, json) => device.storage.values.set(key, json)));

  test('its pages are not rolled back', async () => {
    expect(await readRecordsAfterRestart()).toEqual([savedGame, failedGame]);
  });

  test('a second failed commit does not overwrite its pages', async () => {
    await failHeadWrite(laterGame);
    expect(await readRecordsAfterRestart()).toEqual([savedGame, failedGame]);
  });

  test('a successful commit supersedes it', async () => {
    await saveRecord(store, laterGame);
    expect(await readRecordsAfterRestart()).toEqual([savedGame, laterGame]);
  });
});

test('a new store sweeps nothing while iOS serves a head that is not on disk', async () => {
  await failHeadWrite(failedGame, (_key, json) => {
    jest.spyOn(device.storage, 'getItem').mockResolvedValue(json);
  });
  await device.openStore();
  expect(await readRecordsAfterRestart()).toEqual([savedGame]);
});

test('sweeping resumes after a head write succeeds', async () => {
  await failHeadWrite(failedGame);
  await saveRecord(store, laterGame);
  await device.openStore();
  expect(device.findKeys('/page/')).toHaveLength(1);
});
