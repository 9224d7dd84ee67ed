import { useEffect, useMemo, type ReactNode } from 'react';

import { useSession } from '../auth/session';
import { useServices, type Services } from '../bootstrap/services';
import { createDraftStore } from '../db/draft-store';
import { createJournalStore } from '../db/journal-store';
import { generateId } from '../device/crypto';
import { renderSketchPng } from '../drawing/render-png';
import { AccountStoresContext, type AccountStores } from './use-journal';

function createAccountStores(
  { storage, drawingStore, crashReporter }: Services,
  uid: string,
): AccountStores {
  const shared = { uid, storage, reportError: crashReporter.reportError };
  return {
    uid,
    journalStore: createJournalStore({
      ...shared,
      drawingStore,
      generateId,
      renderPng: renderSketchPng,
    }),
    draftStore: createDraftStore(shared),
  };
}

export function JournalProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const uid = useSession().user?.uid;
  const stores = useMemo(
    () => (uid === undefined ? undefined : createAccountStores(services, uid)),
    [services, uid],
  );

  useEffect(() => {
    void stores?.journalStore.load();
  }, [stores]);

  return <AccountStoresContext value={stores}>{children}</AccountStoresContext>;
}
