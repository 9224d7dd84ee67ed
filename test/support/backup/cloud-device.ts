import { setLogLevel } from 'firebase/firestore/lite';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFirebaseAccounts } from '../../../src/api/firebase-accounts';
import { createFirestoreBackups } from '../../../src/api/firestore-backups';
import { DEFAULT_TIMEOUTS } from '../../../src/api/firestore-request';
import { createEmulatorClient, type RegisteredAccount } from '../../emulator/client';
import { getAdminEnvironment } from '../../emulator/environment';
import { ACTIVE_SUITE } from '../../emulator/test-run';
import { launchDevice } from './device';

/** An empty device that is signed in to `account` on the emulators. */
export async function launchCloudDevice(
  account: RegisteredAccount,
  { suite = ACTIVE_SUITE, timeouts = DEFAULT_TIMEOUTS } = {},
) {
  setLogLevel('silent');
  const { auth, firestore } = createEmulatorClient(suite);
  const accounts = createFirebaseAccounts(auth);
  await accounts.signIn(account);
  const backups = createFirestoreBackups(firestore, timeouts);
  return launchDevice({ uid: account.uid, accounts, backups, firestore });
}

/** The backups collection of `uid` in the emulator, with the rules bypassed. */
export function getAdminBackups(uid: string) {
  Object.assign(process.env, getAdminEnvironment(ACTIVE_SUITE));
  const app = getApps()[0] ?? initializeApp({ projectId: ACTIVE_SUITE.projectId });
  return getFirestore(app).collection(`users/${uid}/backups`);
}

/** Includes uploads that have chunks but no meta document. */
export async function listStoredBackupIds(uid: string) {
  return (await getAdminBackups(uid).listDocuments()).map((ref) => ref.id).sort();
}
