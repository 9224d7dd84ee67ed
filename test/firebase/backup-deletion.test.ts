import { backUpToCloud } from '../../src/backup/cloud-backup';
import { registerAccount } from '../emulator/client';
import {
  getAdminBackups,
  launchCloudDevice,
  listStoredBackupIds,
} from '../support/backup/cloud-device';
import { createControls } from '../support/backup/device';
import { seedJournal } from '../support/backup/journal-content';

async function launchWithBackup() {
  const device = await launchCloudDevice(await registerAccount());
  await seedJournal(device, 10, 10);
  await backUpToCloud(device, createControls());
  return device;
}

test('deleteAllBackups removes finished backups and an unfinished upload with gaps', async () => {
  const { uid, backups } = await launchWithBackup();
  for (const index of [1, 2, 45]) {
    await getAdminBackups(uid).doc(`7/chunks/${index}`).set({ ownerUid: uid, index, data: 'x' });
  }
  await backups.deleteAllBackups(uid);
  expect(await listStoredBackupIds(uid)).toEqual([]);
});

test("deleteAllBackups keeps another account's backup", async () => {
  const [{ uid, backups }, other] = await Promise.all([launchWithBackup(), launchWithBackup()]);
  await backups.deleteAllBackups(uid);
  expect(await other.backups.listBackups(other.uid)).toHaveLength(1);
});
