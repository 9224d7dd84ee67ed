import type { JobControls } from '../../backup/backup-context';
import type { RestorePreview, ShrinkWarning } from '../../backup/backup-warnings';
import type { JobKind } from '../../backup/job-runner';
import { useErrorDescriber } from '../../bootstrap/use-error-handler';
import { useDialog } from '../../ui/DialogProvider';
import { useToast } from '../../ui/ToastProvider';
import { describeRestorePreview, describeShrinkWarning } from './backup-text';
import { requireAccountBackup, useAccountBackup, type AccountBackup } from './use-account-backup';
import { usePasswordPrompt } from './use-password-prompt';

const RESTORE_FAILURE_MESSAGE = 'Could not restore. Check that the phone has free space.';

const FAILURE_MESSAGES: Record<JobKind, string> = {
  cloudBackup: 'Could not finish the backup',
  cloudRestore: RESTORE_FAILURE_MESSAGE,
  fileBackup: 'Could not save the backup file',
  fileRestore: RESTORE_FAILURE_MESSAGE,
};

type JobTask = (backup: AccountBackup, controls: JobControls) => Promise<void>;

/** Returns `startJob`, which runs a task for the signed-in user with its prompts as dialogs. */
export function useJobStarter(): (kind: JobKind, task: JobTask) => void {
  const accountBackup = useAccountBackup();
  const dialog = useDialog();
  const showToast = useToast();
  const describeError = useErrorDescriber();
  const requestPassword = usePasswordPrompt();

  const confirmShrink = (warning: ShrinkWarning) =>
    dialog.confirm({
      title: 'Back up fewer records?',
      message: describeShrinkWarning(warning),
      confirmLabel: 'Back up',
      isDestructive: warning.willBePruned,
    });

  return function startJob(kind, task) {
    const backup = requireAccountBackup(accountBackup);
    if (backup.jobRunner.isRunning()) {
      return showToast({ status: 'warning', message: 'Another backup or restore is running' });
    }

    const confirmRestore = async (preview: RestorePreview) =>
      dialog.confirm({
        title: 'Restore this backup?',
        message: describeRestorePreview(
          preview,
          Boolean(await backup.draftStore.read().catch(() => undefined)),
        ),
        confirmLabel: 'Restore',
        isDestructive: preview.missingCount + preview.newerCount > 0,
      });

    backup.jobRunner.start({
      kind,
      run: (controls) =>
        task(backup, { ...controls, requestPassword, confirmShrink, confirmRestore }),
      describeError: (error) => describeError(error, FAILURE_MESSAGES[kind]),
    });
  };
}
