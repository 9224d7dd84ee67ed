import { formatNumber } from '../core/format';

export interface RowPosition {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  /** The row that a spreadsheet shows; lower than `lineNumber` after a multi-line cell. */
  rowNumber: number;
}

export interface SheetRow extends RowPosition {
  cells: readonly string[];
}

export interface Sheet {
  /** Never blank: an unnamed column is "Column 3". */
  headers: readonly string[];
  /** The non-empty rows below the header. */
  rows: readonly SheetRow[];
  /** The number of non-empty rows above the header. */
  titleRowCount: number;
  /** The most cells that a well-formed row has, including empty ones after the last column. */
  maxCellCount: number;
}

export function formatRowPosition({ lineNumber, rowNumber }: RowPosition): string {
  const line = `Line ${formatNumber(lineNumber)}`;
  return lineNumber === rowNumber ? line : `${line} (spreadsheet row ${formatNumber(rowNumber)})`;
}

const MAX_EXCERPT_LENGTH = 40;

/** Shortens `cell` to one line for display. */
export function formatExcerpt(cell: string): string {
  const text = cell.trim().slice(0, MAX_EXCERPT_LENGTH * 4);
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = codePoints.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

/** Returns one empty string when `columnIndex` is -1. */
export function getDistinctCells(sheet: Sheet, columnIndex: number): string[] {
  return [...new Set(sheet.rows.map((row) => row.cells[columnIndex]?.trim() ?? ''))];
}

/** Removes the differences that editors and operating systems introduce into text. */
export function normalizeText(text: string): string {
  return (
    text &&
    text
      .trim()
      .replace(/\r\n?/g, '\n')
      .replace(/\u00A0/g, ' ')
      .normalize('NFC')
  );
}
