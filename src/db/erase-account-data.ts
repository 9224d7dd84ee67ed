import { listKeys } from './journal-keys';
import { removeKeys, type AccountStorage } from './remove-keys';
import { getAccountKey } from './stored-value';
import { getWriteCoordinator } from './write-coordinator';

/**
 * Removes every key and PNG of `uid`. It reads no value, so it works in any journal state, and it
 * can be repeated after an interruption.
 */
export function eraseAccountData(account: AccountStorage): Promise<void> {
  const { uid, storage } = account;
  const coordinator = getWriteCoordinator(storage, uid);
  return coordinator.enqueue(async () => {
    coordinator.headChangeCount += 1;
    await removeKeys(account, await listKeys(storage, getAccountKey(uid, '')));
  });
}
