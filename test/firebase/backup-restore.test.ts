import { backUpToCloud, restoreFromCloud } from '../../src/backup/cloud-backup';
import { CancelledError } from '../../src/core/cancellation';
import { registerAccount } from '../emulator/client';
import { getAdminBackups, launchCloudDevice } from '../support/backup/cloud-device';
import { createControls, launchDevice } from '../support/backup/device';
import { readContent, seedJournal } from '../support/backup/journal-content';
import { buildGame } from '../support/builders';

let oldDevice;
let newDevice;

beforeEach(async () => {
  const account = await registerAccount();
  oldDevice = await launchCloudDevice(account);
  newDevice = await launchCloudDevice(account);
});

async function backUpOldDevice(recordCount, drawingCount) {
  await seedJournal(oldDevice, recordCount, drawingCount);
  return backUpToCloud(oldDevice, createControls());
}

async function restoreNewest() {
  const [newest] = await newDevice.backups.listBackups(newDevice.uid);
  await restoreFromCloud(newDevice, createControls(), newest);
}

test('a new device restores the journal with 40 byte-identical PNGs', async () => {
  await backUpOldDevice(60, 40);
  await restoreNewest();
  expect(await readContent(newDevice)).toEqual(await readContent(oldDevice));
  expect([...newDevice.drawingStore.pngs.values()]).toEqual([
    ...oldDevice.drawingStore.pngs.values(),
  ]);
});

test('emoji that span chunk boundaries are identical after a restore', async () => {
  const games = Array.from({ length: 200 }, () => buildGame({ content: '🙋🏽‍♀️'.repeat(400) }));
  await oldDevice.store.commit(() => ({ putRecords: games }));
  await backUpToCloud(oldDevice, createControls());
  await restoreNewest();
  expect(await readContent(newDevice)).toEqual(await readContent(oldDevice));
});

test.each([
  ['incomplete', (backup) => backup.collection('chunks').doc('3').delete()],
  ['altered', (backup) => backup.collection('chunks').doc('3').update({ data: 'changed' })],
  ['newerFormat', (backup) => backup.update({ format: 2 })],
])('a backup is refused as %s, with local data untouched', async (code, damageBackup) => {
  const { id } = await backUpOldDevice(40, 40);
  await damageBackup(getAdminBackups(oldDevice.uid).doc(id));
  await seedJournal(newDevice, 3, 1, 2);
  const expected = await readContent(newDevice);

  await expect(restoreNewest()).rejects.toMatchObject({ code });
  expect(await readContent(await launchDevice(newDevice))).toEqual(expected);
});

test('an empty journal is not uploaded', async () => {
  const backingUp = backUpToCloud(newDevice, createControls());
  await expect(backingUp).rejects.toMatchObject({ code: 'emptyJournal' });
});

test('the connection is checked before the journal', async () => {
  newDevice.network.isOnline = async () => false;
  await expect(backUpToCloud(newDevice, createControls())).rejects.toThrow(
    'Backup needs a connection',
  );
});

test('a smaller journal is not uploaded when the warning is declined', async () => {
  const meta = await backUpOldDevice(10, 0);
  await seedJournal(newDevice, 1);
  const controls = createControls({ confirmShrink: async () => false });
  await expect(backUpToCloud(newDevice, controls)).rejects.toThrow(CancelledError);
  expect(await newDevice.backups.listBackups(newDevice.uid)).toEqual([meta]);
});
