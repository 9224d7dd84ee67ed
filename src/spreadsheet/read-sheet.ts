import type { TaskOptions } from '../core/cancellation';
import { UserFacingError } from '../core/errors';
import { formatNumber } from '../core/format';
import { isBlank } from '../core/text';
import type { PickedFile } from '../device/device-types';
import { detectLayout, isKnownHeader, type SheetLayout } from './detect-layout';
import { normalizeKeyword } from './keywords';
import { visitRows } from './parse-csv';
import { formatRowPosition, normalizeText, type Sheet, type SheetRow } from './sheet';

const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 200;

const SAVE_AS_CSV_HINT = 'In your spreadsheet app, save it as “CSV UTF-8” and choose that file.';

function createLimitError(limit: string): UserFacingError {
  return new UserFacingError(`This file is over the limit of ${limit}. Split it and try again.`);
}

async function readText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw createLimitError(`${MAX_FILE_MEGABYTES} MB`);
  const bytes = await file.readBytes(0, file.sizeBytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(`This file is not UTF-8 text. ${SAVE_AS_CSV_HINT}`);
  }
}

/** Throws for a different header, whose rows would be read under the wrong columns. */
function isRepeatedHeader(row: SheetRow, headerCells: readonly string[]): boolean {
  // A date has at least two adjacent digits; the test spares data rows the costly header match.
  if (row.cells.some((cell) => /\d\d/.test(cell)) || !isKnownHeader(row.cells)) return false;
  if (normalizeKeyword(row.cells.join()) === normalizeKeyword(headerCells.join())) return true;
  throw new UserFacingError(
    `${formatRowPosition(row)} starts a table with other columns. Save each table as its own file.`,
  );
}

function countUsedColumns({ cells }: SheetRow): number {
  return cells.reduce((count, cell, index) => (isBlank(cell) ? count : index + 1), 0);
}

function buildSheet(allRows: SheetRow[], { firstDataIndex, hasHeader }: SheetLayout): Sheet {
  const titleRowCount = hasHeader ? firstDataIndex - 1 : firstDataIndex;
  const firstCells = allRows[titleRowCount]?.cells ?? [];
  const headerCells = hasHeader ? firstCells : firstCells.map(() => '');
  const rows = allRows.slice(firstDataIndex).filter((row) => !isRepeatedHeader(row, headerCells));
  if (rows.length === 0) throw new UserFacingError('This file has no rows below its header.');

  const usedColumnCount = allRows.reduce((max, row) => Math.max(max, countUsedColumns(row)), 0);
  if (usedColumnCount > MAX_COLUMN_COUNT) throw createLimitError(`${MAX_COLUMN_COUNT} columns`);
  const headers = headerCells
    .slice(0, usedColumnCount)
    .map((cell, index) => normalizeText(cell) || `Column ${index + 1}`);
  const hasTrailingDelimiter =
    rows.length > 1 && rows.every(({ cells }) => cells.length > headerCells.length);
  const maxCellCount = headerCells.length + (hasTrailingDelimiter ? 1 : 0);
  return { headers, rows, titleRowCount, maxCellCount };
}

/** Rejects with a `UserFacingError` when `file` is not a table within the limits. */
export async function readSheet(file: PickedFile, options: TaskOptions = {}): Promise<Sheet> {
  const text = await readText(file);
  if (isBlank(text)) throw new UserFacingError('This file is empty.');
  const layout = detectLayout(text);
  if (!layout) throw new UserFacingError(`No column of dates was found. ${SAVE_AS_CSV_HINT}`);

  const rows: SheetRow[] = [];
  const addRow = (row: SheetRow) => {
    if (rows.length - layout.firstDataIndex === MAX_ROW_COUNT) {
      throw createLimitError(`${formatNumber(MAX_ROW_COUNT)} rows`);
    }
    rows.push(row);
  };
  await visitRows(text, layout.delimiter, addRow, options);
  return buildSheet(rows, layout);
}
