import { createContext, useContext, useSyncExternalStore } from 'react';

import type { BackupContext } from '../../backup/backup-context';
import type { BackupStatus, BackupStatusStore } from '../../backup/backup-status';
import type { JobRunner, JobState } from '../../backup/job-runner';
import { createObservableState } from '../../core/observable-state';
import type { DraftStore } from '../../db/draft-store';

export interface AccountBackup {
  context: BackupContext;
  draftStore: DraftStore;
  jobRunner: JobRunner;
  statusStore: BackupStatusStore;
}

export const AccountBackupContext = createContext<AccountBackup | undefined>(undefined);

const VISITOR_STORE = createObservableState(undefined);

/** Undefined for a visitor. */
export function useAccountBackup(): AccountBackup | undefined {
  return useContext(AccountBackupContext);
}

export function requireAccountBackup(backup: AccountBackup | undefined): AccountBackup {
  if (!backup) throw new Error('AccountBackupContext is undefined: no user is signed in');
  return backup;
}

export function useJobState(): JobState | undefined {
  const { subscribe, getState } = useAccountBackup()?.jobRunner ?? VISITOR_STORE;
  return useSyncExternalStore(subscribe, getState);
}

/** Undefined for a visitor and while loading. */
export function useBackupStatus(): BackupStatus | undefined {
  const { subscribe, getState } = useAccountBackup()?.statusStore ?? VISITOR_STORE;
  return useSyncExternalStore(subscribe, getState);
}
