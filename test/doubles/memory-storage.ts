import type { KeyValueStorage } from '../../src/db/key-value-storage';

type KeyPredicate = (key: string) => boolean;

export interface MemoryStorage extends KeyValueStorage {
  /** The stored data. Pass it to `createMemoryStorage` to simulate an app restart. */
  readonly values: Map<string, string>;
  /** Rejects sets and removals of matching keys; of every key by default. */
  failWrites(shouldFail?: KeyPredicate): void;
  /** Rejects reads of matching keys; of every key by default. */
  failReads(shouldFail?: KeyPredicate): void;
  clearFailures(): void;
}

/** Like AsyncStorage on iOS, a failed multi-key write leaves its earlier keys written. */
export function createMemoryStorage(
  initialEntries: Iterable<readonly [string, string]> = [],
): MemoryStorage {
  const values = new Map(initialEntries);
  let shouldFailWrite: KeyPredicate | undefined;
  let shouldFailRead: KeyPredicate | undefined;

  function readValue(key: string): string | null {
    if (shouldFailRead?.(key)) throw new Error(`Simulated read failure for key=${key}`);
    return values.get(key) ?? null;
  }

  function writeValue(key: string, value: string | null): void {
    if (shouldFailWrite?.(key)) throw new Error(`Simulated write failure for key=${key}`);
    if (value === null) values.delete(key);
    else values.set(key, value);
  }

  return {
    values,
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
    multiSet: async (entries) => entries.forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => writeValue(key, null)),
    getAllKeys: async () => [...values.keys()],
    failWrites(shouldFail = () => true) {
      shouldFailWrite = shouldFail;
    },
    failReads(shouldFail = () => true) {
      shouldFailRead = shouldFail;
    },
    clearFailures() {
      shouldFailWrite = undefined;
      shouldFailRead = undefined;
    },
  };
}
