import { isReminderDue } from '../../backup/backup-status';
import { formatCount } from '../../core/format';
import { useToday } from '../../device/use-today';
import { useJournalState } from '../../journal/use-journal';
import { JobPanel } from './JobPanel';
import { NoticeCard } from './NoticeCard';
import { RestoreOffer } from './RestoreOffer';
import { useAccountBackup, useBackupStatus, useJobState } from './use-account-backup';
import { useBackupActions } from './use-backup-actions';

/** For Home: the current job, a restore offer, a backup reminder, or nothing. */
export function BackupNotice() {
  const backup = useAccountBackup();
  const backupStatus = useBackupStatus();
  const job = useJobState();
  const { status, journal, pendingChanges } = useJournalState();
  const { startCloudBackup } = useBackupActions();
  const today = useToday();

  if (!backup || !backupStatus || status !== 'ready') return null;
  if (job) return <JobPanel job={job} />;
  if (journal.records.length === 0) return <RestoreOffer backup={backup} />;
  if (!isReminderDue(pendingChanges, backupStatus, today)) return null;

  const dismissedReminder = { date: today, changeCount: pendingChanges.count };
  return (
    <NoticeCard
      icon="cloud-upload"
      color="warning"
      title="Time for a backup"
      message={`${formatCount(pendingChanges.count, 'change is', 'changes are')} only on this phone`}
      actionLabel="Back up"
      onAction={startCloudBackup}
      onDismiss={() => backup.statusStore.update({ dismissedReminder })}
    />
  );
}
