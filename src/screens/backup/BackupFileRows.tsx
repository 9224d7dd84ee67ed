import { useGatedAction } from '../../auth/use-gated-action';
import { SettingsRow } from '../../ui/SettingsRow';
import { JobPanel } from './JobPanel';
import { useJobState } from './use-account-backup';
import { useBackupActions } from './use-backup-actions';

export function RestoreFileRow({ onPress }: { onPress(): void }) {
  return (
    <SettingsRow
      icon="folder-open"
      label="Restore from file"
      subtitle="Open a saved backup file"
      onPress={onPress}
    />
  );
}

/** A job's panel replaces its row: below the row, it could be hidden by the tab bar. */
export function BackupFileRows() {
  const job = useJobState();
  const actions = useBackupActions();
  const startBackup = useGatedAction('fileBackup', actions.startFileBackup);
  const startRestore = useGatedAction('fileRestore', actions.startFileRestore);

  return (
    <>
      {job?.kind === 'fileBackup' ? (
        <JobPanel job={job} />
      ) : (
        <SettingsRow
          icon="archive"
          label="Save backup file"
          subtitle="Everything, with no connection needed"
          onPress={startBackup}
        />
      )}
      {job?.kind === 'fileRestore' ? (
        <JobPanel job={job} />
      ) : (
        <RestoreFileRow onPress={startRestore} />
      )}
    </>
  );
}
