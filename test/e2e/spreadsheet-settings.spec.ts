import { buildGame } from '../support/builders';
import {
  confirmImport,
  pickSheet,
  readSharedContent,
  startInSettings,
} from './spreadsheet-helpers';
import {
  expect,
  getButton,
  launchApp,
  registerAccount,
  seedJournal,
  submitSignIn,
  test,
} from './support';

test('an export imported twice on another phone is one record with the same text', async ({
  page,
  openFreshProfile,
}) => {
  const game = buildGame({ content: 'low, then "lob"\nclose in' });
  await startInSettings(page, { records: [game] });
  const csv = await readSharedContent(page, 'Export to spreadsheet');

  const otherPage = await openFreshProfile();
  await startInSettings(otherPage);
  await pickSheet(otherPage, csv);
  await confirmImport(otherPage, '1 record');
  await pickSheet(otherPage, csv);
  await expect(otherPage.getByText('1 row is already in your journal')).toBeVisible();

  await launchApp(otherPage, `/record/${game.id}`);
  const note = otherPage.getByText('low, then').filter({ visible: true });
  expect(await note.textContent()).toBe(game.content);
});

test('a visitor signs in and the export continues', async ({ page }) => {
  const account = await registerAccount();
  await launchApp(page, '/settings');
  await seedJournal(page, account.uid, { records: [buildGame()] });
  await getButton(page, 'Export to spreadsheet').click();

  const download = page.waitForEvent('download');
  await submitSignIn(page, account);
  expect((await download).suggestedFilename()).toMatch(/^courtjot-\d{4}-\d{2}-\d{2}\.csv$/);
});

test('a visitor signs in and the file picker opens', async ({ page }) => {
  const account = await registerAccount();
  await launchApp(page, '/settings');
  await getButton(page, 'Import from spreadsheet').click();

  const fileChooser = page.waitForEvent('filechooser');
  await submitSignIn(page, account);
  expect((await fileChooser).isMultiple()).toBe(false);
});
