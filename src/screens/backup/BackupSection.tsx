import { router } from 'expo-router';

import { KEPT_BACKUP_COUNT } from '../../api/backup-service';
import { useGatedAction } from '../../auth/use-gated-action';
import { formatCount, formatTimestamp } from '../../core/format';
import { useJournalState } from '../../journal/use-journal';
import { Badge } from '../../ui/Badge';
import { Section } from '../../ui/Section';
import { SettingsRow } from '../../ui/SettingsRow';
import { JobPanel } from './JobPanel';
import { useBackupStatus, useJobState } from './use-account-backup';
import { useBackupActions } from './use-backup-actions';

export function BackupSection() {
  const job = useJobState();
  const lastBackupAt = useBackupStatus()?.lastBackupAt;
  const changeCount = useJournalState().pendingChanges.count;
  const startBackup = useGatedAction('cloudBackup', useBackupActions().startCloudBackup);

  return (
    <Section
      title="Backup"
      accessory={
        changeCount > 0 && (
          <Badge color="warning" label={`${formatCount(changeCount, 'change')} not backed up`} />
        )
      }
    >
      <SettingsRow
        icon="cloud-upload"
        color="success"
        label="Back up now"
        subtitle={
          lastBackupAt
            ? `Last backup ${formatTimestamp(lastBackupAt)}`
            : 'Before you change phones or delete the app'
        }
        isBusy={job?.kind === 'cloudBackup' && job.status === 'running'}
        onPress={startBackup}
      />
      {job?.kind === 'cloudBackup' && <JobPanel job={job} />}
      <SettingsRow
        icon="cloud-download"
        label="Restore from backup"
        subtitle={`Your ${KEPT_BACKUP_COUNT} newest backups are kept`}
        onPress={() => router.navigate('/restore')}
      />
      {job?.kind === 'cloudRestore' && <JobPanel job={job} />}
    </Section>
  );
}
