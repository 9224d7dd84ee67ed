import type { LocalTime } from '../core/dates';
import { UserFacingError } from '../core/errors';
import { formatNumber } from '../core/format';
import { getDurationRange } from '../core/limits';
import type { JournalRecord, RecordType } from '../core/records';
import { selectDate } from './date-order';
import type { ImportSettings } from './import-settings';
import { parseDate } from './parse-date';
import { parseDuration } from './parse-duration';
import { getMinuteOfDay, parseTime } from './parse-time';
import type { RowReader } from './row-reader';

const DATE_PROBLEM = 'is not a full date. Write it like 2026-04-03.';
const SERIAL_DATE_PROBLEM = 'is a day number. Format the column as dates and save it again.';
const TIME_PROBLEM = 'is not a time of day. Write it like 18:30 or 6:30 pm.';
const DURATION_PROBLEM = 'is not a clear duration. Write it like 90 min or 1h30.';
const UNCLEAR_TIME_PROBLEM = 'needs am or pm. If it is a duration, set its column to Duration.';

// "1:30" is more often an afternoon or a duration than a start at night.
const UNCLEAR_TIME_PATTERN = /^[0-4][:.h][\d:]*$/;

function readStartTime(row: RowReader): LocalTime | undefined {
  if (!row.exportedId && UNCLEAR_TIME_PATTERN.test(row.readText('startTime'))) {
    throw row.createError('startTime', UNCLEAR_TIME_PROBLEM);
  }
  return row.readValue('startTime', parseTime, TIME_PROBLEM);
}

function readElapsedMinutes(row: RowReader, startTime: LocalTime): number {
  const endTime = row.readValue('endTime', parseTime, TIME_PROBLEM);
  if (!endTime) return 0;
  if (!startTime || endTime < startTime) {
    throw row.createError('endTime', 'needs an earlier start time, or a duration.');
  }
  return getMinuteOfDay(endTime) - getMinuteOfDay(startTime);
}

export function readSchedule(
  row: RowReader,
  { dateOrder, durationUnit }: ImportSettings,
): Pick<JournalRecord, 'date' | 'startTime' | 'durationMin'> {
  const isSerial = /^\d{5}([.,]\d+)?$/.test(row.readText('date'));
  const parsed = row.readValue('date', parseDate, isSerial ? SERIAL_DATE_PROBLEM : DATE_PROBLEM);
  if (!parsed) throw new UserFacingError('The date is missing.');
  const date = selectDate(parsed.datesByOrder, dateOrder);
  if (!date) throw row.createError('date', 'is not a date that exists.');

  const startTime = readStartTime(row) ?? parsed.time ?? '';
  const durationMin =
    row.readValue('duration', (text) => parseDuration(text, durationUnit), DURATION_PROBLEM) ??
    readElapsedMinutes(row, startTime);
  return { date, startTime, durationMin };
}

export function validateDuration(durationMin: number, type: RecordType): void {
  const { max } = getDurationRange(type);
  if (durationMin > max) {
    throw new UserFacingError(
      `Duration: ${formatNumber(durationMin)} minutes, over the limit of ${formatNumber(max)}.`,
    );
  }
}
