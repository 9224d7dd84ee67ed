import type { BackupMeta } from '../api/backup-service';
import { CancelledError, rejectOnAbort } from '../core/cancellation';
import type { BackupContext, JobControls } from './backup-context';
import { BackupError } from './backup-errors';
import { findShrinkWarning } from './backup-warnings';
import { restoreBackup } from './restore-backup';
import { assertHasContent } from './stage-journal';
import { discardStagedUpload, stageUpload } from './stage-upload';
import { createStagingArea } from './staging-area';

type ListControls = Pick<JobControls, 'signal' | 'requestPassword'>;

async function assertOnline({ network }: BackupContext): Promise<void> {
  if (!(await network.isOnline())) throw new BackupError('offline');
}

export async function listCloudBackups(
  context: BackupContext,
  { signal, requestPassword }: ListControls,
): Promise<BackupMeta[]> {
  const { uid, accounts, backups } = context;
  await assertOnline(context);
  // The cached sign-in outlives Firebase's session, which one server error can end.
  const hasSession = (await rejectOnAbort(accounts.getAuthenticatedUid(), signal)) === uid;
  if (!hasSession && !(await requestPassword())) throw new CancelledError('sign-in was declined');
  return backups.listBackups(uid, signal);
}

/** Calling it again after a failure or a relaunch resumes the same upload. */
export async function backUpToCloud(
  context: BackupContext,
  controls: JobControls,
): Promise<BackupMeta> {
  const { uid, store, backups } = context;
  await assertOnline(context);
  assertHasContent(store.getState());
  const existingBackups = await listCloudBackups(context, controls);
  const warning = findShrinkWarning(store.getState().journal.records.length, existingBackups);
  if (warning && !(await controls.confirmShrink(warning))) {
    throw new CancelledError('smaller backup was declined');
  }

  const { backupId, manifest, changeCount } = await stageUpload(context, controls);
  const meta = await backups.uploadBackup({
    uid,
    backupId,
    manifest,
    readChunk: createStagingArea(context, 'upload').readChunk,
    signal: controls.signal,
    onProgress: (fraction) => controls.reportProgress('uploading', fraction),
  });
  await discardStagedUpload(context);
  await store.markBackedUp(changeCount);
  return meta;
}

export async function restoreFromCloud(
  context: BackupContext,
  controls: JobControls,
  meta: BackupMeta,
): Promise<void> {
  await assertOnline(context);
  await restoreBackup(context, controls, {
    meta,
    copyChunks: ({ writeChunk }) =>
      context.backups.downloadBackup({
        uid: context.uid,
        backupId: meta.id,
        chunkCount: meta.chunkCount,
        writeChunk,
        signal: controls.signal,
        onProgress: (fraction) => controls.reportProgress('downloading', fraction),
      }),
  });
}
