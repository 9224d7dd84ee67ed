import { buildGame } from '../support/builders';
import {
  completeBackup,
  getVisibleText,
  saveGame,
  startBackup,
  startWithJournal,
} from './backup-helpers';
import {
  expect,
  expectAccessible,
  fillFields,
  getButton,
  launchApp,
  registerAccount,
  seedJournal,
  startSignedIn,
  submitSignIn,
  test,
} from './support';
import { answerDialog } from './support/journal';

const FIFTEEN_DAYS_MS = 15 * 24 * 60 * 60 * 1000;

test('Settings counts the changes that are not backed up until a backup is made', async ({
  page,
}) => {
  await startSignedIn(page);
  await saveGame(page);
  await launchApp(page, '/settings');
  await expect(page.getByText('1 change not backed up')).toBeVisible();

  await completeBackup(page);
  await launchApp(page, '/settings');
  await expect(page.getByText(/^Last backup/)).toBeVisible();
  await expect(page.getByText('not backed up')).toBeHidden();
});

test('Home reminds about an old change until the reminder is dismissed', async ({ page }) => {
  await startSignedIn(page);
  await saveGame(page);
  await page.clock.install({ time: Date.now() + FIFTEEN_DAYS_MS });
  await launchApp(page);
  await expect(page.getByText('1 change is only on this phone')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Dismiss').click();
  await expect(page.getByText('Time for a backup')).toBeHidden();
});

test("a visitor's backup continues after sign-in", async ({ page }) => {
  const account = await registerAccount();
  await launchApp(page);
  await seedJournal(page, account.uid, { records: [buildGame()] });
  await startBackup(page);
  await submitSignIn(page, account);
  await expect(getVisibleText(page, /^Last backup/)).toBeVisible();
});

test('backing up fewer records than the newest backup asks first', async ({
  page,
  openFreshProfile,
}) => {
  const account = await startWithJournal(page, 12);
  await completeBackup(page);

  const newPhone = await openFreshProfile();
  await launchApp(newPhone, '/sign-in');
  await seedJournal(newPhone, account.uid, { records: [buildGame()] });
  await submitSignIn(newPhone, account);
  await startBackup(newPhone);
  await expect(newPhone.getByRole('dialog')).toContainText(/This phone has 1 record\..* has 12\./);
});

test('backup asks for the password once Firebase has forgotten the user', async ({ page }) => {
  const { password } = await startWithJournal(page, 3);
  await page.evaluate(() => courtjot.services.accounts.signOut());
  await startBackup(page);
  await fillFields(page, { Password: password });
  await expectAccessible(page);
  await answerDialog(page, 'Continue');
  await expect(page.getByText(/^Last backup/)).toBeVisible();
});
