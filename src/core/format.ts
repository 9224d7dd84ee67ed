import {
  getWeekday,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalMonth,
  type Timestamp,
} from './dates';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

function getMonthName(dateOrMonth: string): string {
  return MONTH_NAMES[Number(dateOrMonth.slice(5, 7)) - 1] ?? '';
}

/** "April 2026" */
export function formatMonth(month: LocalMonth): string {
  return `${getMonthName(month)} ${month.slice(0, 4)}`;
}

/** "Fri 3 Apr 2026" */
export function formatDate(date: LocalDate): string {
  const weekday = WEEKDAY_NAMES[getWeekday(date)]?.slice(0, 3);
  const month = getMonthName(date).slice(0, 3);
  return `${weekday} ${Number(date.slice(8))} ${month} ${date.slice(0, 4)}`;
}

/** "Friday 3 April 2026" */
export function formatLongDate(date: LocalDate): string {
  return `${WEEKDAY_NAMES[getWeekday(date)]} ${Number(date.slice(8))} ${formatMonth(date)}`;
}

/** "Fri 3 Apr 2026, 18:30", in the device's time zone. */
export function formatTimestamp(timestamp: Timestamp): string {
  return `${formatDate(toLocalDate(timestamp))}, ${toLocalTime(timestamp)}`;
}

/** "45 min", "2 h" or "1 h 30 min" */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Inserts thousands separators. `toLocaleString` would spend a frame loading locale data. */
export function formatNumber(value: number): string {
  return String(value).replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "1 record" or "3,000 records" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with middle dots. */
export function joinMetadata(parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
