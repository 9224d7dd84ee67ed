import { getDocumentAsync } from 'expo-document-picker';

import type { Sharing } from '../../src/device/device-types';
import { readCacheBlob } from './cache-files';

function downloadFile(fileName: string, content: Blob | string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const sharing: Sharing = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return undefined;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
  async shareFile(cachePath, mimeType) {
    const blob = await readCacheBlob(cachePath);
    if (!blob) throw new Error(`No file at cachePath=${cachePath}`);
    downloadFile(cachePath.slice(cachePath.lastIndexOf('/') + 1), blob, mimeType);
  },
  shareText: async (text) => downloadFile('shared.txt', text, 'text/plain'),
};
