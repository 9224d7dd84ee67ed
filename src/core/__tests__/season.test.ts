import { buildCycle, buildGame } from '../../../test/support/builders';
import { SEASON_JOURNAL } from '../../../test/support/season-journal';
import { createJournal, EMPTY_JOURNAL } from '../journal';
import { computeSeason, listSeasonYears } from '../season';
import { formatHours } from '../season-court-time';
import { formatOutcomes } from '../season-outcomes';

const TODAY = '2027-01-08';
const season = computeSeason(SEASON_JOURNAL, 2025, TODAY);

test('minutes are totalled by type, without the missed lesson', () => {
  const expected = { lesson: 105, makeup: 30, game: 210, tournament: 300, total: 645 };
  expect(season.courtTime.minutes).toEqual(expected);
});

test('minutes are totalled by month', () => {
  const totals = season.courtTime.months.map(({ minutes }) => minutes.total);
  expect(totals).toEqual([150, 0, 195, 0, 0, 300, 0, 0, 0, 0, 0, 0]);
});

test('a month is split by type', () => {
  const expected = { lesson: 45, makeup: 30, game: 120, tournament: 0, total: 195 };
  expect(season.courtTime.months[2].minutes).toEqual(expected);
});

test('days played include a game with no duration and exclude a missed lesson', () => {
  expect(Object.fromEntries(season.courtTime.minutesByDate)).toEqual({
    '2025-01-01': 150,
    '2025-03-03': 45,
    '2025-03-12': 30,
    '2025-03-15': 120,
    '2025-06-07': 300,
    '2025-12-31': 0,
  });
});

test('records after today are left out', () => {
  expect(computeSeason(SEASON_JOURNAL, 2025, '2025-03-03').courtTime.minutes.total).toBe(195);
});

test('only matches with an outcome are counted', () => {
  expect(season.outcomeCounts).toEqual({ win: 3, loss: 2, draw: 1 });
});

test('tournaments are listed with their finish', () => {
  expect(season.tournaments).toMatchObject([{ name: 'Summer Cup', finalResult: 'Runner-up' }]);
});

test('a cycle belongs to the local year in which it was completed', () => {
  expect(season.completedCycles.map(({ title }) => title)).toEqual(['Spring pack', 'Winter pack']);
});

describe('listSeasonYears', () => {
  const games = ['2021-05-01', '2025-05-01', '2027-01-09'].map((date) => buildGame({ date }));

  test('skips years with nothing played', () => {
    expect(listSeasonYears(createJournal(games), TODAY)).toEqual([2025, 2021]);
  });

  test('includes a year with only a completed cycle', () => {
    const cycle = buildCycle({ status: 'completed', completedAt: '2026-01-05T12:00:00.000Z' });
    expect(listSeasonYears(createJournal(games, [cycle]), TODAY)).toEqual([2026, 2025, 2021]);
  });

  test('is empty for an empty journal', () => {
    expect(listSeasonYears(EMPTY_JOURNAL, TODAY)).toEqual([]);
  });
});

test.each([
  [0, '0 h'],
  [90, '1.5 h'],
  [645, '10.8 h'],
  [72_000, '1,200 h'],
])('formatHours(%i) is %s', (minutes, expected) => {
  expect(formatHours(minutes)).toBe(expected);
});

test('formatOutcomes omits zero counts', () => {
  expect(formatOutcomes({ win: 1, loss: 2, draw: 0 })).toBe('1 win · 2 losses');
});
