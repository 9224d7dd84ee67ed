import { launchCloudDevice, listStoredBackupIds } from '../support/backup/cloud-device';
import { completeBackup, readPageContent, startWithJournal } from './backup-helpers';
import {
  expect,
  expectAccessible,
  fillFields,
  getButton,
  launchApp,
  listStoredKeys,
  openTab,
  readStoredPngs,
  test,
} from './support';
import { answerDialog } from './support/journal';

async function submitPassword(page, password) {
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await fillFields(page, { Password: password });
  await getButton(page, 'Delete account').click();
}

async function deleteAccount(page, password) {
  await submitPassword(page, password);
  await answerDialog(page, 'Delete');
}

test('Delete account removes the backups, the user and the journal', async ({ page }) => {
  const account = await startWithJournal(page, 3, 1);
  await completeBackup(page);
  await deleteAccount(page, account.password);
  await expect(page.getByText('Your account was deleted')).toBeVisible();

  await expect(page).toHaveURL('/');
  expect(await listStoredBackupIds(account.uid)).toEqual([]);
  await expect(launchCloudDevice(account)).rejects.toThrow('Wrong email or password');
  expect(await listStoredKeys(page)).toEqual([]);
  expect(await readStoredPngs(page)).toEqual({});
});

test('a wrong password deletes nothing', async ({ page, allowErrors }) => {
  allowErrors(/Failed to load resource/);
  const { uid } = await startWithJournal(page, 3);
  await completeBackup(page);
  await submitPassword(page, 'wrong password');
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await expectAccessible(page);
  expect(await listStoredBackupIds(uid)).toHaveLength(1);
});

test('the journal survives a relaunch after a failed deletion', async ({ page, allowErrors }) => {
  allowErrors(/Failed to load resource/);
  const { uid, password } = await startWithJournal(page, 3, 1);
  const expected = await readPageContent(page, uid);
  await page.route('**/accounts:delete*', (route) => route.abort());
  await deleteAccount(page, password);
  await expect(page.getByText('but your account was not')).toBeVisible();

  await launchApp(page, '/settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  expect(await readPageContent(page, uid)).toEqual(expected);
});

test('an interrupted local erasure finishes at the next launch', async ({ page }) => {
  const { password } = await startWithJournal(page, 3, 1);
  await page.evaluate(() => {
    courtjot.services.drawingStore.remove = () => new Promise(() => undefined);
  });
  await deleteAccount(page, password);
  await expect(page).toHaveURL('/');
  expect(Object.keys(await readStoredPngs(page))).toHaveLength(1);

  await launchApp(page, '/settings');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await listStoredKeys(page)).toEqual([]);
  expect(await readStoredPngs(page)).toEqual({});
});
