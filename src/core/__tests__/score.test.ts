import * as fc from 'fast-check';

import { suggestOutcome } from '../score';

describe('suggestOutcome', () => {
  test.each([
    '6-4 3-6 10-7',
    '7-6(5), 6-2',
    '7-6(7-5)',
    '6-4 4-6 [10-8]',
    '6-4 4-6 (10-6)',
    '6:1, 5:7, 10:2',
    '7:6/6:4',
    '6/4 6/3',
    '8-5',
    '4-2 4-3(4)',
    '6–4 6—3',
    '６－４　６－３',
    ' 6 - 4 , 6 - 3 ',
    '7-6⁵ 6-2',
    '6-4 6-7 (10-6)',
    '6-4 6-7(5) (10-6)',
    '6-4 6-7 (8-10) 10-8',
    '6-4 4-6 1-0(10-8)',
    '6-6(7-5)',
    '3-2',
  ])('reads %j as a win', (score) => {
    expect(suggestOutcome(score)).toBe('win');
  });

  test.each(['4-6 3-6', '6-0 6-7(3) 6-7(5)', '6-4 4-6 [8-10]', '6-7(7-5)', '5-8'])(
    'reads %j as a loss',
    (score) => {
      expect(suggestOutcome(score)).toBe('loss');
    },
  );

  test.each(['5-5', '6-4 4-6', '4-6 7-6(10-8)', '4-6 7-6 (7-5)', '6-4 4-6 2-2'])(
    'reads %j as a draw',
    (score) => {
      expect(suggestOutcome(score)).toBe('draw');
    },
  );

  test.each([
    '',
    '6-4 2-1 ret.',
    '6-4 3-0 (retired)',
    'w/o',
    'walkover',
    '6-2 기권',
    'close one',
    '64 63',
    '6-4 6',
    '(5)',
    '2026-04-03',
    '18:30',
    '6-4 2-3',
  ])('suggests nothing for %j', (score) => {
    expect(suggestOutcome(score)).toBeUndefined();
  });

  test('swapping the sides swaps win and loss', () => {
    const pairArbitrary = fc.tuple(fc.nat(12), fc.nat(12));
    const scoreArbitrary = fc.record({
      sets: fc.array(fc.record({ games: pairArbitrary, tieBreak: fc.option(pairArbitrary) }), {
        minLength: 1,
        maxLength: 5,
      }),
      sideSeparator: fc.constantFrom('-', ':', '/', '–'),
      setSeparator: fc.constantFrom(' ', ', ', '; '),
      brackets: fc.constantFrom(['(', ')'], [' (', ')'], [' [', ']']),
    });
    const formatScore = ({ sets, sideSeparator, setSeparator, brackets }, orderSides) => {
      const formatPair = (pair) => orderSides(pair).join(sideSeparator);
      const formatSet = ({ games, tieBreak }) =>
        formatPair(games) + (tieBreak ? brackets.join(formatPair(tieBreak)) : '');
      return sets.map(formatSet).join(setSeparator);
    };
    const oppositeOutcomes = { win: 'loss', loss: 'win', draw: 'draw' };

    fc.assert(
      fc.property(scoreArbitrary, (score) => {
        const outcome = suggestOutcome(formatScore(score, (pair) => pair));
        const swappedOutcome = suggestOutcome(formatScore(score, (pair) => [...pair].reverse()));
        expect(swappedOutcome).toBe(oppositeOutcomes[outcome]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
