import { yieldToEventLoop } from '../core/cancellation';
import { getToday } from '../core/dates';
import { UserFacingError } from '../core/errors';
import type { JournalState } from '../db/journal-store-types';
import type { CacheFiles } from '../device/device-types';
import { generateCsvChunks } from './export-csv';

interface ExportInput {
  uid: string;
  state: Pick<JournalState, 'status' | 'journal'>;
  cacheFiles: CacheFiles;
  signal?: AbortSignal;
}

/** Replaces the previous export in the cache, and returns the cache path of the new one. */
export async function writeExportFile({
  uid,
  state: { status, journal },
  cacheFiles,
  signal,
}: ExportInput): Promise<string> {
  // The readable part of a damaged journal would pass for a complete export.
  if (status !== 'ready') {
    throw new UserFacingError('Your journal could not be read. Open Home to see what to do.');
  }
  if (journal.records.length === 0) throw new UserFacingError('No records to export yet');
  const directory = `${uid}/spreadsheet`;
  const cachePath = `${directory}/courtjot-${getToday()}.csv`;
  await cacheFiles.removeDirectory(directory);
  for (const chunk of generateCsvChunks(journal)) {
    await cacheFiles.appendText(cachePath, chunk);
    await yieldToEventLoop(signal);
  }
  return cachePath;
}
