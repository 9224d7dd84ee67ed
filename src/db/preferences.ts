import type { KeyValueStorage } from './key-value-storage';
import { createStoredValue, getDeviceKey, type StoredValue } from './stored-value';

/** Shared by every account on the device. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** 0 is Sunday. Omitted to follow the device's region. */
  firstWeekday?: number;
}

export const DEFAULT_PREFERENCES: Preferences = { appearance: 'system' };

export function createStoredPreferences(storage: KeyValueStorage): StoredValue<Preferences> {
  return createStoredValue(storage, getDeviceKey('preferences'));
}
