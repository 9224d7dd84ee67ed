import type { Timestamp } from './dates';
import { UserFacingError } from './errors';
import { findRecord, type Journal, type JournalChange } from './journal';
import { MAX_PINNED_COUNT } from './limits';
import { compareStrings, getRecordType, type JournalRecord, type RecordType } from './records';
import { isBlank } from './text';

const MAX_CARD_COUNT = 30;
const MAX_SHORT_CUE_LENGTH = 80;

export function hasCue(record: JournalRecord): boolean {
  return !isBlank(record.rememberNext);
}

/** Whether `rememberNext` is short enough to be displayed in large type. */
export function hasShortCue(record: JournalRecord): boolean {
  return record.rememberNext.trim().length <= MAX_SHORT_CUE_LENGTH;
}

/** The records of the Home deck, newest first by `date`, then `createdAt`. */
export function selectCards(journal: Journal): JournalRecord[] {
  const candidates: JournalRecord[] = [];
  for (const record of journal.records) {
    // The journal orders a day by start time, so the last day is collected whole before sorting.
    if (candidates.length >= MAX_CARD_COUNT && record.date !== candidates.at(-1)?.date) break;
    if (hasCue(record)) candidates.push(record);
  }
  return candidates
    .sort(
      (left, right) =>
        compareStrings(right.date, left.date) || compareStrings(right.createdAt, left.createdAt),
    )
    .slice(0, MAX_CARD_COUNT);
}

export function findLastCueRecord(journal: Journal, type: RecordType): JournalRecord | undefined {
  return journal.records.find((record) => getRecordType(record) === type && hasCue(record));
}

/** In the order in which they were pinned. */
export function selectPinnedRecords(journal: Journal): JournalRecord[] {
  return journal.records
    .filter((record) => record.pinnedAt !== undefined)
    .sort((left, right) => compareStrings(left.pinnedAt ?? '', right.pinnedAt ?? ''));
}

export function planSetPinned(
  journal: Journal,
  id: string,
  isPinned: boolean,
  now: Timestamp,
): JournalChange {
  const record = findRecord(journal, id);
  if (!record) throw new UserFacingError('That record no longer exists');
  const otherPinned = selectPinnedRecords(journal).filter((pinned) => pinned.id !== id);
  if (isPinned && otherPinned.length >= MAX_PINNED_COUNT) {
    throw new UserFacingError(`Focus holds ${MAX_PINNED_COUNT} cues. Unpin one first.`);
  }
  return { putRecords: [{ ...record, pinnedAt: isPinned ? now : undefined, updatedAt: now }] };
}
