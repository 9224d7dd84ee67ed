import type { TaskOptions } from '../core/cancellation';
import type { Journal } from '../core/journal';
import type { JournalRecord } from '../core/records';
import { scaleProgress, visitInBatches } from './batches';
import { MATCH_KEYS } from './fields';
import { flattenRecord, TEXT_FIELDS } from './flat-record';
import { normalizeText } from './sheet';

/** Excludes what a player's own sheet cannot hold: id, timestamps, pin, cycle and drawing. */
export function getContentKey(record: JournalRecord): string {
  const flatRecord = flattenRecord(record);
  const { date, startTime, durationMin, teamCount, missed, matches = [] } = flatRecord;
  return JSON.stringify([
    [record.kind, date, startTime, durationMin, teamCount, missed],
    TEXT_FIELDS.map((field) => normalizeText(flatRecord[field] ?? '')),
    matches.map((match) => MATCH_KEYS.map((key) => normalizeText(match[key] ?? ''))),
  ]);
}

/**
 * Returns the `candidates` that `journal` lacks. Each stored record matches at most one candidate,
 * by id or else by content, so a third copy of a row is new when the journal has two.
 */
export async function selectNewRecords(
  candidates: readonly JournalRecord[],
  journal: Journal,
  options: TaskOptions,
): Promise<JournalRecord[]> {
  const candidateIds = new Set(candidates.map((record) => record.id));
  const candidateDates = new Set(candidates.map((record) => record.date));
  const matchedIds = new Set<string>();
  const unmatchedCounts = new Map<string, number>();
  const indexStoredRecord = (record: JournalRecord) => {
    if (candidateIds.has(record.id)) {
      matchedIds.add(record.id);
    } else if (candidateDates.has(record.date)) {
      const key = getContentKey(record);
      unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
    }
  };
  await visitInBatches(journal.records, indexStoredRecord, scaleProgress(options, 0, 0.5));

  const newRecords: JournalRecord[] = [];
  const matchCandidate = (record: JournalRecord) => {
    if (matchedIds.has(record.id)) return;
    const key = getContentKey(record);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    else newRecords.push(record);
  };
  await visitInBatches(candidates, matchCandidate, scaleProgress(options, 0.5, 1));
  return newRecords;
}
