import type { TaskOptions } from '../core/cancellation';
import { UserFacingError } from '../core/errors';
import type { Journal, JournalChange } from '../core/journal';
import { MAX_PINNED_COUNT } from '../core/limits';
import type { JournalRecord } from '../core/records';
import { isBlank } from '../core/text';
import { scaleProgress, visitInBatches } from './batches';
import { getContentKey, selectNewRecords } from './duplicates';
import type { ImportSettings } from './import-settings';
import { readRecord } from './read-record';
import { createRowReader } from './row-reader';
import type { RowPosition, Sheet, SheetRow } from './sheet';

export interface RowProblem extends RowPosition {
  message: string;
}

/** Every row of the sheet is counted in exactly one of the three properties. */
export interface ImportPlan {
  newRecords: JournalRecord[];
  duplicateCount: number;
  problems: RowProblem[];
}

export interface ImportInput {
  sheet: Sheet;
  settings: ImportSettings;
  journal: Journal;
  generateId(): string;
}

// The share of the progress spent on reading rows; the rest is duplicate detection.
const READ_PROGRESS_SHARE = 0.7;

/** An unquoted delimiter inside a note shifts the later cells into the wrong columns. */
function validateCellCount({ cells }: SheetRow, { headers, maxCellCount }: Sheet): void {
  if (cells.length <= maxCellCount && cells.slice(headers.length).every(isBlank)) return;
  throw new UserFacingError(
    `This row has ${cells.length} cells but the table has ${headers.length} columns. ` +
      'Put quotation marks around text that contains a comma or semicolon.',
  );
}

export async function planImport(
  { sheet, settings, journal, generateId }: ImportInput,
  options: TaskOptions = {},
): Promise<ImportPlan> {
  const { headers, rows } = sheet;
  // One millisecond per row keeps the sheet's order among the records of one day.
  const firstCreatedAtMs = Date.now() - rows.length;
  const recordsById = new Map<string, JournalRecord>();
  const problems: RowProblem[] = [];

  const readRow = (row: SheetRow, index: number) => {
    try {
      validateCellCount(row, sheet);
      const reader = createRowReader(row.cells, headers, settings.mapping);
      const createdAt = new Date(firstCreatedAtMs + index).toISOString();
      const record = readRecord(reader, settings, { generateId, createdAt });
      const earlierRecord = recordsById.get(record.id);
      if (earlierRecord && getContentKey(earlierRecord) !== getContentKey(record)) {
        throw new UserFacingError('An earlier row has the same ID. Clear the ID of the new row.');
      }
      recordsById.set(record.id, record);
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      const { lineNumber, rowNumber } = row;
      problems.push({ lineNumber, rowNumber, message: error.message });
    }
  };
  await visitInBatches(rows, readRow, scaleProgress(options, 0, READ_PROGRESS_SHARE));

  const matchOptions = scaleProgress(options, READ_PROGRESS_SHARE, 1);
  const newRecords = await selectNewRecords([...recordsById.values()], journal, matchOptions);
  const duplicateCount = rows.length - newRecords.length - problems.length;
  return { newRecords, duplicateCount, problems };
}

/** Adds `records` without replacing a stored record, and drops the pins past the limit. */
export function buildImportChange(
  journal: Journal,
  records: readonly JournalRecord[],
): JournalChange {
  const storedIds = new Set(journal.records.map((record) => record.id));
  let pinnedCount = journal.records.filter((record) => record.pinnedAt).length;
  const putRecords = records
    .filter((record) => !storedIds.has(record.id))
    .map((record) => {
      if (!record.pinnedAt) return record;
      pinnedCount += 1;
      return pinnedCount <= MAX_PINNED_COUNT ? record : { ...record, pinnedAt: undefined };
    });
  return { putRecords };
}
