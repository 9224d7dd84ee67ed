import type { BackupContext } from './backup-context';
import { BackupError } from './backup-errors';
import { CHUNK_LENGTH, MAX_CHUNK_COUNT } from './backup-format';

/** One backup's chunks as cache files, which freezes the snapshot and keeps it out of memory. */
export function createStagingArea(
  { uid, cacheFiles, computeSha256 }: BackupContext,
  purpose: 'upload' | 'restore' | 'export',
) {
  const directory = `${uid}/backup-${purpose}`;
  const readChunk = (index: number) => cacheFiles.readText(`${directory}/${index}`);

  return {
    writeChunk: (index: number, data: string) =>
      cacheFiles.writeText(`${directory}/${index}`, data),
    clear: () => cacheFiles.removeDirectory(directory),

    async readChunk(index: number): Promise<string> {
      const data = await readChunk(index);
      if (data === undefined) throw new BackupError('stagingPurged');
      return data;
    },

    /** Resolves undefined when a chunk is absent. */
    async computeDigest(chunkCount: number): Promise<string | undefined> {
      let chunkDigests = '';
      for (let index = 0; index < chunkCount; index++) {
        const data = await readChunk(index);
        if (data === undefined) return undefined;
        chunkDigests += await computeSha256(data);
      }
      return computeSha256(chunkDigests);
    },
  };
}

export type StagingArea = ReturnType<typeof createStagingArea>;

/** Cuts a stream of lines into chunks of `CHUNK_LENGTH`; only the last is shorter. */
export function createChunkWriter(staging: StagingArea) {
  const totals = { chunkCount: 0, sizeBytes: 0 };
  let buffer = '';

  async function flushChunk() {
    if (totals.chunkCount === MAX_CHUNK_COUNT) throw new BackupError('journalTooLarge');
    const data = buffer.slice(0, CHUNK_LENGTH);
    buffer = buffer.slice(CHUNK_LENGTH);
    await staging.writeChunk(totals.chunkCount, data);
    totals.chunkCount += 1;
    totals.sizeBytes += data.length;
  }

  return {
    async writeLine(line: string) {
      buffer += `${line}\n`;
      while (buffer.length >= CHUNK_LENGTH) await flushChunk();
    },

    async close() {
      if (buffer !== '') await flushChunk();
      return totals;
    },
  };
}
