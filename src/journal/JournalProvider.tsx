import { useEffect, useMemo, type ReactNode } from 'react';

import { useSession } from '../auth/session';
import { useServices, type Services } from '../bootstrap/services';
import { createDraftStore } from '../db/draft-store';
import { createJournalStore } from '../db/journal-store';
import { generateId } from '../device/crypto';
import { renderSketchPng } from '../drawing/render-png';
import { AccountStoresContext, type AccountStores } from './use-journal';

/** One set of stores per uid: after signing back in, a second queue would race the first. */
function createStoreRegistry({ storage, drawingStore, crashReporter }: Services) {
  const storesByUid = new Map<string, AccountStores>();

  function createStores(uid: string): AccountStores {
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

  return function getStores(uid: string): AccountStores {
    const stores = storesByUid.get(uid) ?? createStores(uid);
    storesByUid.set(uid, stores);
    return stores;
  };
}

export function JournalProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const uid = useSession().user?.uid;
  const getStores = useMemo(() => createStoreRegistry(services), [services]);
  const stores = uid === undefined ? undefined : getStores(uid);

  useEffect(() => {
    if (stores?.journalStore.getState().status === 'loading') void stores.journalStore.load();
  }, [stores]);

  return <AccountStoresContext value={stores}>{children}</AccountStoresContext>;
}
