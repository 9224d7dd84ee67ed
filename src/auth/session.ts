import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '../bootstrap/required-context';
import type { SessionStore } from './session-store';

const [SessionContext, useSessionStore] = createRequiredContext<SessionStore>('SessionContext');
export { SessionContext };

/** `user` is undefined for a visitor. */
export function useSession() {
  const { subscribe, getUser, ...actions } = useSessionStore();
  return { user: useSyncExternalStore(subscribe, getUser), ...actions };
}
