import { normalizeValue } from './keywords';

export const DURATION_UNITS = ['hours', 'minutes'] as const;
export type DurationUnit = (typeof DURATION_UNITS)[number];

const HOUR_UNIT = '(?:h|hrs?|hours?|시간)';
const MINUTE_UNIT = '(?:m|mins?|minutes?|분)';
const MINUTES_PATTERN = new RegExp(String.raw`^(.+?) ?${MINUTE_UNIT}\.?$`);
const HOURS_PATTERN = new RegExp(String.raw`^(.+?) ?${HOUR_UNIT}\.?$`);
const HOURS_AND_MINUTES_PATTERN = new RegExp(
  String.raw`^(\d+) ?${HOUR_UNIT},? ?([0-5]?\d) ?${MINUTE_UNIT}?\.?$`,
);
// At most 12 hours, because "45:00" could also be minutes and seconds.
const CLOCK_PATTERN = /^(0?\d|1[0-2]):([0-5]\d)(?::[0-5]\d)?$/;

/** Accepts a decimal point or comma. Rejects "1,500", in which it may separate thousands. */
export function parseNumber(cell: string): number | undefined {
  const text = normalizeValue(cell).replace(',', '.');
  const isNumber = /^\d+(\.\d+)?(e[+-]?\d+)?$/.test(text) && !/^[1-9]\d?\.\d{3}$/.test(text);
  return isNumber ? Number(text) : undefined;
}

export function parseWholeNumber(cell: string): number | undefined {
  const value = parseNumber(cell);
  return Number.isInteger(value) ? value : undefined;
}

function parseHours(text: string): number | undefined {
  const hours = parseNumber(text);
  // "1.30" could be 1 h 30 min or 1.3 h.
  return hours === undefined || /[.,](15|30|45)$/.test(text) ? undefined : Math.round(hours * 60);
}

/** Returns minutes. `defaultUnit` applies to a number without a unit. */
export function parseDuration(cell: string, defaultUnit: DurationUnit): number | undefined {
  const text = normalizeValue(cell);
  const parts = CLOCK_PATTERN.exec(text) ?? HOURS_AND_MINUTES_PATTERN.exec(text);
  if (parts) return Number(parts[1]) * 60 + Number(parts[2]);

  const minutes = MINUTES_PATTERN.exec(text)?.[1];
  if (minutes) return parseWholeNumber(minutes);
  const hours = HOURS_PATTERN.exec(text)?.[1];
  if (hours) return parseHours(hours);
  return defaultUnit === 'hours' ? parseHours(text) : parseWholeNumber(text);
}
