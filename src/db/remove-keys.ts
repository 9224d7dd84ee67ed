import { createJournalKeys } from './journal-keys';
import type { JournalStoreDependencies } from './journal-store-types';

export type AccountStorage = Pick<JournalStoreDependencies, 'uid' | 'storage' | 'drawingStore'>;

/** Removes `keys`, and first the PNG of each drawing row among them: only the row names it. */
export async function removeKeys(
  { uid, storage, drawingStore }: AccountStorage,
  keys: readonly string[],
): Promise<void> {
  const { parseDrawingId } = createJournalKeys(uid);
  for (const id of keys.flatMap((key) => parseDrawingId(key) ?? [])) await drawingStore.remove(id);
  if (keys.length > 0) await storage.multiRemove(keys);
}
