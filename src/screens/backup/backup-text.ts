import { KEPT_BACKUP_COUNT } from '../../api/backup-service';
import type { RestorePreview, ShrinkWarning } from '../../backup/backup-warnings';
import { formatCount, formatNumber, formatTimestamp } from '../../core/format';

/** "240 KB" or "18.5 MB" */
export function formatSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

export function describeShrinkWarning(warning: ShrinkWarning): string {
  const { localRecordCount, largerBackup, willBePruned } = warning;
  return [
    `This phone has ${formatCount(localRecordCount, 'record')}.`,
    `The backup from ${formatTimestamp(largerBackup.createdAt)} has ${formatNumber(largerBackup.recordCount)}.`,
    willBePruned
      ? `Only the ${KEPT_BACKUP_COUNT} newest are kept, so backing up now deletes it.`
      : 'If this is a new phone, restore it first.',
  ].join(' ');
}

export function describeRestorePreview(preview: RestorePreview, hasDraft: boolean): string {
  const { createdAt, recordCount, missingCount, newerCount } = preview;
  const formatSubject = (count: number) =>
    formatCount(count, 'record on this phone is', 'records on this phone are');
  const losses = [
    missingCount > 0 && `${formatSubject(missingCount)} not in the backup and will be deleted.`,
    newerCount > 0 && `${formatSubject(newerCount)} newer and will lose the latest changes.`,
    hasDraft && 'Your unsaved record will be discarded.',
  ].filter(Boolean);
  return [
    `The journal on this phone will be replaced by the ${formatCount(recordCount, 'record')} from ${formatTimestamp(createdAt)}.`,
    losses.length > 0 ? losses.join(' ') : 'No record on this phone will be lost.',
  ].join('\n\n');
}
