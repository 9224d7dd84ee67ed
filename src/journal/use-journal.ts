import { createContext, useContext, useSyncExternalStore } from 'react';

import { EMPTY_JOURNAL, type Journal } from '../core/journal';
import { createObservableState } from '../core/observable-state';
import type { DraftStore } from '../db/draft-store';
import type { JournalState, JournalStore } from '../db/journal-store-types';
import { NO_PENDING_CHANGES } from '../db/pending-changes';

export interface AccountStores {
  uid: string;
  journalStore: JournalStore;
  draftStore: DraftStore;
}

export const AccountStoresContext = createContext<AccountStores | undefined>(undefined);

const VISITOR_STORE = createObservableState<JournalState>({
  status: 'ready',
  journal: EMPTY_JOURNAL,
  revision: 0,
  pendingChanges: NO_PENDING_CHANGES,
});

/** Undefined for a visitor. */
export function useAccountStores(): AccountStores | undefined {
  return useContext(AccountStoresContext);
}

/** Throws for a visitor: use it, and the two hooks below, only behind the sign-in gate. */
export function useRequiredAccountStores(): AccountStores {
  const stores = useAccountStores();
  if (!stores) throw new Error('AccountStoresContext is undefined: no user is signed in');
  return stores;
}

export function useJournalStore(): JournalStore {
  return useRequiredAccountStores().journalStore;
}

export function useDraftStore(): DraftStore {
  return useRequiredAccountStores().draftStore;
}

/** A visitor gets an empty, ready journal. */
export function useJournalState(): JournalState {
  const { subscribe, getState } = useAccountStores()?.journalStore ?? VISITOR_STORE;
  return useSyncExternalStore(subscribe, getState);
}

export function useJournal(): Journal {
  return useJournalState().journal;
}
