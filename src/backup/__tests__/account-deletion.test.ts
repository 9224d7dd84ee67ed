import { launchDevice } from '../../../test/support/backup/device';
import { readContent, seedJournal } from '../../../test/support/backup/journal-content';
import { TIMESTAMP } from '../../../test/support/builders';
import { createUserCache } from '../../auth/cached-user';
import { deleteAccount, finishAccountDeletion } from '../account-deletion';

const succeed = async () => undefined;
const fail = () => Promise.reject(new Error('Simulated failure'));

let device;

beforeEach(async () => {
  device = await launchDevice({
    accounts: { getAuthenticatedUid: async () => 'player', deleteAccount: jest.fn(succeed) },
    backups: { deleteAllBackups: succeed },
    crashReporter: { reportError: jest.fn() },
  });
  await seedJournal(device, 3, 2);
  await device.cacheFiles.writeText('player/backup-upload/0', 'chunk');
  const user = { uid: 'player', email: 'player@example.com', signedInAt: TIMESTAMP };
  await createUserCache(device.storage).write(user);
});

const listLocalData = () => [
  ...device.storage.values,
  ...device.drawingStore.pngs,
  ...device.cacheFiles.files,
];

test('deleting an account leaves nothing of it on the phone', async () => {
  await deleteAccount(device, 'player', succeed);
  expect(listLocalData()).toEqual([]);
});

test("another account's journal on the same phone is kept", async () => {
  const other = await launchDevice({ ...device, uid: 'player2' });
  await seedJournal(other, 2, 1, 2);
  const expected = await readContent(other);
  await deleteAccount(device, 'player', succeed);
  expect(await readContent(await launchDevice(other))).toEqual(expected);
  expect(device.drawingStore.pngs.size).toBe(1);
});

test('an interrupted erasure finishes at the next launch', async () => {
  device.drawingStore.failRemovals();
  await deleteAccount(device, 'player', succeed);
  expect(device.drawingStore.pngs.size).toBe(2);

  device.drawingStore.clearFailures();
  await finishAccountDeletion(device);
  expect(listLocalData()).toEqual([]);
});

test('a refused deletion erases nothing, even at the next launch', async () => {
  const expected = listLocalData();
  device.accounts.deleteAccount = fail;
  await expect(deleteAccount(device, 'player', succeed)).rejects.toThrow('your account was not');
  await finishAccountDeletion(device);
  expect(listLocalData()).toEqual(expected);
});

test('the user is kept when the backups cannot be deleted', async () => {
  device.backups.deleteAllBackups = fail;
  await expect(deleteAccount(device, 'player', succeed)).rejects.toThrow('Simulated failure');
  expect(device.accounts.deleteAccount).not.toHaveBeenCalled();
});

test('a different signed-in user is never deleted', async () => {
  device.accounts.getAuthenticatedUid = async () => 'player2';
  await expect(deleteAccount(device, 'player', succeed)).rejects.toThrow('uid differs');
  expect(device.accounts.deleteAccount).not.toHaveBeenCalled();
});

test('a storage failure at launch is reported instead of blocking start-up', async () => {
  device.storage.failReads();
  await finishAccountDeletion(device);
  expect(device.crashReporter.reportError).toHaveBeenCalledTimes(1);
});
