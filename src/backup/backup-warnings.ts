import { KEPT_BACKUP_COUNT, type BackupMeta } from '../api/backup-service';
import type { Timestamp } from '../core/dates';
import type { Journal } from '../core/journal';

export interface ShrinkWarning {
  localRecordCount: number;
  largerBackup: BackupMeta;
  /** Whether this upload makes the server prune `largerBackup`. */
  willBePruned: boolean;
}

/** Without this warning, five uploads from a new phone would prune every real backup. */
export function findShrinkWarning(
  localRecordCount: number,
  backupsNewestFirst: readonly BackupMeta[],
): ShrinkWarning | undefined {
  const isLarger = (backup: BackupMeta) => backup.recordCount > localRecordCount;
  const prunedBackup = backupsNewestFirst.slice(KEPT_BACKUP_COUNT - 1).find(isLarger);
  const largerBackup = prunedBackup ?? backupsNewestFirst.slice(0, 1).find(isLarger);
  if (!largerBackup) return undefined;
  return { localRecordCount, largerBackup, willBePruned: largerBackup === prunedBackup };
}

export interface RestorePreview {
  createdAt: Timestamp;
  recordCount: number;
  /** Local records that the backup lacks. */
  missingCount: number;
  /** Local records that were edited after the backup's version. */
  newerCount: number;
}

export function previewRestore(
  local: Journal,
  backup: Journal,
  createdAt: Timestamp,
): RestorePreview {
  const updatedAtById = new Map(backup.records.map((record) => [record.id, record.updatedAt]));
  const preview = { createdAt, recordCount: backup.records.length, missingCount: 0, newerCount: 0 };
  for (const record of local.records) {
    const backupUpdatedAt = updatedAtById.get(record.id);
    if (backupUpdatedAt === undefined) preview.missingCount += 1;
    else if (record.updatedAt > backupUpdatedAt) preview.newerCount += 1;
  }
  return preview;
}
