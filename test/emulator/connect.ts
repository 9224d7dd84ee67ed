import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import type { FirebaseClient } from '../../src/api/firebase-client';
import { getAuthUrl, type EmulatorSuite } from './suites';

export function getFirebaseOptions({ projectId }: EmulatorSuite): FirebaseOptions {
  return { projectId, apiKey: 'emulator' };
}

export function connectToEmulators({ auth, firestore }: FirebaseClient, suite: EmulatorSuite) {
  connectAuthEmulator(auth, getAuthUrl(suite), { disableWarnings: true });
  connectFirestoreEmulator(firestore, suite.host, suite.ports.firestore);
}
