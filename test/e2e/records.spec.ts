import { buildGame, buildLesson } from '../support/builders';
import {
  expect,
  fillFields,
  getButton,
  getField,
  launchApp,
  listStoredKeys,
  openTab,
  startSignedIn,
  test,
} from './support';
import {
  answerDialog,
  getCard,
  getPastDate,
  getSection,
  getVisibleText,
  openForm,
  saveForm,
  selectOption,
} from './support/journal';

test.describe('in a new tournament', () => {
  test.beforeEach(async ({ page }) => {
    await startSignedIn(page);
    await openForm(page, 'Tournament');
    await fillFields(page, { 'Tournament name': 'Spring open' });
  });

  test('the detail shows every field', async ({ page }) => {
    const texts = {
      Place: 'Park courts',
      Organizer: 'City league',
      Teams: '16',
      'Final result': 'Semi-final',
      'Game review': 'Served well',
      'Remember next time': 'Eat earlier',
      'Start time': '09:30',
    };
    await saveForm(page, { Date: '2026-04-03', 'Duration (minutes)': '150', ...texts });
    for (const text of ['Spring open', 'Fri 3 Apr 2026', '2 h 30 min', ...Object.values(texts)]) {
      await expect(getVisibleText(page, text)).toBeVisible();
    }
  });

  test('an error above the viewport is scrolled into view', async ({ page }) => {
    await fillFields(page, { 'Tournament name': '', 'Remember next time': 'Eat earlier' });
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'Enter the tournament name')).toBeInViewport();
  });

  test('typing clears an error', async ({ page }) => {
    await fillFields(page, { Teams: '1' });
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 2 to 512');
    await fillFields(page, { Teams: '12' });
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('an overlong note is refused beside a counter, not truncated', async ({ page }) => {
    await fillFields(page, { 'Game review': 'x'.repeat(2001) });
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Use 2,000 characters or fewer');
    await expect(getVisibleText(page, '2,001/2,000')).toBeVisible();
  });

  test('a double tap on Save stores one record', async ({ page }) => {
    await getButton(page, 'Save').dblclick();
    await expect(page.getByRole('heading', { name: 'New tournament' })).toBeHidden();
    await launchApp(page, '/records');
    await expect(getVisibleText(page, '1 record')).toBeVisible();
  });

  test('a storage failure is shown and the form keeps its text', async ({ page, allowErrors }) => {
    allowErrors(/Crash report/);
    await page.evaluate(() => {
      courtjot.services.storage.setItem = () => Promise.reject(new Error('disk full'));
    });
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Could not save');
    await expect(getField(page, 'Tournament name')).toHaveValue('Spring open');
  });

  test('Save works on the first tap under 12 lines on a small screen', async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await getField(page, 'Remember next time').pressSequentially('line\n'.repeat(12));
    await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
    await saveForm(page);
  });

  test('a match gets the outcome that its score suggests', async ({ page }) => {
    await getButton(page, 'Add match').click();
    await saveForm(page, {
      Round: 'Final',
      Partner: 'Al',
      Opponents: 'Bo & Cy',
      Score: '6-4 3-6 [10-7]',
    });
    await expect(getSection(page, 'Matches')).toContainText(
      /6-4 3-6 \[10-7\].*Final · with Al · vs Bo & Cy.*Win/,
    );
  });

  test('the player can overrule a suggested outcome', async ({ page }) => {
    await getButton(page, 'Add match').click();
    await selectOption(page, 'Loss');
    await saveForm(page, { Score: '6-4 6-4' });
    await expect(getSection(page, 'Matches')).toContainText('Loss');
  });
});

test('an edit shows in the list after going back', async ({ page }) => {
  await startSignedIn(page, { records: [buildGame({ place: 'Old court' })] });
  await openTab(page, 'Records');
  await getCard(page, 'Old court').click();
  await getButton(page, 'Edit').click();
  await saveForm(page, { Place: 'New court' });
  await getButton(page, 'Back').click();
  await expect(getCard(page, 'New court')).toBeVisible();
});

test('the link of a deleted record says that it is gone', async ({ page }) => {
  const game = buildGame();
  await startSignedIn(page, { records: [game] });
  await launchApp(page, `/record/${game.id}`);
  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect(getVisibleText(page, 'No records yet')).toBeVisible();
  await launchApp(page, `/record/${game.id}`);
  await expect(getVisibleText(page, 'This record is not in your journal')).toBeVisible();
});

test('Records lists only the months that match the filter', async ({ page }) => {
  await startSignedIn(page, {
    records: [buildGame({ date: '2026-04-03' }), buildLesson({ date: '2026-03-30' })],
  });
  await openTab(page, 'Records');
  const months = page.getByRole('heading', { name: '2026' });
  await expect(months).toHaveText(['April 2026', 'March 2026']);
  await selectOption(page, 'Lesson');
  await expect(months).toHaveText(['March 2026']);
});

test('scrolling Records reaches the oldest of 450 records', async ({ page }) => {
  const records = Array.from({ length: 450 }, (_, index) =>
    buildGame({ date: getPastDate(index), place: `Court ${index}` }),
  );
  await startSignedIn(page, { records });
  await openTab(page, 'Records');
  await getCard(page, 'Court 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getCard(page, 'Court 449')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test.describe('on Calendar', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: new Date('2027-09-15T12:00:00') });
    await startSignedIn(page, {
      records: [buildGame({ date: '2027-08-20', place: 'Park courts' })],
    });
    await openTab(page, 'Calendar');
    await getButton(page, 'Previous month').click();
    await getButton(page, 'Friday 20 August 2027, Game').click();
  });

  test('a row of the selected day opens its detail', async ({ page }) => {
    await getCard(page, 'Park courts').click();
    await expect(page.getByRole('heading', { name: 'Park courts' })).toBeVisible();
  });

  test('a new record gets the selected day', async ({ page }) => {
    await openForm(page, 'Game');
    await expect(getField(page, 'Date')).toHaveValue('2027-08-20');
  });

  test('the Yesterday chip sets the day before today', async ({ page }) => {
    await openForm(page, 'Game');
    await page.getByRole('checkbox', { name: 'Yesterday' }).click();
    await expect(getField(page, 'Date')).toHaveValue('2027-09-14');
  });
});

test('a record whose strokes are corrupt can be edited and keeps its picture', async ({ page }) => {
  const game = buildGame({ drawingId: 'drawing' });
  const sketch = {
    background: 'court',
    strokes: [{ color: '#0E1729', width: 0.01, points: [[0.5, 0.5]] }],
  };
  await startSignedIn(page, { records: [game], sketches: new Map([['drawing', sketch]]) });
  const rowKey = (await listStoredKeys(page)).find((key) => key.includes('/drawing/'));
  await page.evaluate((key) => courtjot.services.storage.setItem(key, '{"id'), rowKey);
  await launchApp(page, `/form/edit/${game.id}`);
  await saveForm(page, { Place: 'New court' });
  await expect(page.getByRole('img', { name: 'Drawing', exact: true })).toBeAttached();
});
