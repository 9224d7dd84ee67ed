import { Redirect, useRoutePath } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from './session';
import { getSignInHref } from './sign-in-route';

/** Redirects a visitor to sign-in, which then returns to the enclosing route. */
export function SignInGate({ children }: { children: ReactNode }) {
  return useSession().user ? children : <SignInRedirect />;
}

function SignInRedirect() {
  return <Redirect href={getSignInHref(useRoutePath() ?? '/')} />;
}
