import { getAdminEnvironment } from './environment';
import { startEmulators } from './launcher';
import { DEV_SUITE, TEST_SUITE } from './suites';

/** When set, tests use that running `npm run dev` and its emulators, and start nothing. */
export const DEV_SERVER_URL = process.env.DEV_SERVER_URL;

export const ACTIVE_SUITE = DEV_SERVER_URL ? DEV_SUITE : TEST_SUITE;

/** Makes `ACTIVE_SUITE` available to a test run, and resolves with the teardown if it needs one. */
export async function setUpEmulators() {
  Object.assign(process.env, getAdminEnvironment(ACTIVE_SUITE));
  return DEV_SERVER_URL ? undefined : startEmulators(ACTIVE_SUITE);
}
