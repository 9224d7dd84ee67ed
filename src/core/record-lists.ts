import { getMonth, type LocalMonth } from './dates';
import type { Journal } from './journal';
import { getRecordType, type JournalRecord, type RecordType } from './records';

export type TypeFilter = RecordType | 'all';

/** The newest `limit` records that match `filter`. */
export function selectNewestRecords(
  journal: Journal,
  filter: TypeFilter,
  limit: number,
): JournalRecord[] {
  const selected: JournalRecord[] = [];
  for (const record of journal.records) {
    if (selected.length === limit) break;
    if (filter === 'all' || getRecordType(record) === filter) selected.push(record);
  }
  return selected;
}

/** Inserts each month before its first record. `records` must be sorted by date. */
export function insertMonthHeaders(records: JournalRecord[]): (LocalMonth | JournalRecord)[] {
  return records.flatMap((record, index) => {
    const month = getMonth(record.date);
    return records[index - 1]?.date.startsWith(month) ? [record] : [month, record];
  });
}
