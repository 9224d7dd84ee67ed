import { createStore, del, entries, get, set } from 'idb-keyval';

import type { Base64Png } from '../../src/core/drawings';
import type { DrawingStore } from '../../src/db/drawing-store';

const store = createStore('courtjot-drawings', 'pngs');

export const drawingStore: DrawingStore = {
  put: (id, png) => set(id, png, store),
  get: (id) => get<Base64Png>(id, store),
  remove: (id) => del(id, store),
};

/** Every stored PNG by drawing id. */
export async function readAllPngs(): Promise<Record<string, Base64Png>> {
  return Object.fromEntries(await entries<string, Base64Png>(store));
}
