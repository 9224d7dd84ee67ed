import { useEffect, useMemo, type ReactNode } from 'react';

import { createBackupStatusStore } from '../../backup/backup-status';
import { createJobRunner } from '../../backup/job-runner';
import { useServices, type Services } from '../../bootstrap/services';
import { computeSha256 } from '../../device/crypto';
import { useAccountStores, type AccountStores } from '../../journal/use-journal';
import { AccountBackupContext, type AccountBackup } from './use-account-backup';

function createAccountBackup(services: Services, stores: AccountStores): AccountBackup {
  const context = { ...services, uid: stores.uid, store: stores.journalStore, computeSha256 };
  return {
    context,
    draftStore: stores.draftStore,
    jobRunner: createJobRunner(),
    statusStore: createBackupStatusStore(context, services.crashReporter.reportError),
  };
}

/** Keeps a job running when its screen closes, and cancels it when the uid changes. */
export function BackupProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const stores = useAccountStores();
  const backup = useMemo(() => stores && createAccountBackup(services, stores), [services, stores]);

  useEffect(() => {
    void backup?.statusStore.load();
    return () => void backup?.jobRunner.cancel();
  }, [backup]);

  return <AccountBackupContext value={backup}>{children}</AccountBackupContext>;
}
