import { getToday } from '../../src/core/dates';
import { buildMessySheet } from '../support/spreadsheet/messy-sheet';
import { confirmImport, pickSheet, startInSettings } from './spreadsheet-helpers';
import {
  expect,
  expectAccessible,
  getButton,
  launchApp,
  openTab,
  readStoredEntries,
  test,
} from './support';

const ONE_GAME_CSV = 'Date,Type\n2026-04-03,Game';

const getSection = (page, name) => page.getByRole('group', { name, exact: true });

test('a messy 150-row sheet appears on Home and Calendar, and a repeat adds none', async ({
  page,
}) => {
  const sheet = buildMessySheet(150, getToday());
  await startInSettings(page);
  await pickSheet(page, sheet);
  await confirmImport(page, '150 records');

  await launchApp(page);
  await expect(page.getByText('Cue 1', { exact: true }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /18:30 · 1 h 30 min/ })).toHaveCount(10);
  await openTab(page, 'Calendar');
  await getButton(page, 'Previous month').click();
  const dayCount = await page.getByRole('button', { name: /^\w+day \d+ / }).count();
  const markedDays = page.getByRole('button', {
    name: /^\w+day \d+ .*, (Lesson|Makeup|Game|Tournament)/,
  });
  expect(dayCount).toBeGreaterThanOrEqual(28);
  await expect(markedDays).toHaveCount(dayCount);

  await openTab(page, 'Settings');
  await pickSheet(page, sheet);
  await expect(page.getByText('150 rows are already in your journal')).toBeVisible();
  await expect(getButton(page, 'Nothing new to import')).toBeDisabled();
});

test('bad rows are listed with their line and cause before anything is stored', async ({
  page,
}) => {
  await startInSettings(page);
  await pickSheet(
    page,
    `Date,Type,Notes\n3/4/2026,Game,Moonballs\n31/4/2026,Game,\n25/4/2026,Game,${'a'.repeat(2001)}`,
  );

  const problems = getSection(page, 'Rows to fix');
  await expect(problems).toContainText('Line 3Date: “31/4/2026” is not a date that exists.');
  await expect(problems).toContainText('Line 4Notes: 2,001 characters');
  await expect(getButton(page, 'Import 1 record')).toBeVisible();
  expect(JSON.stringify(await readStoredEntries(page))).not.toContain('Moonballs');
  await expectAccessible(page);
});

test('the preview waits for the date order and the type', async ({ page }) => {
  await startInSettings(page);
  await pickSheet(page, 'Date,Notes\n3/4/2026,Serve');
  await page.getByRole('radio', { name: 'Lesson', exact: true }).click();
  await expect(page.getByText('Answer above to see the preview.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Month first' }).click();
  await expect(getSection(page, 'Preview')).toContainText('Wed 4 Mar 2026Lesson');
});

test('an unused column is named and can be reassigned', async ({ page }) => {
  await startInSettings(page);
  await pickSheet(page, 'Date,Type,Tip\n2026-04-03,Game,Toss higher');
  await expect(page.getByText('Columns not used: Tip')).toBeVisible();

  await getButton(page, 'Tip column: Not used').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Remember next time' }).click();
  await expect(getSection(page, 'Preview')).toContainText('Remember: Toss higher');
});

test('a file that is not UTF-8 is refused, and another can be chosen', async ({ page }) => {
  await startInSettings(page);
  await pickSheet(page, Buffer.from('Date,Place\n2026-04-03,Café', 'latin1'));
  await expect(page.getByText('save it as “CSV UTF-8”')).toBeVisible();
  await expectAccessible(page);

  await pickSheet(page, ONE_GAME_CSV, 'Choose another file');
  await expect(getButton(page, 'Import 1 record')).toBeVisible();
});

test('a failed write keeps the preview for a retry', async ({ page, allowErrors }) => {
  allowErrors(/Crash report/);
  await startInSettings(page);
  await pickSheet(page, ONE_GAME_CSV);
  await page.evaluate(() => {
    const { storage } = courtjot.services;
    const { multiSet } = storage;
    storage.multiSet = () => {
      storage.multiSet = multiSet;
      return Promise.reject(new Error('disk full'));
    };
  });

  await getButton(page, 'Import 1 record').click();
  await expect(page.getByRole('alert')).toContainText('Could not import. Nothing was added.');
  await confirmImport(page, '1 record');
});
