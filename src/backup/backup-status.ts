import { addDays, toLocalDate, type LocalDate, type Timestamp } from '../core/dates';
import { createObservableState } from '../core/observable-state';
import type { PendingChanges } from '../db/journal-store-types';
import { createStoredValue, getAccountKey } from '../db/stored-value';
import type { BackupContext } from './backup-context';

const REMINDER_CHANGE_COUNT = 10;
const REMINDER_AGE_DAYS = 14;

export interface BackupStatus {
  lastBackupAt?: Timestamp;
  /** Cleared by the next backup or restore. */
  dismissedReminder?: { date: LocalDate; changeCount: number };
  /** The backup whose restore offer was dismissed. */
  dismissedBackupId?: string;
}

/** The status is only advisory, so storage failures go to `reportError` instead of rejecting. */
export function createBackupStatusStore(
  { uid, storage }: BackupContext,
  reportError: (error: unknown) => void,
) {
  const stored = createStoredValue<BackupStatus>(storage, getAccountKey(uid, 'backup-status'));
  const { getState, setState, subscribe } = createObservableState<BackupStatus | undefined>(
    undefined,
  );

  async function load() {
    const status = await stored.read().catch(reportError);
    setState(getState() ?? status ?? {});
  }

  async function update(changes: BackupStatus) {
    if (!getState()) await load();
    const status = { ...getState(), ...changes };
    setState(status);
    await stored.write(status).catch(reportError);
  }

  /** Call after a backup or restore, with the cloud backup's time if one was involved. */
  function markUpToDate(createdAt?: Timestamp) {
    const previous = getState()?.lastBackupAt;
    const lastBackupAt = createdAt && createdAt > (previous ?? '') ? createdAt : previous;
    return update({ lastBackupAt, dismissedReminder: undefined });
  }

  return { getState, subscribe, load, update, markUpToDate };
}

export type BackupStatusStore = ReturnType<typeof createBackupStatusStore>;

/** After a dismissal, both thresholds count from that dismissal. */
export function isReminderDue(
  { count, oldestAt }: PendingChanges,
  { dismissedReminder }: BackupStatus,
  today: LocalDate,
): boolean {
  if (count === 0 || oldestAt === undefined) return false;
  const oldestDate = toLocalDate(oldestAt);
  // An earlier dismissal concerned changes that have since been deleted.
  const isDismissed = dismissedReminder !== undefined && dismissedReminder.date >= oldestDate;
  const baseline = isDismissed ? dismissedReminder : { date: oldestDate, changeCount: 0 };
  return (
    count - baseline.changeCount >= REMINDER_CHANGE_COUNT ||
    addDays(baseline.date, REMINDER_AGE_DAYS) <= today
  );
}
