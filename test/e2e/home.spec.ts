import { buildCycle, buildGame, buildLesson, buildTournament } from '../support/builders';
import {
  expect,
  getButton,
  getField,
  launchApp,
  registerAccount,
  seedJournal,
  startSignedIn,
  submitSignIn,
  test,
} from './support';
import {
  getCard,
  getPastDate,
  getSection,
  getVisibleText,
  openForm,
  selectOption,
} from './support/journal';

const THREE_RECORDS = [
  buildGame({ date: getPastDate(3), rememberNext: 'Older cue' }),
  buildLesson({ date: getPastDate(2), rememberNext: '  ' }),
  buildTournament({ date: getPastDate(1), rememberNext: 'Newer cue' }),
];

async function swipeLeft(page, card) {
  const { x, y, width, height } = await card.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 1: an empty journal shows the empty card and 0 games', async ({ page }) => {
  await startSignedIn(page);
  await expect(getCard(page, 'No notes yet — add your first record.')).toBeVisible();
  await expect(getVisibleText(page, '0 games')).toBeVisible();
});

test('acceptance 6: weekly averages count only the games of the last 28 days', async ({ page }) => {
  await startSignedIn(page, {
    records: [
      buildGame({ date: getPastDate(1), durationMin: 60 }),
      buildGame({ date: getPastDate(10), durationMin: 90 }),
      buildGame({ date: getPastDate(20), durationMin: 30 }),
      buildGame({ date: getPastDate(40), durationMin: 120 }),
      buildTournament({ date: getPastDate(2), durationMin: 240 }),
    ],
  });
  await expect(getCard(page, '0.8 games/week 45 min/week')).toBeVisible();
});

test('acceptance 7: cards are newest first, and a swipe shows the next', async ({ page }) => {
  await startSignedIn(page, { records: THREE_RECORDS });
  await expect(getVisibleText(page, '1 of 2')).toBeVisible();
  await swipeLeft(page, getCard(page, 'Newer cue'));
  await expect(getCard(page, 'Older cue')).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
});

test('the deck moves without swiping', async ({ page }) => {
  await startSignedIn(page, { records: THREE_RECORDS });
  await getButton(page, 'Next card').click();
  await expect(getCard(page, 'Older cue')).toBeInViewport({ ratio: 1 });
});

test('tapping a card opens its record', async ({ page }) => {
  await startSignedIn(page, { records: THREE_RECORDS });
  await getCard(page, 'Newer cue').click();
  await expect(page.getByRole('heading', { name: 'Club open' })).toBeVisible();
});

test('a cue is pinned to and unpinned from the focus strip', async ({ page }) => {
  await startSignedIn(page, { records: THREE_RECORDS });
  await page.getByRole('checkbox', { name: 'Pin to focus' }).click();
  await expect(getSection(page, 'Focus')).toContainText('Newer cue');
  await getButton(page, 'Unpin cue 1').click();
  await expect(getSection(page, 'Focus')).toBeHidden();
});

test('the filter applies before the limit of ten recent records', async ({ page }) => {
  const games = Array.from({ length: 12 }, (_, index) => buildGame({ date: getPastDate(index) }));
  await startSignedIn(page, { records: [...games, buildTournament({ date: getPastDate(50) })] });
  const rows = getSection(page, 'Recent records').getByRole('button');
  await expect(rows).toHaveCount(10);
  await selectOption(page, 'Tournament');
  await expect(rows).toHaveText([/Club open/]);
});

test('the deck is shown while the rest of the journal is still loading', async ({ page }) => {
  const account = await registerAccount();
  await launchApp(page, '/sign-in');
  await seedJournal(page, account.uid, { records: THREE_RECORDS, cycles: [buildCycle()] });
  await page.evaluate(() => {
    const { storage } = courtjot.services;
    const { multiGet } = storage;
    storage.multiGet = (keys) =>
      keys.some((key) => key.includes('cycles')) ? new Promise(() => undefined) : multiGet(keys);
  });
  await submitSignIn(page, account);
  await expect(getVisibleText(page, 'Opening your journal')).toBeVisible();
  await expect(getCard(page, 'Newer cue')).toBeVisible();
  await expect(getVisibleText(page, 'Last 4 weeks')).toBeHidden();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the stats window is 28 calendar days across a clock change', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-03-15T00:30:00-04:00') });
    const minutesByDate = {
      '2027-02-15': 120,
      '2027-02-16': 60,
      '2027-03-14': 90,
      '2027-03-15': 30,
    };
    const records = Object.entries(minutesByDate).map(([date, durationMin]) =>
      buildGame({ date, durationMin }),
    );
    await startSignedIn(page, { records });
    await expect(getCard(page, '0.8 games/week 45 min/week')).toBeVisible();
  });
});

test.describe('in Seoul', () => {
  test.use({ timezoneId: 'Asia/Seoul' });

  test('a form opened after midnight has the new date', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-05-01T23:50:00+09:00') });
    await startSignedIn(page);
    await expect(getVisibleText(page, 'Saturday 1 May 2027')).toBeVisible();
    await page.clock.fastForward('30:00');
    await openForm(page, 'Game');
    await expect(getField(page, 'Date')).toHaveValue('2027-05-02');
  });
});
