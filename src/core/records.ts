import type { LocalDate, LocalTime, Timestamp } from './dates';

export const RECORD_TYPES = ['lesson', 'makeup', 'game', 'tournament'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const OUTCOMES = ['win', 'loss', 'draw'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface Match {
  partner: string;
  /** One or more names as typed; `splitNames` separates them. */
  opponents: string;
  score: string;
  outcome?: Outcome;
  /** Always empty in a game. */
  round: string;
}

interface RecordBase {
  /** Lower-case UUID. The first two hex digits select the storage page. */
  id: string;
  date: LocalDate;
  /** Empty when unknown, as in an imported row without a time. */
  startTime: LocalTime;
  durationMin: number;
  rememberNext: string;
  drawingId?: string;
  /** Set while `rememberNext` is pinned to the focus strip. */
  pinnedAt?: Timestamp;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Lesson extends RecordBase {
  kind: 'regular' | 'makeup';
  cycleId?: string;
  /** Set only on a regular lesson that has a `cycleId`. */
  sessionNumber?: number;
  /** Set only on a regular lesson that was missed but still uses a session. */
  missed?: true;
  coaching: string;
  feeling: string;
}

interface MatchPlayBase extends RecordBase {
  place: string;
  content: string;
  /** Omitted rather than empty. */
  matches?: Match[];
}

export interface Game extends MatchPlayBase {
  kind: 'game';
}

export interface Tournament extends MatchPlayBase {
  kind: 'tournament';
  name: string;
  organizer: string;
  teamCount?: number;
  finalResult: string;
}

export type JournalRecord = Lesson | Game | Tournament;

export function getRecordType(record: JournalRecord): RecordType {
  return record.kind === 'regular' ? 'lesson' : record.kind;
}

export function isLesson(record: JournalRecord): record is Lesson {
  return record.kind === 'regular' || record.kind === 'makeup';
}

export function isLessonType(type: RecordType): type is 'lesson' | 'makeup' {
  return type === 'lesson' || type === 'makeup';
}

/** Code-unit order, which is chronological for dates, times and timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function compareNewestFirst(left: JournalRecord, right: JournalRecord): number {
  return (
    compareStrings(right.date, left.date) ||
    compareStrings(right.startTime, left.startTime) ||
    compareStrings(right.createdAt, left.createdAt) ||
    compareStrings(right.id, left.id)
  );
}
