import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { createUserCache } from '../auth/cached-user';
import { createSessionStore, type SessionStore } from '../auth/session-store';
import { finishAccountDeletion } from '../backup/account-deletion';
import { createStoredPreferences, DEFAULT_PREFERENCES, type Preferences } from '../db/preferences';
import { FONTS } from '../theme/fonts';
import { useServices, type Services } from './services';

interface StartupState {
  sessionStore: SessionStore;
  preferences: Preferences;
}

/** Never rejects: an unreadable user or preference costs a sign-in or a setting, not a record. */
async function loadStartupState(services: Services): Promise<StartupState> {
  function reportFailure(error: unknown): undefined {
    services.crashReporter.reportError(error);
  }

  await finishAccountDeletion(services);
  const [user, preferences = DEFAULT_PREFERENCES] = await Promise.all([
    createUserCache(services.storage).read().catch(reportFailure),
    createStoredPreferences(services.storage).read().catch(reportFailure),
  ]);
  return { sessionStore: createSessionStore(services, user), preferences };
}

/** Undefined until the fonts and the stored state have loaded. */
export function useStartup(): StartupState | undefined {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [state, setState] = useState<StartupState>();

  useEffect(() => {
    void loadStartupState(services).then(setState);
  }, [services]);

  return areFontsLoaded || fontError ? state : undefined;
}
