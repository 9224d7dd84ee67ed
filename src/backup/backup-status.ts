import { addDays, toLocalDate, type LocalDate, type Timestamp } from '../core/dates';
import type { PendingChanges } from '../db/journal-store-types';
import type { KeyValueStorage } from '../db/key-value-storage';
import { createStoredValue, getAccountKey } from '../db/stored-value';

const REMINDER_CHANGE_COUNT = 10;
const REMINDER_AGE_DAYS = 14;

export interface BackupStatus {
  lastBackupAt?: Timestamp;
  /** Cleared by the next backup or restore. */
  dismissedReminder?: { date: LocalDate; changeCount: number };
  /** The backup whose restore offer was dismissed. */
  dismissedBackupId?: string;
}

export function createBackupStatusValue(storage: KeyValueStorage, uid: string) {
  return createStoredValue<BackupStatus>(storage, getAccountKey(uid, 'backup-status'));
}

/** After a dismissal, both thresholds count from that dismissal. */
export function isReminderDue(
  { count, oldestAt }: PendingChanges,
  { dismissedReminder }: BackupStatus,
  today: LocalDate,
): boolean {
  if (count === 0 || oldestAt === undefined) return false;
  const baseline = dismissedReminder ?? { date: toLocalDate(oldestAt), changeCount: 0 };
  return (
    count - baseline.changeCount >= REMINDER_CHANGE_COUNT ||
    addDays(baseline.date, REMINDER_AGE_DAYS) <= today
  );
}
