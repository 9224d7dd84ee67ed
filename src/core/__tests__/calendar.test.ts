import { buildMonthGrid } from '../calendar';
import { isValidDate } from '../dates';

test.each([
  { firstWeekday: 1, expectedColumn: 7, expectedRowCount: 6 },
  { firstWeekday: 0, expectedColumn: 1, expectedRowCount: 5 },
])(
  'August 2027 with firstWeekday=$firstWeekday',
  ({ firstWeekday, expectedColumn, expectedRowCount }) => {
    const grid = buildMonthGrid('2027-08', firstWeekday);
    expect(grid[0][expectedColumn - 1]).toBe('2027-08-01');
    expect(grid).toHaveLength(expectedRowCount);
  },
);

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
  ['', false],
])('isValidDate(%j) is %s', (text, expected) => {
  expect(isValidDate(text)).toBe(expected);
});
