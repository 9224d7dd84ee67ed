import type { Persistence } from 'firebase/auth';

import { createFirebaseAccounts } from '../src/api/firebase-accounts';
import { initializeFirebase } from '../src/api/firebase-client';
import { createFirestoreBackups } from '../src/api/firestore-backups';
import type { Services } from '../src/bootstrap/services';
import { connectToEmulators, getFirebaseOptions } from '../test/emulator/connect';
import { consoleCrashReporter } from './console-crash-reporter';
import { addDemoSeeding } from './demo-seeding';
import { emulatorSuite } from './emulator-suite';

export function createDevServices(
  deviceServices: Omit<Services, 'accounts' | 'backups' | 'crashReporter'>,
  authPersistence?: Persistence,
): Services {
  const client = initializeFirebase(getFirebaseOptions(emulatorSuite), authPersistence);
  connectToEmulators(client, emulatorSuite);
  return {
    ...deviceServices,
    accounts: addDemoSeeding(createFirebaseAccounts(client.auth), deviceServices),
    backups: createFirestoreBackups(client.firestore),
    crashReporter: consoleCrashReporter,
  };
}
