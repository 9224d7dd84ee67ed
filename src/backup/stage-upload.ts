import type { BackupManifest } from '../api/backup-service';
import { createStoredValue, getAccountKey } from '../db/stored-value';
import type { BackupContext, JobControls } from './backup-context';
import { stageJournal } from './stage-journal';
import { createStagingArea } from './staging-area';

export interface StagedUpload {
  backupId: string;
  manifest: BackupManifest;
  /** The journal revision that the chunks hold. */
  revision: number;
  /** The pending changes that the chunks include. */
  changeCount: number;
}

function createStagedUploadValue({ storage, uid }: BackupContext) {
  return createStoredValue<StagedUpload>(storage, getAccountKey(uid, 'backup-upload'));
}

/** Reuses an interrupted upload's id and chunks while the journal and the files are unchanged. */
export function stageUpload(context: BackupContext, controls: JobControls): Promise<StagedUpload> {
  const storedUpload = createStagedUploadValue(context);
  const staging = createStagingArea(context, 'upload');

  return context.store.runExclusive(async ({ revision, pendingChanges }) => {
    // An unreadable value costs only the chance to resume.
    const previous = await storedUpload.read().catch(() => undefined);
    if (previous?.revision === revision) {
      const { chunkCount, digest } = previous.manifest;
      if ((await staging.computeDigest(chunkCount)) === digest) return previous;
    }

    const manifest = await stageJournal(context.store, staging, controls);
    const backupId = String(Date.now());
    const upload = { backupId, manifest, revision, changeCount: pendingChanges.count };
    await storedUpload.write(upload);
    return upload;
  });
}

export async function discardStagedUpload(context: BackupContext): Promise<void> {
  await createStagedUploadValue(context).remove();
  await createStagingArea(context, 'upload').clear();
}
