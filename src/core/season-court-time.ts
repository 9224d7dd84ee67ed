import type { LocalDate, LocalMonth } from './dates';
import { formatNumber, joinMetadata, MONTH_NAMES } from './format';
import { TYPE_LABELS } from './record-labels';
import {
  getRecordType,
  isLesson,
  RECORD_TYPES,
  type JournalRecord,
  type RecordType,
} from './records';

export type MinutesByType = Record<RecordType | 'total', number>;

export interface MonthCourtTime {
  month: LocalMonth;
  name: string;
  minutes: MinutesByType;
}

export interface CourtTime {
  minutes: MinutesByType;
  /** January to December. */
  months: MonthCourtTime[];
  /** One entry for each day played, including a day whose records have no duration. */
  minutesByDate: Map<LocalDate, number>;
}

const ZERO_MINUTES: MinutesByType = { lesson: 0, makeup: 0, game: 0, tournament: 0, total: 0 };

/** Every record must be dated in `year`. A missed lesson adds neither minutes nor a day. */
export function computeCourtTime(records: readonly JournalRecord[], year: number): CourtTime {
  const minutes = { ...ZERO_MINUTES };
  const minutesByDate = new Map<LocalDate, number>();
  const months = MONTH_NAMES.map((name, index) => ({
    month: `${year}-${String(index + 1).padStart(2, '0')}`,
    name,
    minutes: { ...ZERO_MINUTES },
  }));
  for (const record of records) {
    if (isLesson(record) && record.missed) continue;
    const { date, durationMin } = record;
    const monthIndex = Number(date.slice(5, 7)) - 1;
    for (const sums of [minutes, months[monthIndex]!.minutes]) {
      sums[getRecordType(record)] += durationMin;
      sums.total += durationMin;
    }
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + durationMin);
  }
  return { minutes, months, minutesByDate };
}

/** Rounded to 1 decimal. */
export function toHours(minutes: number): number {
  return Math.round(minutes / 6) / 10;
}

/** "12.5 h" */
export function formatHours(minutes: number): string {
  return `${formatNumber(toHours(minutes))} h`;
}

/** "Lesson 2 h · Game 4.5 h", omitting types with no minutes. */
export function formatHoursByType(minutes: MinutesByType): string {
  const types = RECORD_TYPES.filter((type) => minutes[type] > 0);
  return joinMetadata(types.map((type) => `${TYPE_LABELS[type]} ${formatHours(minutes[type])}`));
}
