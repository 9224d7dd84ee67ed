import { expect, fillFields, getButton, launchApp, openTab, startSignedIn, test } from './support';
import {
  addRecord,
  answerDialog,
  buildCycleContent,
  getCard,
  getSection,
  getVisibleText,
  openForm,
  saveForm,
  selectOption,
} from './support/journal';

async function submitTotal(page, total) {
  await getButton(page, 'Adjust sessions').click();
  await fillFields(page, { 'Total sessions': total });
  await getButton(page, 'Save').click();
}

test('acceptance 2: the first lesson creates a cycle at 1/4', async ({ page }) => {
  await startSignedIn(page);
  await openForm(page, 'Lesson');
  await fillFields(page, { 'Cycle title': 'Spring', 'Total sessions': '4' });
  await getButton(page, 'Create cycle').click();
  await expect(getVisibleText(page, 'Session 1 of 4')).toBeVisible();
  await saveForm(page);
  await getButton(page, 'Back').click();
  await expect(getCard(page, 'Spring Completed 1/4 Remaining 3')).toBeVisible();
});

test('acceptance 3: a makeup leaves the count and marks the calendar', async ({ page }) => {
  await startSignedIn(page, buildCycleContent(1, 4));
  await addRecord(page, 'Makeup lesson');
  await expect(getCard(page, 'Completed 1/4 Remaining 3')).toBeVisible();
  await openTab(page, 'Calendar');
  await expect(getCard(page, 'today, Makeup')).toBeVisible();
});

test('acceptance 4: a total below the completed count is refused', async ({ page }) => {
  await startSignedIn(page, buildCycleContent(3, 4));
  await getCard(page, 'View cycle').click();
  await submitTotal(page, '2');
  await expect(page.getByRole('alert')).toHaveText('Total cannot be below completed sessions');
  await launchApp(page);
  await expect(getCard(page, 'Completed 3/4')).toBeVisible();
});

test('acceptance 5: the last lesson moves the cycle to completed cycles', async ({ page }) => {
  await startSignedIn(page, buildCycleContent(3, 4));
  await addRecord(page, 'Lesson');
  await openTab(page, 'Records');
  await selectOption(page, 'Lesson cycles');
  await expect(getSection(page, 'Active cycle')).toContainText('None is running now');
  await getCard(page, 'Completed 4/4').click();
  await expect(getSection(page, 'Lessons').getByRole('button')).toHaveText([
    /Session 1/,
    /Session 2/,
    /Session 3/,
    /Session 4/,
  ]);
});

test('Save also creates a cycle that was filled in', async ({ page }) => {
  await startSignedIn(page);
  await addRecord(page, 'Lesson', { 'Total sessions': '10' });
  await expect(getCard(page, 'Completed 1/10')).toBeVisible();
});

test('declining the offer saves a lesson without a cycle', async ({ page }) => {
  await startSignedIn(page);
  await openForm(page, 'Lesson');
  await getButton(page, 'Not now').click();
  await saveForm(page);
  await expect(page.getByRole('heading', { name: 'Lesson', exact: true })).toBeVisible();
});

test('raising the total reopens a completed cycle', async ({ page }) => {
  const content = buildCycleContent(4, 4);
  await startSignedIn(page, content);
  await launchApp(page, `/cycle/${content.cycles[0].id}`);
  await submitTotal(page, '6');
  await expect(getVisibleText(page, 'Active cycle')).toBeVisible();
});

test('a missed lesson owes a makeup until one is logged', async ({ page }) => {
  await startSignedIn(page, buildCycleContent(7, 8));
  await openForm(page, 'Lesson');
  await page.getByRole('checkbox', { name: 'Missed, still counted' }).click();
  await saveForm(page);
  await getButton(page, 'Back').click();
  await expect(getCard(page, 'Completed 8/8')).toContainText('1 makeup owed');
  await addRecord(page, 'Makeup lesson');
  await expect(getCard(page, 'Completed 8/8')).not.toContainText('owed');
});

test('a cycle can be renamed', async ({ page }) => {
  await startSignedIn(page, buildCycleContent(1, 4));
  await getCard(page, 'View cycle').click();
  await getButton(page, 'Rename cycle').click();
  await fillFields(page, { 'Cycle title': 'Serve block' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Serve block' })).toBeVisible();
});

test('a cycle without lessons can be deleted', async ({ page }) => {
  await startSignedIn(page, buildCycleContent(0, 4));
  await getCard(page, 'View cycle').click();
  await getButton(page, 'Delete cycle').click();
  await answerDialog(page, 'Delete');
  await expect(getCard(page, 'Start a new cycle')).toBeVisible();
});

test('the tile of a completed cycle starts the next one', async ({ page }) => {
  await startSignedIn(page, buildCycleContent(4, 4));
  await getCard(page, 'Start a new cycle').click();
  await getButton(page, 'Create cycle').click();
  await expect(getCard(page, 'Winter pack 2 Completed 0/4')).toBeVisible();
});
