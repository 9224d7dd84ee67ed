import type { BackupManifest } from '../api/backup-service';
import type { Journal, LessonCycle } from '../core/journal';
import { MAX_PINNED_COUNT } from '../core/limits';
import type { JournalRecord } from '../core/records';
import type { JobControls } from './backup-context';
import { BackupError } from './backup-errors';
import { BACKUP_FORMAT } from './backup-format';
import { parseItem } from './parse-item';
import { readLines } from './read-lines';
import type { StagingArea } from './staging-area';

export function assertKnownFormat(format: number): void {
  if (format > BACKUP_FORMAT) throw new BackupError('newerFormat');
}

const hasDuplicates = (ids: string[]) => new Set(ids).size < ids.length;

/** `cycleId` is not checked: one dangling reference is no reason to refuse every note. */
function isConsistent({ records, cycles }: Journal, drawingRecordIds: string[]): boolean {
  const recordIds = new Set(records.map((record) => record.id));
  return (
    recordIds.size === records.length &&
    !hasDuplicates(cycles.map((cycle) => cycle.id)) &&
    !hasDuplicates(drawingRecordIds) &&
    drawingRecordIds.every((id) => recordIds.has(id)) &&
    cycles.filter((cycle) => cycle.status === 'active').length <= 1
  );
}

/** A journal that was recovered from damage can exceed `MAX_PINNED_COUNT`. */
function unpinSurplusRecords(records: JournalRecord[]): void {
  const pinnedRecords = records.filter((record) => record.pinnedAt !== undefined);
  for (const record of pinnedRecords.slice(MAX_PINNED_COUNT)) delete record.pinnedAt;
}

/** Checks the staged chunks against `manifest`, and returns their journal without its drawings. */
export async function verifyBackup(
  staging: StagingArea,
  manifest: BackupManifest,
  { signal, reportProgress }: JobControls,
): Promise<Journal> {
  const onProgress = (fraction: number) => reportProgress('checking', fraction);
  onProgress(0);
  const digest = await staging.computeDigest(manifest.chunkCount);
  if (digest === undefined) throw new BackupError('incomplete');
  if (digest !== manifest.digest) throw new BackupError('altered');

  const records: JournalRecord[] = [];
  const cycles: LessonCycle[] = [];
  const drawingRecordIds: string[] = [];
  const source = { blockCount: manifest.chunkCount, readBlock: staging.readChunk };
  await readLines({ ...source, signal, onProgress }, (line) => {
    const { type, value } = parseItem(line);
    if (type === 'record') records.push(value);
    else if (type === 'cycle') cycles.push(value);
    else drawingRecordIds.push(value.recordId);
  });

  unpinSurplusRecords(records);
  const journal = { records, cycles };
  if (records.length !== manifest.recordCount || !isConsistent(journal, drawingRecordIds)) {
    throw new BackupError('invalidContent');
  }
  return journal;
}
