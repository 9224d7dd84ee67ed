import { once } from 'node:events';

import { ensureAccount } from '../test/emulator/client';
import { startEmulators } from '../test/emulator/launcher';
import { assertPortFree } from '../test/emulator/prerequisites';
import { DEMO_LOGIN } from './demo-login';
import { emulatorSuite } from './emulator-suite';
import { spawnExpo } from './expo-cli';

const EXPO_PORT = 8081;

async function runExpo(shutdownSignal: AbortSignal): Promise<void> {
  console.log(`\nBrowser:    http://localhost:${EXPO_PORT}`);
  console.log(`Expo Go:    exp://${emulatorSuite.host}:${EXPO_PORT} (see docs/development.md)`);
  console.log(`Demo login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}\n`);
  const expo = spawnExpo(['start', '--web', '--port', String(EXPO_PORT)]);
  shutdownSignal.addEventListener('abort', () => expo.kill());
  await once(expo, 'exit');
  process.exitCode = expo.exitCode ?? 0;
}

async function runDevServer(): Promise<void> {
  const shutdown = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutdown.abort());

  await assertPortFree(EXPO_PORT);
  console.log('Starting the Firebase emulators...');
  const stopEmulators = await startEmulators(emulatorSuite, { persistData: true });
  try {
    await ensureAccount(DEMO_LOGIN, emulatorSuite);
    if (!shutdown.signal.aborted) await runExpo(shutdown.signal);
  } finally {
    console.log('Saving accounts and stopping the emulators...');
    await stopEmulators();
  }
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
