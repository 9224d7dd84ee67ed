import { groupByKey } from './collections';
import type { LocalDate, Timestamp } from './dates';
import { compareNewestFirst, type JournalRecord } from './records';

export interface LessonCycle {
  id: string;
  title: string;
  totalSessions: number;
  startDate: LocalDate;
  status: 'active' | 'completed';
  completedAt?: Timestamp;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** An immutable snapshot of one account's data. */
export interface Journal {
  /** Sorted by `compareNewestFirst`. */
  readonly records: readonly JournalRecord[];
  /** In creation order. */
  readonly cycles: readonly LessonCycle[];
}

export interface JournalChange {
  /** Inserted, or replaced by id. */
  putRecords?: readonly JournalRecord[];
  deleteRecordIds?: readonly string[];
  /** The complete new list; omitted when no cycle changes. */
  cycles?: readonly LessonCycle[];
}

export const EMPTY_JOURNAL: Journal = { records: [], cycles: [] };

export function createJournal(
  records: readonly JournalRecord[],
  cycles: readonly LessonCycle[] = [],
): Journal {
  // Sorting the dates, then each day's records, calls the comparator far less than one full sort.
  const recordsByDate = groupByKey(records, (record) => record.date);
  const dates = [...recordsByDate.keys()].sort().reverse();
  return {
    records: dates.flatMap((date) => recordsByDate.get(date)!.sort(compareNewestFirst)),
    cycles,
  };
}

/** Binary search for the first index at which `isBefore` is false. */
function findPartitionIndex(
  records: readonly JournalRecord[],
  isBefore: (record: JournalRecord) => boolean,
): number {
  let low = 0;
  let high = records.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(records[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

// Each splice shifts the array, so one sort is cheaper for a larger change.
const MAX_SPLICE_COUNT = 100;

/** `candidates` narrows the search: it must include each record that `change` replaces or deletes. */
export function applyChange(
  journal: Journal,
  change: JournalChange,
  candidates = journal.records,
): Journal {
  const { putRecords = [], deleteRecordIds = [], cycles = journal.cycles } = change;
  const changedIds = new Set([...deleteRecordIds, ...putRecords.map((record) => record.id)]);
  if (changedIds.size > MAX_SPLICE_COUNT) {
    const keptRecords = journal.records.filter((record) => !changedIds.has(record.id));
    return createJournal(keptRecords.concat(putRecords), cycles);
  }

  const records = journal.records.slice();
  const findIndex = (record: JournalRecord) =>
    findPartitionIndex(records, (other) => compareNewestFirst(other, record) < 0);
  for (const record of candidates) {
    if (changedIds.has(record.id)) records.splice(findIndex(record), 1);
  }
  for (const record of putRecords) records.splice(findIndex(record), 0, record);
  return { records, cycles };
}

export function findRecord(journal: Journal, id: string | undefined): JournalRecord | undefined {
  return id === undefined ? undefined : journal.records.find((record) => record.id === id);
}

/** Records dated `firstDate` to `lastDate` inclusive, newest first. */
export function selectDateRange(
  { records }: Journal,
  firstDate: LocalDate,
  lastDate: LocalDate,
): JournalRecord[] {
  return records.slice(
    findPartitionIndex(records, (record) => record.date > lastDate),
    findPartitionIndex(records, (record) => record.date >= firstDate),
  );
}
