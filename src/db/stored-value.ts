import type { KeyValueStorage } from './key-value-storage';
import { assertReadableSize } from './value-size';

// iOS keeps a value of over 1,024 characters in its own atomically replaced file, but deletes that
// file before it saves a shorter value. Padding keeps every version on the atomic path.
const MIN_STORED_LENGTH = 1100;

export function serializePadded(value: unknown): string {
  const json = JSON.stringify(value);
  assertReadableSize(json);
  return json.padEnd(MIN_STORED_LENGTH);
}

export function getAccountKey(uid: string, name: string): string {
  return `courtjot/account/${uid}/${name}`;
}

export function getDeviceKey(name: string): string {
  return `courtjot/device/${name}`;
}

/** One JSON value under one key. */
export interface StoredValue<Value> {
  /** Resolves undefined when the key is absent; rejects when the value is unreadable. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
): StoredValue<Value> {
  return {
    async read() {
      const json = await storage.getItem(key);
      return json === null ? undefined : (JSON.parse(json) as Value);
    },
    write: async (value) => storage.setItem(key, serializePadded(value)),
    remove: () => storage.multiRemove([key]),
  };
}
