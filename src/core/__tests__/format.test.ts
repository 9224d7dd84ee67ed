import { formatNumber } from '../format';

test.each([
  [999, '999'],
  [1000, '1,000'],
  [1234.5, '1,234.5'],
  [1_000_000, '1,000,000'],
])('%d is formatted as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});
