import { buildGame } from '../support/builders';
import { expect, getButton, getField, startSignedIn, test } from './support';
import {
  buildCycleContent,
  getPastDate,
  getVisibleText,
  openForm,
  saveForm,
} from './support/journal';

/** Counts the presses that the page receives while `runFlow` runs. */
async function countTaps(page, runFlow) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });
  await runFlow();
  return page.evaluate(() => window.tapCount);
}

async function typeNote(page, label, text) {
  await getField(page, label).click();
  await page.keyboard.type(text);
}

test('a lesson with one note takes 4 taps', async ({ page }) => {
  await startSignedIn(page, buildCycleContent(2, 8));
  const tapCount = await countTaps(page, async () => {
    await openForm(page, 'Lesson');
    await typeNote(page, 'Remember next time', 'Toss higher');
    await saveForm(page);
  });
  expect(tapCount).toBe(4);
  await expect(getVisibleText(page, 'Session 3 of 8')).toBeVisible();
});

test('a game with two notes takes 5 taps, with the usual place and duration', async ({ page }) => {
  await startSignedIn(page, {
    records: [buildGame({ date: getPastDate(7), place: 'Park courts', durationMin: 90 })],
  });
  const tapCount = await countTaps(page, async () => {
    await openForm(page, 'Game');
    await typeNote(page, 'What happened', 'Lobs worked');
    await typeNote(page, 'Remember next time', 'Lob early');
    await saveForm(page);
  });
  expect(tapCount).toBe(5);
  await expect(page.getByRole('heading', { name: 'Park courts' })).toBeVisible();
  await expect(getVisibleText(page, '1 h 30 min')).toBeVisible();
});

test('renewing a pack takes 1 more tap', async ({ page }) => {
  await startSignedIn(page, buildCycleContent(8, 8));
  const tapCount = await countTaps(page, async () => {
    await openForm(page, 'Lesson');
    await getButton(page, 'Create cycle').click();
    await expect(getVisibleText(page, 'Session 1 of 8')).toBeVisible();
    await typeNote(page, 'Remember next time', 'Toss higher');
    await saveForm(page);
  });
  expect(tapCount).toBe(5);
  await expect(getButton(page, 'Winter pack 2')).toContainText('Session 1 of 8');
});
