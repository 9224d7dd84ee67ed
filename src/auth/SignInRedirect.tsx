import { Link, Redirect, useRoute, type Href } from 'expo-router';

import { getSignInHref } from './sign-in-route';

const GROUP_PREFIX = /^\(\w+\)\//;

/** Replaces the enclosing route with sign-in, which then returns to it. */
export function SignInRedirect() {
  // A navigator's `screenLayout` is outside the context that `useRoutePath` reads.
  const { name, params } = useRoute();
  const href = { pathname: `/${name.replace(GROUP_PREFIX, '')}`, params } as Href;
  return <Redirect href={getSignInHref(Link.resolveHref(href))} />;
}
