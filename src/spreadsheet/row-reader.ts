import { UserFacingError } from '../core/errors';
import { formatNumber } from '../core/format';
import { MAX_TEXT_LENGTH } from '../core/limits';
import { countCodePoints } from '../core/text';
import type { ColumnMapping } from './column-mapping';
import { getFieldDefinition, type Field } from './fields';
import { formatExcerpt, normalizeText } from './sheet';
import { unescapeText } from './text-escape';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const EMPTY_VALUE_PATTERN = /^\s*([-–—]*|n\/a)\s*$/i;

export interface Cell {
  field: Field;
  header: string;
  text: string;
}

/** Reads one row by field. A bad cell throws a `UserFacingError` that names its column. */
export interface RowReader {
  exportedId: string | undefined;
  /** The non-empty cells of the mapped columns. */
  cells: readonly Cell[];
  readText(field: Field): string;
  /** Returns undefined for an empty cell. `problem` describes a cell that `parse` rejects. */
  readValue<Value>(
    field: Field,
    parse: (text: string) => Value | undefined,
    problem: string,
  ): Value | undefined;
  createError(field: Field, problem: string): UserFacingError;
}

export function validateLength(text: string, label: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  const length = countCodePoints(text);
  if (length <= MAX_TEXT_LENGTH) return text;
  throw new UserFacingError(
    `${label}: ${formatNumber(length)} characters, over the limit of ${formatNumber(MAX_TEXT_LENGTH)}.`,
  );
}

export function createRowReader(
  rawCells: readonly string[],
  headers: readonly string[],
  mapping: ColumnMapping,
): RowReader {
  const id = rawCells[mapping.indexOf('id')]?.trim().toLowerCase() ?? '';
  const exportedId = UUID_PATTERN.test(id) ? id : undefined;
  const cells: Cell[] = [];
  mapping.forEach((field, index) => {
    const rawCell = rawCells[index];
    if (!field || !rawCell) return;
    // An exported row is restored exactly, including its whitespace.
    const text = unescapeText(exportedId ? rawCell : normalizeText(rawCell));
    if (text !== '') cells.push({ field, header: headers[index] ?? '', text });
  });

  function getCell(field: Field): Cell {
    const cell = cells.find((candidate) => candidate.field === field);
    return cell ?? { field, header: getFieldDefinition(field).label, text: '' };
  }

  function createError(field: Field, problem: string): UserFacingError {
    const { header, text } = getCell(field);
    return new UserFacingError(`${header}: “${formatExcerpt(text)}” ${problem}`);
  }

  return {
    exportedId,
    cells,
    createError,
    readText(field) {
      const { header, text } = getCell(field);
      return validateLength(text, header);
    },
    readValue(field, parse, problem) {
      const { header, text } = getCell(field);
      if (EMPTY_VALUE_PATTERN.test(validateLength(text, header))) return undefined;
      const value = parse(text);
      if (value === undefined) throw createError(field, problem);
      return value;
    },
  };
}
