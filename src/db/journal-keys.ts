import type { PageLocation } from './journal-head';
import type { KeyValueStorage } from './key-value-storage';
import { getAccountKey } from './stored-value';

export type JournalKeys = ReturnType<typeof createJournalKeys>;

/** Builds and parses the storage keys of one account's journal. */
export function createJournalKeys(uid: string) {
  const prefix = getAccountKey(uid, 'journal/');
  const drawingPrefix = `${prefix}drawing/`;

  return {
    prefix,
    head: `${prefix}head`,
    getDamagedHeadKey: (revision: number) => `${prefix}damaged-head/${revision}`,
    getDrawingKey: (id: string) => drawingPrefix + id,
    parseDrawingId: (key: string) =>
      key.startsWith(drawingPrefix) ? key.slice(drawingPrefix.length) : undefined,
    getPageKeys: (name: string, [revision, partCount]: PageLocation) =>
      Array.from({ length: partCount }, (_, index) => `${prefix}page/${name}/${revision}/${index}`),
    parsePageKey(key: string) {
      const match = /^page\/(.+)\/(\d+)\/(\d+)$/.exec(key.slice(prefix.length));
      if (!match) return undefined;
      return { name: match[1]!, revision: Number(match[2]), partIndex: Number(match[3]) };
    },
  };
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
