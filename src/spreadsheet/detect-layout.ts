import { isBlank } from '../core/text';
import { matchColumns } from './column-mapping';
import { DELIMITERS, sampleRows, type Delimiter } from './parse-csv';
import { parseDate } from './parse-date';

const SAMPLE_ROW_COUNT = 50;

/** Indexes count non-empty rows only. */
export interface SheetLayout {
  delimiter: Delimiter;
  firstDataIndex: number;
  hasHeader: boolean;
}

function hasDate(cells: readonly string[]): boolean {
  return cells.some((cell) => parseDate(cell) !== undefined);
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => !isBlank(cell)).length;
}

/** True when `cells` name the date column and another field, unlike "Date:, 2026-04-03". */
export function isKnownHeader(cells: readonly string[]): boolean {
  const fields = matchColumns(cells).filter((field) => field !== undefined);
  return fields.length > 1 && fields.includes('date') && !hasDate(cells);
}

/** Returns undefined when the start of `text` has neither a known header nor a date. */
export function detectLayout(text: string): SheetLayout | undefined {
  const samples = DELIMITERS.map((delimiter) => {
    const rows = sampleRows(text, delimiter, SAMPLE_ROW_COUNT);
    return { delimiter, rows, datedRowCount: rows.filter(hasDate).length };
  }).sort((left, right) => right.datedRowCount - left.datedRowCount);

  for (const { delimiter, rows } of samples) {
    const headerIndex = rows.findIndex(isKnownHeader);
    if (headerIndex >= 0) return { delimiter, firstDataIndex: headerIndex + 1, hasHeader: true };
  }

  // The header is missing or has other names, so the data starts at the first date.
  const sample = samples.find(({ datedRowCount }) => datedRowCount > 0);
  if (!sample) return undefined;
  const firstDataIndex = sample.rows.findIndex(hasDate);
  const previousCells = sample.rows[firstDataIndex - 1] ?? [];
  const hasHeader =
    countFilledCells(previousCells) > 1 || matchColumns(previousCells).includes('date');
  return { delimiter: sample.delimiter, firstDataIndex, hasHeader };
}
