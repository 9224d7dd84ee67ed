import { buildGame, buildMatch } from '../../../test/support/builders';
import { generateJournal } from '../../../test/support/generate-journal';
import { SEASON_JOURNAL } from '../../../test/support/season-journal';
import { computeSeason } from '../season';
import { selectHistory } from '../season-history';
import { NAME_ROLES, summarizeNames } from '../season-names';
import { countOutcomes } from '../season-outcomes';

const { names } = computeSeason(SEASON_JOURNAL, 2025, '2027-01-08');

/** [name, record count, wins, losses, draws] */
function toTableRow({ name, records, matches }) {
  const { win, loss, draw } = countOutcomes(matches);
  return [name, records.size, win, loss, draw];
}

test('opponents are counted one by one, regardless of case and spacing', () => {
  expect(names.opponent.map(toTableRow)).toEqual([
    ['Bo', 2, 2, 0, 0],
    ['Ana Lee', 2, 1, 1, 1],
    ['Di', 1, 1, 0, 0],
    ['Ed', 1, 1, 0, 0],
    ['Flo', 1, 1, 0, 0],
    ['Cy', 1, 0, 0, 0],
    ['Mina', 1, 0, 1, 0],
  ]);
});

test('partners are counted apart from the same people as opponents', () => {
  expect(names.partner.map(toTableRow)).toEqual([
    ['Mina', 2, 3, 1, 0],
    ['Bo', 1, 0, 1, 0],
  ]);
});

test('a place is one name, whatever separators it contains', () => {
  expect(names.place.map(toTableRow)).toEqual([
    ['Riverside Club', 2, 1, 1, 1],
    ['100% Tennis & Padel, #2', 1, 2, 1, 0],
  ]);
});

test('a name repeated within a match counts once', () => {
  const game = buildGame({ matches: [buildMatch({ opponents: 'Kim & kim', outcome: 'win' })] });
  expect(summarizeNames([game]).opponent.map(toTableRow)).toEqual([['Kim', 1, 1, 0, 0]]);
});

describe('selectHistory', () => {
  test("lists only the opponent's matches, from every year", () => {
    const rows = selectHistory(SEASON_JOURNAL, 'opponent', 'ana lee').map(({ record, matches }) => [
      record.date,
      ...matches.map(({ score }) => score),
    ]);
    expect(rows).toEqual([
      ['2025-03-15', '6-3 3-6'],
      ['2025-01-01', '6-4', '3-6'],
      ['2024-12-31', '2-6'],
    ]);
  });

  test('does not match part of a name', () => {
    expect(selectHistory(SEASON_JOURNAL, 'opponent', 'Ana')).toEqual([]);
  });

  test.each(NAME_ROLES)('agrees with the summary of each %s', (role) => {
    const { journal } = generateJournal({ seed: 1, recordCount: 200, today: '2027-01-08' });
    const summaries = summarizeNames(journal.records)[role];
    const historyMatches = summaries.map(({ name }) =>
      selectHistory(journal, role, name).flatMap(({ matches }) => matches),
    );
    expect(summaries.length).toBeGreaterThan(1);
    expect(historyMatches).toEqual(summaries.map(({ matches }) => matches));
  });
});
