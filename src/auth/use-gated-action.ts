import { router, useIsFocused, useRoutePath } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from './session';
import { getSignInHref } from './sign-in-route';

// Module state, because signing in remounts every screen.
let blockedActionKey: string | undefined;

/**
 * Returns a handler that runs `action` for a signed-in user. A visitor goes to sign-in instead, and
 * `action` runs when they return signed in. `name` must be unique within the screen.
 */
export function useGatedAction(name: string, action: () => unknown): () => void {
  const { user } = useSession();
  const isFocused = useIsFocused();
  const routePath = useRoutePath() ?? '/';
  const actionKey = `${routePath}#${name}`;

  const resumeBlockedAction = useEffectEvent(() => {
    if (blockedActionKey !== actionKey) return;
    blockedActionKey = undefined;
    if (user) action();
  });

  useEffect(() => {
    if (isFocused) resumeBlockedAction();
  }, [isFocused]);

  return () => (user ? action() : blockAction(actionKey, routePath));
}

function blockAction(actionKey: string, returnPath: string): void {
  blockedActionKey = actionKey;
  router.navigate(getSignInHref(returnPath));
}
