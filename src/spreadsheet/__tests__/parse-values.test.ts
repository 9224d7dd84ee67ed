import { parseDate } from '../parse-date';
import { parseDuration } from '../parse-duration';
import { parseTime } from '../parse-time';

describe('parseDate', () => {
  test.each([
    '2026-04-03',
    '2026/4/3',
    '2026. 4. 3.',
    '2026. 4. 3. (금)',
    '2026년 4월 3일 금요일',
    '20260403',
    '２０２６－０４－０３',
    '3 Apr 2026',
    '3-Apr-26',
    '3rd of April 2026',
    'April 3, 2026',
    'Friday, April 3rd, 2026',
  ])('reads %j as 3 April under every order', (cell) => {
    expect(Object.values(parseDate(cell).datesByOrder)).toEqual(Array(3).fill('2026-04-03'));
  });

  test.each([
    ['1 August 2026', '2026-08-01'],
    ['August 21st, 2026', '2026-08-21'],
    ['Sept. 2, 2026', '2026-09-02'],
    ['2 May 98', '1998-05-02'],
  ])('reads %j as %s', (cell, expected) => {
    expect(parseDate(cell).datesByOrder.dayFirst).toBe(expected);
  });

  test.each(['2026-04-03T18:30:00', '3/4/2026 6:30 PM', '2026. 4. 3. 오후 6:30:00'])(
    'reads the time in %j',
    (cell) => expect(parseDate(cell).time).toBe('18:30'),
  );

  test.each(['3/4', 'Apr 2026', '46115', 'yesterday', '2026-04-03T23:30:00Z'])(
    'rejects %j',
    (cell) => expect(parseDate(cell)).toBeUndefined(),
  );
});

describe('parseTime', () => {
  test.each([
    '18:30',
    '18:30:00',
    '6:30 pm',
    '6:30PM',
    '6:30:00 p.m.',
    '18.30',
    '18h30',
    '오후 6시 30분',
  ])('reads %j as 18:30', (cell) => expect(parseTime(cell)).toBe('18:30'));

  test.each([
    ['12 am', '00:00'],
    ['12:15 pm', '12:15'],
    ['7:05', '07:05'],
  ])('reads %j as %s', (cell, expected) => expect(parseTime(cell)).toBe(expected));

  test.each(['6', '90', '0.25', '25:00', '6:75', '18:30 am', 'evening'])('rejects %j', (cell) => {
    expect(parseTime(cell)).toBeUndefined();
  });
});

describe('parseDuration', () => {
  test.each([
    '90',
    '90.0',
    '9.0E+01',
    '９０',
    '90 min',
    '1h30',
    '1 hr 30 mins',
    '1:30',
    '01:30:00',
    '1.5 h',
    '1,5 hours',
    '1시간 30분',
  ])('reads %j as 90 minutes', (cell) => expect(parseDuration(cell, 'minutes')).toBe(90));

  test('applies the default unit only to a number without a unit', () => {
    expect(['1.5', '45 min'].map((cell) => parseDuration(cell, 'hours'))).toEqual([90, 45]);
  });

  test.each([
    '1.5',
    '-30',
    '45:00',
    '1,000',
    '1.440',
    '1 440',
    '1.30 h',
    'about 90',
    '#DIV/0!',
    'NaN',
  ])('rejects %j', (cell) => expect(parseDuration(cell, 'minutes')).toBeUndefined());
});
