import { isValidDate, type LocalDate, type LocalTime } from '../core/dates';
import { MONTH_NAMES } from '../core/format';
import { normalizeValue } from './keywords';
import { parseTime } from './parse-time';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a cell means under each order; undefined where that date does not exist. */
export type DatesByOrder = Partial<Record<DateOrder, LocalDate>>;

export interface ParsedDate {
  datesByOrder: DatesByOrder;
  /** The time that follows the date in the same cell. */
  time?: LocalTime;
}

const MAX_DATE_LENGTH = 60;
const WEEKDAY_PATTERN =
  /\(?\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b[.,)]*|\([월화수목금토일]\)|[월화수목금토일]요일/;
const TIME_SUFFIX_PATTERN = /(?:t|,? (?:at )?)((?:오[전후] )?\d{1,2}(?::\d{2}.*| ?[ap]m))$/;
const PART_SEPARATOR_PATTERN = /(?:st|nd|rd|th)?(?: of)?[ ,./년월일‐-―-]+/;
// As in POSIX, a two-digit year from 69 is in the 1900s.
const CENTURY_PIVOT = 69;

function buildDate(year: string, month: string, day: string): LocalDate | undefined {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isValidDate(date) ? date : undefined;
}

function parseMonthName(text: string): string | undefined {
  if (!/^[a-z]{3,}$/.test(text)) return undefined;
  const index = MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text));
  return index < 0 ? undefined : String(index + 1);
}

function assignToAllOrders(date: LocalDate | undefined): DatesByOrder {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function parseDateParts(text: string): DatesByOrder | undefined {
  const parts = text
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .split(PART_SEPARATOR_PATTERN)
    .filter((part) => part !== '');
  const [first, second, third] = parts;
  if (!first || !second || !third || parts.length > 3 || !/^\d+$/.test(third)) return undefined;

  const leadingMonth = parseMonthName(first);
  if (leadingMonth) return assignToAllOrders(buildDate(third, leadingMonth, second));
  const middleMonth = parseMonthName(second);
  if (!/^\d+$/.test(first + (middleMonth ?? second))) return undefined;
  if (first.length === 4) return assignToAllOrders(buildDate(first, middleMonth ?? second, third));
  if (middleMonth) return assignToAllOrders(buildDate(third, middleMonth, first));
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: buildDate(first, second, third),
  };
}

/** Returns undefined unless `cell` has a day, a month and a year. */
export function parseDate(cell: string): ParsedDate | undefined {
  if (cell.trim().length > MAX_DATE_LENGTH) return undefined;
  const text = normalizeValue(cell).replace(WEEKDAY_PATTERN, '').trim();
  const timeText = TIME_SUFFIX_PATTERN.exec(text)?.[1];
  const time = timeText && parseTime(timeText);
  const datesByOrder = parseDateParts(text.replace(TIME_SUFFIX_PATTERN, ''));
  if (!datesByOrder || (timeText && !time)) return undefined;
  // Spreadsheets write midnight after a date that has no time.
  return { datesByOrder, time: time === '00:00' ? undefined : time };
}
