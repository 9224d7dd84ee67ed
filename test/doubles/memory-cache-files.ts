import type { CacheFiles } from '../../src/device/device-types';

export interface MemoryCacheFiles extends CacheFiles {
  /** File contents by path. Delete entries to simulate the system purging the cache. */
  files: Map<string, Buffer>;
}

export function createMemoryCacheFiles(): MemoryCacheFiles {
  const files = new Map<string, Buffer>();
  return {
    files,
    async writeText(path, text) {
      files.set(path, Buffer.from(text));
    },
    async appendText(path, text) {
      files.set(path, Buffer.concat([files.get(path) ?? Buffer.alloc(0), Buffer.from(text)]));
    },
    async writeBase64(path, base64) {
      files.set(path, Buffer.from(base64, 'base64'));
    },
    readText: async (path) => files.get(path)?.toString(),
    hasFile: async (path) => files.has(path),
    async removeDirectory(directory) {
      for (const path of files.keys()) {
        if (path.startsWith(`${directory}/`)) files.delete(path);
      }
    },
  };
}
