import { buildCycle, TIMESTAMP } from '../../../test/support/builders';
import { planCreateCycle, planDeleteCycle } from '../cycle-changes';
import { suggestNextCycle } from '../cycle-form';
import { adjustSessions, appendCycle, buildCycleJournal, CYCLE } from './journal-actions';

const partialJournal = buildCycleJournal([10, 11, 12]);
const fullJournal = buildCycleJournal([10, 11, 12, 13]);

test('a total below the completed count is refused', () => {
  expect(() => adjustSessions(partialJournal, 2)).toThrow(
    'Total cannot be below completed sessions',
  );
});

test('a total equal to the completed count completes the cycle', () => {
  expect(adjustSessions(partialJournal, 3).cycles[0].status).toBe('completed');
});

test('raising the total reopens a completed cycle', () => {
  expect(adjustSessions(fullJournal, 5).cycles[0]).toMatchObject({
    status: 'active',
    totalSessions: 5,
  });
});

test('raising the total is refused while another cycle is active', () => {
  expect(() => adjustSessions(appendCycle(fullJournal), 5)).toThrow('another cycle is active');
});

test('a second active cycle is refused', () => {
  expect(() => planCreateCycle(partialJournal, buildCycle(), TIMESTAMP)).toThrow(
    'before you start a new cycle',
  );
});

test('a cycle that has lessons cannot be deleted', () => {
  expect(() => planDeleteCycle(partialJournal, CYCLE.id)).toThrow('cannot be deleted');
});

test.each([
  ['Lesson pack 9', 'Lesson pack 10'],
  ['Serve', 'Serve 2'],
  ['Winter 2026', 'Winter 2026 2'],
  ['x'.repeat(40), 'x'.repeat(40)],
])('the cycle after "%s" is titled "%s"', (title, expectedTitle) => {
  expect(suggestNextCycle(buildCycle({ title }), '2027-02-01').title).toBe(expectedTitle);
});
