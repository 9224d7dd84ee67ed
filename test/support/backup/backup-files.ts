import type { BackupContext } from '../../../src/backup/backup-context';
import { restoreFromFile, writeBackupFile } from '../../../src/backup/backup-file';
import type { PickedFile } from '../../../src/device/device-types';
import { TIMESTAMP } from '../builders';
import { computeSha256, createControls } from './device';

export function createPickedFile(content: string | Buffer): PickedFile {
  const bytes = Buffer.from(content);
  return {
    name: 'backup.courtjot',
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export async function exportFileText(device: BackupContext) {
  return (await device.cacheFiles.readText(await writeBackupFile(device, createControls())))!;
}

export function restoreFileText(
  device: BackupContext,
  content: string | Buffer,
  controls = createControls(),
) {
  return restoreFromFile(device, controls, createPickedFile(content));
}

/** A one-chunk file whose digest is correct, whatever `items` hold. */
export async function buildFileText(items: { type: string; value: unknown }[]) {
  const body = items.map((item) => `${JSON.stringify(item)}\n`).join('');
  const header = {
    app: 'courtjot',
    format: 1,
    createdAt: TIMESTAMP,
    recordCount: items.filter((item) => item.type === 'record').length,
    sizeBytes: body.length,
    chunkCount: 1,
    digest: await computeSha256(await computeSha256(body)),
  };
  return `${JSON.stringify(header)}\n${body}`;
}
