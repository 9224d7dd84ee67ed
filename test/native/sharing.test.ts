import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceServices } from '../../src/device/device-services';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { cacheFiles, sharing } = deviceServices;

// Unlike a POSIX file system, Expo's mock cannot read from the handle of a deleted file.
const deleteFile = jest.spyOn(File.prototype, 'delete').mockImplementation();

function mockPickedFile(content) {
  const copy = new File(Paths.cache, 'picked.csv');
  copy.write(content);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'Journal.csv' }] });
  return copy;
}

beforeEach(() => jest.clearAllMocks());

test('reports the name and size of the picked file', async () => {
  mockPickedFile('date,type');

  expect(await sharing.pickFile()).toMatchObject({ name: 'Journal.csv', sizeBytes: 9 });
});

test('reads byte ranges in any order, up to the end of the file', async () => {
  mockPickedFile('date,type');
  const file = await sharing.pickFile();

  const ranges = [await file.readBytes(5, 100), await file.readBytes(0, 4)];

  expect(ranges.map((bytes) => Buffer.from(bytes).toString())).toEqual(['type', 'date']);
});

test("deletes the picker's copy of the file", async () => {
  const copy = mockPickedFile('date,type');

  await sharing.pickFile();

  expect(deleteFile.mock.contexts.map((file) => file.uri)).toEqual([copy.uri]);
});

test('returns undefined when picking is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await sharing.pickFile()).toBeUndefined();
});

test('shares the file that cacheFiles wrote', async () => {
  await cacheFiles.writeText('uid/My journal.csv', 'date,type');

  await sharing.shareFile('uid/My journal.csv', 'text/csv');

  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('date,type');
  expect(options).toEqual({ mimeType: 'text/csv' });
});
