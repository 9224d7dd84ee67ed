import dayjs from 'dayjs';

/** A local calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A local calendar month, `YYYY-MM`. */
export type LocalMonth = string;
/** A local wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** An instant, as returned by `Date.prototype.toISOString`. */
export type Timestamp = string;

export function getTimestamp(): Timestamp {
  return new Date().toISOString();
}

export function toLocalDate(instant: dayjs.ConfigType): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function toLocalTime(instant: dayjs.ConfigType): LocalTime {
  return dayjs(instant).format('HH:mm');
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

/** The start of the current hour. */
export function getCurrentHourTime(): LocalTime {
  return toLocalTime(dayjs().startOf('hour'));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(dayjs(date).add(dayCount, 'day'));
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

// The functions below run once per record, where dayjs is too slow on Hermes.

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

export function isValidDate(text: string): boolean {
  // The month is checked here because Hermes can roll month 13 over instead of rejecting it.
  if (!/^[12]\d{3}-(0[1-9]|1[0-2])-\d{2}$/.test(text)) return false;
  return new Date(`${text}T00:00:00Z`).getUTCDate() === Number(text.slice(8));
}

export function isValidTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}
