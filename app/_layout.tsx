export { CrashScreen as ErrorBoundary } from '../src/bootstrap/CrashScreen';
export { RootLayout as default } from '../src/bootstrap/RootLayout';

// A screen opened by a link gets the tabs underneath it, so the system's back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
