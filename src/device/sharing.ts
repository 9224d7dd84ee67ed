import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { getCacheFile } from './cache-files';
import type { PickedFile, Sharing } from './device-types';

async function pickFile(): Promise<PickedFile | undefined> {
  // No MIME filter: Android's document providers disagree on the type of a CSV file.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return undefined;

  // The picker's copy is outside the account's cache directory, so deleting local data would miss
  // it. It is unlinked now; the open handle stays readable until it is garbage collected.
  const copy = new File(asset.uri);
  const sizeBytes = copy.size;
  const handle = copy.open(FileMode.ReadOnly);
  copy.delete();

  return {
    name: asset.name,
    sizeBytes,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
  };
}

export const sharing: Sharing = {
  pickFile,
  shareFile: (cachePath, mimeType) => shareAsync(getCacheFile(cachePath).uri, { mimeType }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
