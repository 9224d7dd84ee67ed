import { isReminderDue } from '../backup-status';

const OLDEST_AT = new Date(2027, 0, 1, 12).toISOString();
const DISMISSED = { dismissedReminder: { date: '2027-01-20', changeCount: 12 } };

test('no reminder is due without pending changes', () => {
  expect(isReminderDue({ count: 0 }, DISMISSED, '2030-01-01')).toBe(false);
});

test.each([
  [9, '2027-01-14', false],
  [10, '2027-01-01', true],
  [1, '2027-01-15', true],
])('with %i changes since 2027-01-01, due on %s is %s', (count, today, expected) => {
  expect(isReminderDue({ count, oldestAt: OLDEST_AT }, {}, today)).toBe(expected);
});

test.each([
  [21, '2027-02-02', false],
  [22, '2027-01-20', true],
  [12, '2027-02-03', true],
])('with %i changes, 12 dismissed on 2027-01-20, due on %s is %s', (count, today, expected) => {
  expect(isReminderDue({ count, oldestAt: OLDEST_AT }, DISMISSED, today)).toBe(expected);
});

test('a dismissal that precedes every pending change is ignored', () => {
  const oldestAt = new Date(2027, 5, 1, 12).toISOString();
  expect(isReminderDue({ count: 1, oldestAt }, DISMISSED, '2027-06-01')).toBe(false);
});
