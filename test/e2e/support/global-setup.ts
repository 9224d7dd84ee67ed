import { DEV_SERVER_URL, setUpEmulators } from '../../emulator/test-run';
import { startStaticServer } from './static-server';

export default async function setUpServers() {
  if (!DEV_SERVER_URL) await startStaticServer();
  return setUpEmulators();
}
