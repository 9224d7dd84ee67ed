import type { BackupMeta } from '../../api/backup-service';
import { BACKUP_FILE_MIME_TYPE, restoreFromFile, writeBackupFile } from '../../backup/backup-file';
import { backUpToCloud, restoreFromCloud } from '../../backup/cloud-backup';
import { useServices } from '../../bootstrap/services';
import { useErrorHandler } from '../../bootstrap/use-error-handler';
import type { Timestamp } from '../../core/dates';
import { formatCount } from '../../core/format';
import { useToast } from '../../ui/ToastProvider';
import type { AccountBackup } from './use-account-backup';
import { useJobStarter } from './use-job-starter';

/** The actions throw for a visitor, so wrap them in `useGatedAction` outside the sign-in gate. */
export function useBackupActions(onRestored?: () => void) {
  const { sharing, crashReporter } = useServices();
  const startJob = useJobStarter();
  const showToast = useToast();
  const handleError = useErrorHandler();

  async function finishRestore(backup: AccountBackup, cloudBackupAt?: Timestamp) {
    // The restore is committed, so a draft that cannot be removed must not report it as failed.
    await backup.draftStore.remove().catch(crashReporter.reportError);
    await backup.statusStore.markUpToDate(cloudBackupAt);
    const { records } = backup.context.store.getState().journal;
    showToast({ status: 'success', message: `Restored ${formatCount(records.length, 'record')}` });
    onRestored?.();
  }

  return {
    startCloudBackup: () =>
      startJob('cloudBackup', async ({ context, statusStore }, controls) => {
        const { createdAt, recordCount } = await backUpToCloud(context, controls);
        await statusStore.markUpToDate(createdAt);
        showToast({
          status: 'success',
          message: `Backed up ${formatCount(recordCount, 'record')}`,
        });
      }),

    startCloudRestore: (meta: BackupMeta) =>
      startJob('cloudRestore', async (backup, controls) => {
        await restoreFromCloud(backup.context, controls, meta);
        await finishRestore(backup, meta.createdAt);
      }),

    startFileBackup: () =>
      startJob('fileBackup', async ({ context }, controls) => {
        const path = await writeBackupFile(context, controls);
        // Not awaited: the job would otherwise stay running for as long as the share sheet is open.
        sharing
          .shareFile(path, BACKUP_FILE_MIME_TYPE)
          .catch((error: unknown) => handleError(error, 'Could not share the backup file'));
      }),

    async startFileRestore() {
      const file = await sharing
        .pickFile()
        .catch((error: unknown) => handleError(error, 'Could not open the file'));
      if (!file) return;
      startJob('fileRestore', async (backup, controls) => {
        await restoreFromFile(backup.context, controls, file);
        await finishRestore(backup);
      });
    },
  };
}
