import { Directory, File, Paths } from 'expo-file-system';

import type { CacheFiles } from './device-types';
import { writeFile } from './write-file';

export function getCacheFile(path: string): File {
  return new File(Paths.cache, path);
}

export const cacheFiles: CacheFiles = {
  writeText: async (path, text) => writeFile(getCacheFile(path), text),
  appendText: async (path, text) => writeFile(getCacheFile(path), text, { append: true }),
  writeBase64: async (path, base64) =>
    writeFile(getCacheFile(path), base64, { encoding: 'base64' }),
  hasFile: async (path) => getCacheFile(path).exists,

  async readText(path) {
    const file = getCacheFile(path);
    return file.exists ? file.text() : undefined;
  },

  async removeDirectory(path) {
    const directory = new Directory(Paths.cache, path);
    if (directory.exists) directory.delete();
  },
};
