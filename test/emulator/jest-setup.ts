import { setUpEmulators } from './test-run';

export default async function setUpJest() {
  globalThis.stopEmulators = await setUpEmulators();
}
