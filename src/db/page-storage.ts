import { splitIntoBatches } from '../core/collections';
import type { PageLocation, PageLocations } from './journal-head';
import type { JournalKeys } from './journal-keys';
import { parsePage, type Pages } from './journal-pages';
import type { KeyValueStorage } from './key-value-storage';
import { splitValue } from './value-size';

// Bounds one native call. Batches run in sequence, as AsyncStorage merges concurrent multiGets.
const PAGE_BATCH_SIZE = 64;

/** Maps a key that is absent or unreadable to null. */
async function readValues(storage: KeyValueStorage, keys: readonly string[]) {
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    // One unreadable key rejects the whole multiGet.
    const readEntry = async (key: string) =>
      [key, await storage.getItem(key).catch(() => null)] as const;
    return new Map(await Promise.all(keys.map(readEntry)));
  }
}

/** Omits each page that is absent, unreadable or damaged. */
export async function readPages(
  storage: KeyValueStorage,
  keys: JournalKeys,
  locations: readonly (readonly [name: string, PageLocation])[],
): Promise<Pages> {
  const pages = new Map<string, unknown[]>();
  const requests = locations.map(([name, location]) => ({
    name,
    partKeys: keys.getPageKeys(name, location),
  }));

  for (const batch of splitIntoBatches(requests, PAGE_BATCH_SIZE)) {
    const batchKeys = batch.flatMap(({ partKeys }) => partKeys);
    const values = await readValues(storage, batchKeys);
    for (const { name, partKeys } of batch) {
      const parts = partKeys.map((key) => values.get(key));
      const items = parts.every(Boolean) ? parsePage(name, parts.join('')) : undefined;
      if (items) pages.set(name, items);
    }
  }
  return pages;
}

interface PageWrite {
  changedPages: Pages;
  revision: number;
  previousLocations: PageLocations;
  onProgress?(fraction: number): void;
}

/** Writes `changedPages` under new keys and returns the locations for the next head. */
export async function writePages(
  storage: KeyValueStorage,
  keys: JournalKeys,
  { changedPages, revision, previousLocations, onProgress }: PageWrite,
): Promise<PageLocations> {
  const locations = new Map(previousLocations);
  const batches = splitIntoBatches([...changedPages], PAGE_BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    const entries: [string, string][] = [];
    for (const [name, items] of batch) {
      if (items.length === 0) {
        locations.delete(name);
        continue;
      }
      const parts = splitValue(JSON.stringify(items));
      const location = [revision, parts.length] as const;
      locations.set(name, location);
      keys.getPageKeys(name, location).forEach((key, index) => entries.push([key, parts[index]!]));
    }
    // AsyncStorage throws on an empty array.
    if (entries.length > 0) await storage.multiSet(entries);
    onProgress?.((batchIndex + 1) / batches.length);
  }
  return locations;
}
