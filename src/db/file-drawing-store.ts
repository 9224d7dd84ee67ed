import { File, Paths } from 'expo-file-system';

import { getPngPath } from '../core/drawings';
import { writeFile } from '../device/write-file';
import type { DrawingStore } from './drawing-store';

function getPngFile(id: string): File {
  return new File(Paths.document, getPngPath(id));
}

export const fileDrawingStore: DrawingStore = {
  put: async (id, png) => writeFile(getPngFile(id), png, { encoding: 'base64' }),

  async get(id) {
    const file = getPngFile(id);
    return file.exists ? file.base64() : undefined;
  },

  async remove(id) {
    const file = getPngFile(id);
    if (file.exists) file.delete();
  },
};
