import type { Href } from 'expo-router';

export function getSignInHref(returnPath: string): Href {
  return { pathname: '/sign-in', params: { next: returnPath } };
}

/** A link can set `next` to anything, so only an in-app path is accepted. */
export function parseReturnPath(next: unknown): Href {
  const isInAppPath = typeof next === 'string' && /^\/(?!sign-in)[a-z]/.test(next);
  return (isInAppPath ? next : '/') as Href;
}
