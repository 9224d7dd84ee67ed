import { buildGame } from '../support/builders';
import {
  expect,
  expectAccessible,
  getButton,
  launchApp,
  openTab,
  readStoredEntries,
  startSignedIn,
  test,
} from './support';
import { answerDialog, getCard, getVisibleText, selectOption } from './support/journal';

test('the appearance override survives a relaunch', async ({ page }) => {
  await launchApp(page, '/settings');
  await selectOption(page, 'Dark');
  await expect.poll(async () => String(await readStoredEntries(page))).toContain('"dark"');
  await launchApp(page, '/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(241, 244, 249)',
  );
});

test('the first day of the week reorders the calendar', async ({ page }) => {
  await launchApp(page, '/settings');
  await selectOption(page, 'Saturday');
  await openTab(page, 'Calendar');
  await expect(page.getByText(/^(Mon|Fri|Sat|Sun)$/)).toHaveText(['Sat', 'Sun', 'Mon', 'Fri']);
});

test('signing out hides the journal', async ({ page }) => {
  await startSignedIn(page, { records: [buildGame({ rememberNext: 'Private cue' })] });
  await openTab(page, 'Records');
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await openTab(page, 'Home');
  await expect(getCard(page, 'No notes yet')).toBeVisible();
});

test('"Delete all local data" empties the journal and stays signed in', async ({ page }) => {
  await startSignedIn(page, { records: [buildGame()] });
  await openTab(page, 'Settings');
  await getButton(page, 'Delete all local data').click();
  await answerDialog(page, 'Delete');
  await expect(getVisibleText(page, 'Local data deleted')).toBeVisible();
  await launchApp(page, '/records');
  await expect(getVisibleText(page, '0 records')).toBeVisible();
});

test('a damaged journal is reported, and its readable part can be kept', async ({
  page,
  allowErrors,
}) => {
  allowErrors(/Crash report/);
  await startSignedIn(page, {
    records: [
      buildGame({ id: '00000000-0000-4000-8000-000000000000', place: 'Readable court' }),
      buildGame({ id: 'ff000000-0000-4000-8000-000000000000', place: 'Damaged court' }),
    ],
  });
  const [pageKey] = (await readStoredEntries(page)).find(([, value]) =>
    value.includes('Damaged court'),
  );
  await page.evaluate((key) => courtjot.services.storage.setItem(key, '[{"id'), pageKey);
  await launchApp(page);
  await expect(getVisibleText(page, 'Your journal could not be read')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Keep what can be read').click();
  await answerDialog(page, 'Keep');
  await expect(getCard(page, 'Readable court')).toBeVisible();
});
