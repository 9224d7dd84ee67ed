import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSession } from '../auth/session';
import { useLaunchDraftPrompt } from '../screens/record-form/use-draft-prompt';
import { useTheme } from '../theme/theme';
import { useDialog } from '../ui/DialogProvider';
import { RouteGate } from './RouteGate';

/** A route's group directory decides what it requires. */
function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}) {
  const requiresJournal = route.name.startsWith('(journal)/');
  if (!requiresJournal && !route.name.startsWith('(account)/')) return children;
  return (
    <RouteGate requiresSignIn requiresJournal={requiresJournal}>
      {children}
    </RouteGate>
  );
}

export function RootStack() {
  const { colors } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const uid = useSession().user?.uid;
  const { dismiss } = useDialog();

  // A question asked of one account must not be answered by the next.
  useEffect(() => dismiss, [dismiss, uid]);
  useLaunchDraftPrompt();

  return (
    <Stack
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        animation,
        contentStyle: { backgroundColor: colors.page },
      }}
    />
  );
}
