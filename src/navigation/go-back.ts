import { router } from 'expo-router';

/** A screen opened by a link may have no history; it returns to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
