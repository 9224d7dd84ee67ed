import { setTimeout as sleep } from 'node:timers/promises';

import { deleteIdleUploads } from '../../functions/src/prune';
import { KEPT_BACKUP_COUNT } from '../../src/api/backup-service';
import { registerAccount } from '../emulator/client';
import {
  getAdminBackups,
  launchCloudDevice,
  listStoredBackupIds,
} from '../support/backup/cloud-device';

const DAY_MS = 24 * 60 * 60 * 1000;
const PRUNE_TIMEOUT_MS = 90_000;
const MANIFEST = { format: 1, sizeBytes: 2, recordCount: 1, chunkCount: 2, digest: 'a'.repeat(64) };

let uid;
let backups;

beforeEach(async () => {
  ({ uid, backups } = await launchCloudDevice(await registerAccount()));
});

const uploadBackup = (backupId) =>
  backups.uploadBackup({ uid, backupId, manifest: MANIFEST, readChunk: async () => 'x' });
const startUpload = (backupId) =>
  getAdminBackups(uid).doc(`${backupId}/chunks/0`).set({ ownerUid: uid, index: 0, data: 'x' });

async function waitUntilPruned() {
  const deadline = Date.now() + PRUNE_TIMEOUT_MS;
  while ((await listStoredBackupIds(uid)).length > KEPT_BACKUP_COUNT && Date.now() < deadline) {
    await sleep(200);
  }
}

test("seven backups become the five uploaded last, whatever each phone's clock said", async () => {
  const dates = [
    '2040-01-01',
    '2027-01-02',
    '2027-01-03',
    '2027-01-04',
    '2027-01-05',
    '2027-01-06',
    '2012-01-01',
  ];
  const ids = dates.map((date) => String(Date.parse(date)));
  for (const id of ids) await uploadBackup(id);
  await waitUntilPruned();

  expect((await backups.listBackups(uid)).map((meta) => meta.id)).toEqual(ids.slice(2).reverse());
  expect(await listStoredBackupIds(uid)).toEqual(ids.slice(2).sort());
});

test('an unfinished upload is kept for six days', async () => {
  await startUpload('1');
  await deleteIdleUploads(getAdminBackups(uid), Date.now() + 6 * DAY_MS);
  expect(await listStoredBackupIds(uid)).toEqual(['1']);
});

test('after eight days an unfinished upload is deleted and a finished backup is not', async () => {
  await startUpload('1');
  await uploadBackup('2');
  await deleteIdleUploads(getAdminBackups(uid), Date.now() + 8 * DAY_MS);
  expect(await listStoredBackupIds(uid)).toEqual(['2']);
  expect((await getAdminBackups(uid).doc('2').collection('chunks').get()).size).toBe(2);
});
