import { DEFAULT_TIMEOUTS } from '../../src/api/firestore-request';
import { backUpToCloud } from '../../src/backup/cloud-backup';
import { CancelledError } from '../../src/core/cancellation';
import { registerAccount } from '../emulator/client';
import { launchCloudDevice, listStoredBackupIds } from '../support/backup/cloud-device';
import { createControls, launchDevice } from '../support/backup/device';
import { startFaultProxy } from '../support/backup/fault-proxy';
import { seedJournal } from '../support/backup/journal-content';
import { buildGame } from '../support/builders';

const ALL_INDEXES = [0, 1, 2, 3, 4, 5, 6];

let proxy;
let timeouts;
let device;

beforeEach(async () => {
  proxy = await startFaultProxy();
  timeouts = { ...DEFAULT_TIMEOUTS };
  device = await launchCloudDevice(await registerAccount(), { suite: proxy.suite, timeouts });
  await seedJournal(device, 40, 40);
});

afterEach(() => proxy.stop());

const backUp = (overrides) => backUpToCloud(device, createControls(overrides));
const listBackups = () => device.backups.listBackups(device.uid);
const addGame = () => device.store.commit(() => ({ putRecords: [buildGame()] }));

async function failBackup(target, fault) {
  proxy.faults.set(target, fault);
  if (fault === 'hang') timeouts.chunkMs = 3000;
  await expect(backUp()).rejects.toThrow('The connection was lost');
  Object.assign(timeouts, DEFAULT_TIMEOUTS);
  proxy.faults.clear();
}

describe.each(['cut', 'hang', 'loseReply'])('with the fault "%s"', (fault) => {
  test.each([0, 3, 6])(
    'at chunk %i, a retry after a relaunch sends no chunk twice',
    async (index) => {
      await failBackup(index, fault);
      expect(await listBackups()).toEqual([]);

      device = await launchDevice(device);
      const meta = await backUp();
      expect(await listBackups()).toEqual([meta]);
      expect(proxy.deliveredIndexes.sort()).toEqual(ALL_INDEXES);
    },
  );
});

test('a lost reply to the meta write still counts as success', async () => {
  proxy.faults.set('meta', 'loseReply');
  const meta = await backUp();
  expect(await listBackups()).toEqual([meta]);
});

test('a failed meta write is retried without any chunk', async () => {
  await failBackup('meta', 'cut');
  await backUp();
  expect(proxy.deliveredIndexes.sort()).toEqual(ALL_INDEXES);
});

test.each([
  ['the journal changed', addGame, 41],
  ['the staged files were purged', () => device.cacheFiles.files.clear(), 40],
])('a retry takes a new id after %s', async (_name, invalidateUpload, recordCount) => {
  await failBackup(3, 'cut');
  await invalidateUpload();
  await backUp();
  expect(await listBackups()).toMatchObject([{ recordCount }]);
  expect(await listStoredBackupIds(device.uid)).toHaveLength(2);
});

test('cancelling ends an upload that is waiting on a hung request', async () => {
  proxy.faults.set(0, 'hang');
  const controller = new AbortController();
  const reportProgress = (phase, fraction) =>
    phase === 'uploading' && fraction > 0 && controller.abort();
  await expect(backUp({ signal: controller.signal, reportProgress })).rejects.toThrow(
    CancelledError,
  );
  expect(await listBackups()).toEqual([]);
});

test('a record saved during the upload stays pending', async () => {
  await addGame();
  await addGame();
  await backUp({
    reportProgress: (phase, fraction) => phase === 'uploading' && fraction === 0 && addGame(),
  });
  expect(device.store.getState().pendingChanges.count).toBe(1);
});

test('a finished upload leaves no staged file', async () => {
  await backUp();
  expect(device.cacheFiles.files.size).toBe(0);
});
