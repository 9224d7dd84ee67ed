import { z } from 'zod/v3';

import { throwIfAborted, yieldToEventLoop } from '../core/cancellation';
import { getTimestamp, getToday } from '../core/dates';
import type { PickedFile } from '../device/device-types';
import type { BackupContext, JobControls } from './backup-context';
import { BackupError } from './backup-errors';
import { CHUNK_LENGTH, MAX_CHUNK_COUNT } from './backup-format';
import { timestampSchema } from './journal-schema';
import { parseJson } from './parse-item';
import { readLines, type TextSource } from './read-lines';
import { restoreBackup } from './restore-backup';
import { stageJournal } from './stage-journal';
import { createChunkWriter, createStagingArea, type StagingArea } from './staging-area';
import { assertKnownFormat } from './verify-backup';

export const BACKUP_FILE_MIME_TYPE = 'application/octet-stream';

const APP_NAME = 'courtjot';
const MAX_HEADER_BYTES = 1024;
const MAX_FILE_BYTES = MAX_HEADER_BYTES + MAX_CHUNK_COUNT * CHUNK_LENGTH;

// Every format keeps these two fields, so that a newer file is told apart from a foreign one.
const signatureSchema = z.object({ app: z.literal(APP_NAME), format: z.number().int().positive() });
const headerSchema = signatureSchema.extend({
  createdAt: timestampSchema,
  recordCount: z.number().int(),
  sizeBytes: z.number().int(),
  chunkCount: z.number().int().positive(),
  digest: z.string(),
});

/** Writes a header line followed by the chunks, and returns the file's `CacheFiles` path. */
export async function writeBackupFile(
  context: BackupContext,
  controls: JobControls,
): Promise<string> {
  const { uid, store, cacheFiles } = context;
  const directory = `${uid}/backup-file`;
  const path = `${directory}/courtjot-backup-${getToday()}.courtjot`;
  const staging = createStagingArea(context, 'export');
  // The previous file stays until now, because the receiving app reads it after sharing returns.
  await cacheFiles.removeDirectory(directory);
  try {
    const manifest = await store.runExclusive(() => stageJournal(store, staging, controls));
    const header = { app: APP_NAME, ...manifest, createdAt: getTimestamp() };
    await cacheFiles.writeText(path, `${JSON.stringify(header)}\n`);
    for (let index = 0; index < manifest.chunkCount; index++) {
      controls.reportProgress('copying', index / manifest.chunkCount);
      await cacheFiles.appendText(path, await staging.readChunk(index));
      throwIfAborted(controls.signal);
    }
    return path;
  } finally {
    await staging.clear();
  }
}

async function readText(file: PickedFile, offset: number, length: number): Promise<string> {
  // A phone reads and writes these files synchronously, which would starve progress and Cancel.
  await yieldToEventLoop();
  return new TextDecoder().decode(await file.readBytes(offset, length));
}

async function readHeader(file: PickedFile) {
  const [firstLine = ''] = (await readText(file, 0, MAX_HEADER_BYTES)).trimStart().split('\n');
  const json = parseJson(firstLine);
  const signature = signatureSchema.safeParse(json).data;
  if (!signature) throw new BackupError('notBackupFile');
  assertKnownFormat(signature.format);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new BackupError('altered');
  return header;
}

export async function restoreFromFile(
  context: BackupContext,
  controls: JobControls,
  file: PickedFile,
): Promise<void> {
  const header = await readHeader(file);
  if (file.sizeBytes > MAX_FILE_BYTES) throw new BackupError('fileTooLarge');
  const source: TextSource = {
    blockCount: Math.ceil(file.sizeBytes / CHUNK_LENGTH),
    readBlock: (index) => readText(file, index * CHUNK_LENGTH, CHUNK_LENGTH),
    signal: controls.signal,
    onProgress: (fraction) => controls.reportProgress('copying', fraction),
  };

  /** Rebuilds the chunks from lines, so a BOM or CRLF added in transit leaves the digest intact. */
  async function copyChunks(staging: StagingArea) {
    const writer = createChunkWriter(staging);
    let lineCount = 0;
    await readLines(source, async (line) => {
      lineCount += 1;
      if (lineCount > 1) await writer.writeLine(line);
    });
    const { sizeBytes } = await writer.close();
    if (sizeBytes < header.sizeBytes) throw new BackupError('incomplete');
  }

  await restoreBackup(context, controls, { meta: header, copyChunks });
}
