import { Redirect, useRoutePath } from 'expo-router';

import { getSignInHref } from './sign-in-route';

/** Replaces the enclosing route with sign-in, which then returns to it. */
export function SignInRedirect() {
  return <Redirect href={getSignInHref(useRoutePath() ?? '/')} />;
}
