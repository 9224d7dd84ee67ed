import { deleteApp, initializeApp } from 'firebase/app';
import {
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  getAuth,
  type AuthError,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import type { Account, Credentials } from '../../src/api/account-service';
import { connectToEmulators, getFirebaseOptions } from './connect';
import { ACTIVE_SUITE } from './test-run';

export type RegisteredAccount = Account & Credentials;

/** Creates a signed-out Firebase client for Node. Each client has its own session. */
export function createEmulatorClient(suite = ACTIVE_SUITE) {
  const app = initializeApp(getFirebaseOptions(suite), randomUUID());
  const client = { app, auth: getAuth(app), firestore: getFirestore(app) };
  connectToEmulators(client, suite);
  return client;
}

export function generateCredentials(): Credentials {
  return { email: `player-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
}

export async function registerAccount(
  { email, password } = generateCredentials(),
  suite = ACTIVE_SUITE,
): Promise<RegisteredAccount> {
  const { app, auth } = createEmulatorClient(suite);
  try {
    const { user } = await createUserWithEmailAndPassword(auth, email, password);
    return { uid: user.uid, email, password };
  } finally {
    await deleteApp(app);
  }
}

export async function ensureAccount(credentials: Credentials, suite = ACTIVE_SUITE): Promise<void> {
  try {
    await registerAccount(credentials, suite);
  } catch (error) {
    if ((error as AuthError).code !== AuthErrorCodes.EMAIL_EXISTS) throw error;
  }
}
