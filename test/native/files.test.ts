import { File, Paths } from 'expo-file-system';

import { deviceServices } from '../../src/device/device-services';

const { cacheFiles, drawingStore } = deviceServices;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG = Buffer.from(PNG_SIGNATURE).toString('base64');

describe('drawingStore', () => {
  test('writes a binary file under the document directory', async () => {
    await drawingStore.put('binary', PNG);

    const bytes = await new File(Paths.document, 'drawings/binary.png').bytes();
    expect([...bytes]).toEqual(PNG_SIGNATURE);
  });

  test('turns a synchronous write failure into a rejection', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    await expect(drawingStore.put('full', PNG)).rejects.toThrow('No space left on device');
  });
});

describe('cacheFiles', () => {
  test('replaces the content of a file in a nested directory', async () => {
    await cacheFiles.writeText('uid/upload/1/chunk', 'first');
    await cacheFiles.writeText('uid/upload/1/chunk', '무릎 🎾');

    expect(await cacheFiles.readText('uid/upload/1/chunk')).toBe('무릎 🎾');
  });

  test('appends, starting from an absent file', async () => {
    await cacheFiles.appendText('uid/export/My journal.csv', 'a,');
    await cacheFiles.appendText('uid/export/My journal.csv', 'b');

    expect(await cacheFiles.readText('uid/export/My journal.csv')).toBe('a,b');
  });

  test('decodes base64 before writing', async () => {
    await cacheFiles.writeBase64('uid/decoded', btoa('toss higher'));

    expect(await cacheFiles.readText('uid/decoded')).toBe('toss higher');
  });

  test('returns undefined for an absent file', async () => {
    expect(await cacheFiles.readText('uid/absent')).toBeUndefined();
  });

  test("removes one account's directory and keeps another's", async () => {
    await cacheFiles.writeText('first/upload/chunk', 'text');
    await cacheFiles.writeText('second/upload/chunk', 'text');

    await cacheFiles.removeDirectory('first');

    expect(await cacheFiles.hasFile('first/upload/chunk')).toBe(false);
    expect(await cacheFiles.hasFile('second/upload/chunk')).toBe(true);
  });

  test('ignores the removal of an absent directory', async () => {
    await expect(cacheFiles.removeDirectory('absent')).resolves.toBeUndefined();
  });
});
