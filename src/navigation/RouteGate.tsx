import { Fragment, type ReactNode } from 'react';

import { useSession } from '../auth/session';
import { SignInRedirect } from '../auth/SignInRedirect';
import { useJournalState } from '../journal/use-journal';
import { JournalUnavailableScreen } from '../screens/fallback/JournalUnavailableScreen';
import { LoadingScreen } from '../screens/fallback/LoadingScreen';

interface RouteGateProps {
  requiresSignIn: boolean;
  /** False for a screen that stays usable when the journal cannot be read. */
  requiresJournal: boolean;
  children: ReactNode;
}

export function RouteGate({ requiresSignIn, requiresJournal, children }: RouteGateProps) {
  const { user } = useSession();
  const { status } = useJournalState();

  if (requiresSignIn && !user) return <SignInRedirect />;
  if (status === 'loading') return <LoadingScreen />;
  if (requiresJournal && status !== 'ready') return <JournalUnavailableScreen />;
  // The key discards all screen state when the account changes.
  return <Fragment key={user?.uid}>{children}</Fragment>;
}
