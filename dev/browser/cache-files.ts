import { createStore, delMany, get, keys, set, update } from 'idb-keyval';

import type { CacheFiles } from '../../src/device/device-types';

const store = createStore('courtjot-cache', 'files');

export function readCacheBlob(path: string): Promise<Blob | undefined> {
  return get<Blob>(path, store);
}

export const cacheFiles: CacheFiles = {
  writeText: (path, text) => set(path, new Blob([text]), store),
  appendText: (path, text) => update<Blob>(path, (blob) => new Blob([blob ?? '', text]), store),
  writeBase64(path, base64) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    return set(path, new Blob([bytes]), store);
  },
  readText: async (path) => (await readCacheBlob(path))?.text(),
  hasFile: async (path) => (await readCacheBlob(path)) !== undefined,
  async removeDirectory(directory) {
    const paths = (await keys<string>(store)).filter((path) => path.startsWith(`${directory}/`));
    await delMany(paths, store);
  },
};
