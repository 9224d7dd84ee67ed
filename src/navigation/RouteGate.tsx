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
  /** True for a screen that can be shown as soon as the deck's records have loaded. */
  allowsPartialJournal?: boolean;
  children: ReactNode;
}

export function RouteGate({
  requiresSignIn,
  requiresJournal,
  allowsPartialJournal = false,
  children,
}: RouteGateProps) {
  const { user } = useSession();
  const { status, journal } = useJournalState();
  const canShowEarly = allowsPartialJournal && journal.records.length > 0;
  const isUnreadable = status === 'damaged' || status === 'newerFormat';

  if (requiresSignIn && !user) return <SignInRedirect />;
  if (status === 'loading' && !canShowEarly) return <LoadingScreen />;
  if (requiresJournal && isUnreadable) return <JournalUnavailableScreen />;
  // The key discards all screen state when the account changes.
  return <Fragment key={user?.uid}>{children}</Fragment>;
}
