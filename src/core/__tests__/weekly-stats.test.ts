import { buildGame, buildLesson, buildTournament } from '../../../test/support/builders';
import { createJournal } from '../journal';
import { computeWeeklyStats } from '../weekly-stats';

const TODAY = '2027-03-15';
const computeStats = (records) => computeWeeklyStats(createJournal(records), TODAY);

test.each([
  ['2027-02-15', 0],
  ['2027-02-16', 1],
  ['2027-03-15', 1],
  ['2027-03-16', 0],
])('a game on %s adds %i to the count', (date, expectedCount) => {
  expect(computeStats([buildGame({ date })]).gameCount).toBe(expectedCount);
});

test('lessons and tournaments are excluded', () => {
  expect(
    computeStats([buildLesson({ date: TODAY }), buildTournament({ date: TODAY })]).gameCount,
  ).toBe(0);
});

test('halves round up', () => {
  expect(computeStats([buildGame({ date: TODAY, durationMin: 90 })])).toMatchObject({
    gamesPerWeek: 0.3,
    minutesPerWeek: 23,
  });
});
