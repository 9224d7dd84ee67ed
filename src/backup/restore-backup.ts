import type { BackupMeta } from '../api/backup-service';
import { CancelledError, throwIfAborted } from '../core/cancellation';
import { createJournal } from '../core/journal';
import type { AddDrawing } from '../db/journal-store-types';
import type { BackupContext, JobControls } from './backup-context';
import type { BackupItem } from './backup-format';
import { previewRestore } from './backup-warnings';
import { readLines, type TextSource } from './read-lines';
import { discardStagedUpload } from './stage-upload';
import { createStagingArea, type StagingArea } from './staging-area';
import { assertKnownFormat, verifyBackup } from './verify-backup';

/** A backup in the cloud or in a file. */
export interface RestoreSource {
  meta: Omit<BackupMeta, 'id'>;
  copyChunks(staging: StagingArea): Promise<void>;
}

/** Streams the drawings of verified chunks into the store. Maps record ids to drawing ids. */
async function restoreDrawings(chunks: TextSource, addDrawing: AddDrawing) {
  const drawingIds = new Map<string, string>();
  await readLines(chunks, async (line) => {
    const item = JSON.parse(line) as BackupItem;
    if (item.type !== 'drawing') return;
    const { recordId, background, strokesJson, updatedAt, png } = item.value;
    drawingIds.set(recordId, await addDrawing({ background, strokesJson, updatedAt }, png));
  });
  return drawingIds;
}

/** Copies and checks the whole backup, asks for confirmation, then replaces the journal. */
export async function restoreBackup(
  context: BackupContext,
  controls: JobControls,
  { meta, copyChunks }: RestoreSource,
): Promise<void> {
  const { store } = context;
  const { signal } = controls;
  assertKnownFormat(meta.format);
  const staging = createStagingArea(context, 'restore');
  await staging.clear();
  try {
    await copyChunks(staging);
    const backup = await verifyBackup(staging, meta, controls);
    throwIfAborted(signal);
    const preview = previewRestore(store.getState().journal, backup, meta.createdAt);
    if (!(await controls.confirmRestore(preview))) throw new CancelledError('restore was declined');

    // Replacing a damaged journal can restart `revision`, which would match a stale upload.
    await discardStagedUpload(context);
    await store.replaceJournal(async (addDrawing) => {
      const chunks: TextSource = {
        blockCount: meta.chunkCount,
        readBlock: staging.readChunk,
        signal,
        onProgress: (fraction) => controls.reportProgress('restoring', fraction),
      };
      const drawingIds = await restoreDrawings(chunks, addDrawing);
      throwIfAborted(signal);
      const records = backup.records.map((record) =>
        drawingIds.has(record.id) ? { ...record, drawingId: drawingIds.get(record.id) } : record,
      );
      return createJournal(records, backup.cycles);
    });
  } finally {
    // A failed cleanup must not mask the outcome; the next restore clears the directory again.
    await staging.clear().catch(() => undefined);
  }
}
