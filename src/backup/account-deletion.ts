import { createUserCache } from '../auth/cached-user';
import type { Services } from '../bootstrap/services';
import { UserFacingError } from '../core/errors';
import { eraseAccountData } from '../db/erase-account-data';
import { createStoredValue, getDeviceKey } from '../db/stored-value';

type LocalServices = Pick<Services, 'storage' | 'drawingStore' | 'cacheFiles' | 'crashReporter'>;
type DeletionServices = LocalServices & Pick<Services, 'accounts' | 'backups'>;

/** Written only after the provider confirms the deletion, so a refusal never erases a journal. */
function createDeletedUidValue({ storage }: LocalServices) {
  return createStoredValue<string>(storage, getDeviceKey('deleted-uid'));
}

async function eraseLocalAccount(services: LocalServices, uid: string): Promise<void> {
  const { storage, drawingStore, cacheFiles } = services;
  const userCache = createUserCache(storage);
  if ((await userCache.read())?.uid === uid) await userCache.remove();
  await eraseAccountData({ uid, storage, drawingStore });
  await cacheFiles.removeDirectory(uid);
  await createDeletedUidValue(services).remove();
}

/**
 * Deletes the backups, the provider's user and the local data, in that order. Requires a recent
 * sign-in. Once the user is deleted it resolves, and leaves any local failure to the next launch.
 */
export async function deleteAccount(
  services: DeletionServices,
  uid: string,
  signOut: () => Promise<void>,
): Promise<void> {
  const { accounts, backups, crashReporter } = services;
  await backups.deleteAllBackups(uid);
  // The provider deletes whoever is signed in, which can change while the backups are deleted.
  if ((await accounts.getAuthenticatedUid()) !== uid) {
    throw new Error('uid differs from the authenticated uid');
  }
  await accounts.deleteAccount().catch((cause: unknown) => {
    const message = 'Your backups were deleted, but your account was not. Try again.';
    throw new UserFacingError(message, { cause });
  });

  await createDeletedUidValue(services).write(uid).catch(crashReporter.reportError);
  await signOut().catch(crashReporter.reportError);
  await eraseLocalAccount(services, uid).catch(crashReporter.reportError);
}

/** Completes an interrupted `deleteAccount` at launch. Uses no network and never rejects. */
export async function finishAccountDeletion(services: LocalServices): Promise<void> {
  try {
    const uid = await createDeletedUidValue(services).read();
    if (uid !== undefined) await eraseLocalAccount(services, uid);
  } catch (error) {
    services.crashReporter.reportError(error);
  }
}
