import type { BackupManifest } from '../api/backup-service';
import { throwIfAborted } from '../core/cancellation';
import type { JournalRecord } from '../core/records';
import { ignoreCorruptRow } from '../db/drawing-repository';
import type { JournalState, JournalStore } from '../db/journal-store-types';
import type { JobControls } from './backup-context';
import { BackupError } from './backup-errors';
import { BACKUP_FORMAT, encodeItem, type BackupDrawing, type BackupItem } from './backup-format';
import { createChunkWriter, type StagingArea } from './staging-area';

export function assertHasContent({ status, journal }: JournalState): void {
  if (status !== 'ready') throw new BackupError('unreadableJournal');
  if (journal.records.length + journal.cycles.length === 0) throw new BackupError('emptyJournal');
}

async function readBackupDrawing(
  store: JournalStore,
  record: JournalRecord,
): Promise<BackupDrawing | undefined> {
  if (record.drawingId === undefined) return undefined;
  const [row, png] = await Promise.all([
    store.readDrawing(record.drawingId).catch(ignoreCorruptRow),
    store.readDrawingPng(record.drawingId).catch(ignoreCorruptRow),
  ]);
  if (png === undefined) return undefined;
  // A picture whose row was lost to damage is still worth keeping.
  const { background = 'blank', strokesJson = '[]', updatedAt = record.updatedAt } = row ?? {};
  return { recordId: record.id, background, strokesJson, updatedAt, png };
}

/** Call inside `store.runExclusive`, so that no commit changes the journal meanwhile. */
export async function stageJournal(
  store: JournalStore,
  staging: StagingArea,
  { signal, reportProgress }: JobControls,
): Promise<BackupManifest> {
  assertHasContent(store.getState());
  const { cycles, records } = store.getState().journal;
  await staging.clear();
  const writer = createChunkWriter(staging);
  const writeItem = (item: BackupItem) => writer.writeLine(encodeItem(item));

  for (const cycle of cycles) await writeItem({ type: 'cycle', value: cycle });
  for (const [index, record] of records.entries()) {
    throwIfAborted(signal);
    reportProgress('preparing', index / records.length);
    await writeItem({ type: 'record', value: { ...record, drawingId: undefined } });
    const drawing = await readBackupDrawing(store, record);
    if (drawing) await writeItem({ type: 'drawing', value: drawing });
  }

  const { chunkCount, sizeBytes } = await writer.close();
  const digest = await staging.computeDigest(chunkCount);
  if (digest === undefined) throw new BackupError('stagingPurged');
  return { format: BACKUP_FORMAT, recordCount: records.length, sizeBytes, chunkCount, digest };
}
