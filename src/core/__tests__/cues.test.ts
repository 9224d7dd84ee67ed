import { buildGame, TIMESTAMP } from '../../../test/support/builders';
import { planSetPinned, selectCards } from '../cues';
import { createJournal } from '../journal';

const listCues = (records) => selectCards(createJournal(records)).map((card) => card.rememberNext);
const buildGames = (length, overrides) =>
  Array.from({ length }, () => buildGame({ rememberNext: 'Cue', ...overrides }));
const lateEntry = buildGame({
  rememberNext: 'Written last',
  startTime: '07:00',
  createdAt: '2027-01-02T00:00:00.000Z',
});

test('a whitespace-only cue makes no card', () => {
  expect(listCues([buildGame({ rememberNext: ' \n\u3000' })])).toEqual([]);
});

test('cards of one date are ordered by createdAt, not start time', () => {
  expect(listCues([...buildGames(1), lateEntry])).toEqual(['Written last', 'Cue']);
});

test('the limit of 30 applies after ordering', () => {
  expect(listCues([...buildGames(35), lateEntry])).toEqual([
    'Written last',
    ...Array(29).fill('Cue'),
  ]);
});

test('a fourth pin is refused', () => {
  const journal = createJournal([...buildGames(3, { pinnedAt: TIMESTAMP }), lateEntry]);
  expect(() => planSetPinned(journal, lateEntry.id, true, TIMESTAMP)).toThrow('Unpin one first');
});
