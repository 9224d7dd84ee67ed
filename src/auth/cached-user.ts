import type { Account } from '../api/account-service';
import type { Timestamp } from '../core/dates';
import type { KeyValueStorage } from '../db/key-value-storage';
import { createStoredValue, getDeviceKey, type StoredValue } from '../db/stored-value';

/** This alone opens the journal, so launch never waits for the identity provider. */
export interface CachedUser extends Account {
  signedInAt: Timestamp;
}

export function createUserCache(storage: KeyValueStorage): StoredValue<CachedUser> {
  return createStoredValue(storage, getDeviceKey('user'));
}
