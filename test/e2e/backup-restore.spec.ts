import { createJournalKeys } from '../../src/db/journal-keys';
import { getAccountKey } from '../../src/db/stored-value';
import { getAdminBackups, listStoredBackupIds } from '../support/backup/cloud-device';
import {
  completeBackup,
  confirmRestore,
  getBackupRows,
  getVisibleText,
  readPageContent,
  saveGame,
  startBackup,
  startWithJournal,
} from './backup-helpers';
import {
  disableAirplaneMode,
  enableAirplaneMode,
  expect,
  expectAccessible,
  getButton,
  launchApp,
  listStoredKeys,
  openTab,
  readStoredEntries,
  readStoredPngs,
  signIn,
  startSignedIn,
  test,
} from './support';
import { answerDialog } from './support/journal';

test('acceptance 11: three records and their drawings return after a restore', async ({ page }) => {
  const { uid } = await startWithJournal(page, 3, 3);
  const expected = await readPageContent(page, uid);
  await completeBackup(page);
  await getButton(page, 'Delete all local data').click();
  await answerDialog(page, 'Delete');
  await expect.poll(() => readStoredPngs(page)).toEqual({});

  await getButton(page, 'Restore from backup').click();
  await expect(getBackupRows(page)).toContainText(/3 records · \d+ KB/);
  await getBackupRows(page).click();
  await confirmRestore(page);
  expect(await readPageContent(page, uid)).toEqual(expected);
  await launchApp(page, `/record/${expected.records[2].id}`);
  await expect(page.getByRole('img', { name: 'Drawing', exact: true })).toBeVisible();
});

test('acceptance 12: an offline backup is refused and nothing is listed', async ({ page }) => {
  const { uid } = await startWithJournal(page, 3);
  await enableAirplaneMode(page);
  await startBackup(page);
  await expect(page.getByText('Backup needs a connection', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await disableAirplaneMode(page);
  await getButton(page, 'Restore from backup').click();
  await expect(page.getByText('No backups yet')).toBeVisible();
  expect(await listStoredBackupIds(uid)).toEqual([]);
});

test('a second phone is offered the backup and restores identical PNGs', async ({
  page,
  openFreshProfile,
}) => {
  const account = await startWithJournal(page, 30, 10);
  await completeBackup(page);

  const newPhone = await openFreshProfile();
  await signIn(newPhone, account);
  await getButton(newPhone, 'See backups').click();
  await expect(getBackupRows(newPhone)).toBeVisible();
  await expectAccessible(newPhone);
  await getBackupRows(newPhone).click();
  await confirmRestore(newPhone);

  expect(await readPageContent(newPhone, account.uid)).toEqual(
    await readPageContent(page, account.uid),
  );
  expect(Object.keys(await readStoredPngs(newPhone))).toHaveLength(10);
});

test('the confirmation counts the records that a restore would delete', async ({ page }) => {
  await startWithJournal(page, 3);
  await completeBackup(page);
  await saveGame(page);
  await launchApp(page, '/restore');
  await getBackupRows(page).click();
  await expect(page.getByRole('dialog')).toContainText(
    '1 record on this phone is not in the backup',
  );
});

test('a restore deletes the draft', async ({ page }) => {
  const { uid } = await startWithJournal(page, 3);
  await completeBackup(page);
  const draftKey = getAccountKey(uid, 'draft');
  await page.evaluate((key) => courtjot.services.storage.setItem(key, '{"format":1}'), draftKey);

  await getButton(page, 'Restore from backup').click();
  await getBackupRows(page).click();
  await expect(page.getByRole('dialog')).toContainText('Your unsaved record will be discarded');
  await confirmRestore(page);
  expect(await listStoredKeys(page)).not.toContain(draftKey);
});

test('a damaged journal is restored from its backup', async ({ page, allowErrors }) => {
  allowErrors(/Crash report/);
  const { uid } = await startWithJournal(page, 3, 1);
  const expected = await readPageContent(page, uid);
  await completeBackup(page);
  await page.evaluate(
    (key) => courtjot.services.storage.setItem(key, '{'),
    createJournalKeys(uid).head,
  );

  await launchApp(page);
  await getButton(page, 'Restore from backup').click();
  await getBackupRows(page).click();
  await confirmRestore(page);
  expect(await readPageContent(page, uid)).toEqual(expected);
});

test('a backup that lacks a chunk is refused with its cause', async ({ page }) => {
  const { uid } = await startWithJournal(page, 3, 1);
  await completeBackup(page);
  const [backupId] = await listStoredBackupIds(uid);
  await getAdminBackups(uid).doc(`${backupId}/chunks/0`).delete();
  const expected = await readStoredEntries(page);

  await getButton(page, 'Restore from backup').click();
  await getBackupRows(page).click();
  await expect(getVisibleText(page, 'Part of this backup is missing')).toBeVisible();
  expect(await readStoredEntries(page)).toEqual(expected);
});

test('a backup file moves the journal between two offline phones', async ({
  page,
  openFreshProfile,
}) => {
  const { uid } = await startWithJournal(page, 30, 10);
  await enableAirplaneMode(page);
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await getButton(page, 'Save backup file').click();
  const filePath = await (await download).path();

  const newPhone = await openFreshProfile();
  const newAccount = await startWithJournal(newPhone, 1);
  await enableAirplaneMode(newPhone);
  await openTab(newPhone, 'Settings');
  const fileChooser = newPhone.waitForEvent('filechooser');
  await getButton(newPhone, 'Restore from file').click();
  await (await fileChooser).setFiles(filePath);
  await confirmRestore(newPhone);
  expect(await readPageContent(newPhone, newAccount.uid)).toEqual(await readPageContent(page, uid));
});

test('a failed listing offers Retry instead of an empty list', async ({ page, allowErrors }) => {
  allowErrors(/Failed to load resource/);
  await startSignedIn(page);
  await page.route('**/*:runQuery*', (route) => route.abort());
  await launchApp(page, '/restore');
  await expect(page.getByText('Could not list your backups')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No backups yet')).toBeVisible();
});
