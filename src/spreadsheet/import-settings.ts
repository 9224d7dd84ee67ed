import type { RecordType } from '../core/records';
import { matchColumns, type ColumnMapping } from './column-mapping';
import { detectDateOrder, type DateOrderQuestion } from './date-order';
import type { Field } from './fields';
import { normalizeKeyword, parseRecordType } from './keywords';
import type { DateOrder } from './parse-date';
import { parseNumber, type DurationUnit } from './parse-duration';
import { getDistinctCells, type Sheet } from './sheet';

/** Everything needed to read a row. */
export interface ImportSettings {
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  durationUnit: DurationUnit;
  /** Keyed by `normalizeKeyword` of an unknown type cell; the empty key is a row with no type. */
  typesByKeyword: ReadonlyMap<string, RecordType>;
}

/** What the player has chosen so far. */
export type ImportChoices = Pick<ImportSettings, 'mapping' | 'typesByKeyword'> &
  Partial<ImportSettings>;

/** What the sheet does not settle. A question stays here after it is answered. */
export interface ImportQuestions {
  dateOrder?: DateOrderQuestion;
  /** A duration that could be hours or minutes. */
  durationCell?: string;
  unknownTypes: { keyword: string; cell: string }[];
}

const MAX_TYPE_QUESTION_COUNT = 8;
// A column whose unitless numbers are all at most this may be in hours.
const MAX_PLAUSIBLE_HOURS = 12;

export function createDefaultChoices(sheet: Sheet): ImportChoices {
  return { mapping: matchColumns(sheet.headers), typesByKeyword: new Map() };
}

/** Moves `field` to `columnIndex`. Only `extraNote` can have several columns. */
export function reassignColumn(
  choices: ImportChoices,
  columnIndex: number,
  field: Field | undefined,
): ImportChoices {
  const mapping = choices.mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && field !== 'extraNote' ? undefined : currentField;
  });
  // An answer applies only to the column that it was given for.
  return {
    mapping,
    dateOrder: field === 'date' ? undefined : choices.dateOrder,
    durationUnit: field === 'duration' ? undefined : choices.durationUnit,
    typesByKeyword: field === 'type' ? new Map() : choices.typesByKeyword,
  };
}

function detectDurationUnit(
  sheet: Sheet,
  columnIndex: number,
): { unit?: DurationUnit; ambiguousCell?: string } {
  const header = sheet.headers[columnIndex] ?? '';
  if (/min|분/i.test(header)) return { unit: 'minutes' };
  if (/\b(h|hrs?|hours?)\b/i.test(header)) return { unit: 'hours' };
  const numberCells = getDistinctCells(sheet, columnIndex).filter((cell) => parseNumber(cell));
  const isMinutes = numberCells.some((cell) => (parseNumber(cell) ?? 0) > MAX_PLAUSIBLE_HOURS);
  const [ambiguousCell] = numberCells;
  return isMinutes || !ambiguousCell ? { unit: 'minutes' } : { ambiguousCell };
}

function findUnknownTypes(sheet: Sheet, columnIndex: number): ImportQuestions['unknownTypes'] {
  const cells = getDistinctCells(sheet, columnIndex).filter((cell) => !parseRecordType(cell));
  const cellsByKeyword = new Map(cells.map((cell) => [normalizeKeyword(cell), cell]));
  return [...cellsByKeyword]
    .slice(0, MAX_TYPE_QUESTION_COUNT)
    .map(([keyword, cell]) => ({ keyword, cell }));
}

/** `settings` is undefined while a date column or a required answer is missing. */
export function resolveSettings(
  sheet: Sheet,
  choices: ImportChoices,
): { questions: ImportQuestions; settings?: ImportSettings } {
  const { mapping, typesByKeyword } = choices;
  if (!mapping.includes('date')) return { questions: { unknownTypes: [] } };

  const dates = detectDateOrder(getDistinctCells(sheet, mapping.indexOf('date')));
  const durations = detectDurationUnit(sheet, mapping.indexOf('duration'));
  const questions = {
    dateOrder: dates.question,
    durationCell: durations.ambiguousCell,
    unknownTypes: findUnknownTypes(sheet, mapping.indexOf('type')),
  };
  const dateOrder = dates.order ?? choices.dateOrder;
  const durationUnit = durations.unit ?? choices.durationUnit;
  const hasType = mapping.includes('type') || typesByKeyword.has('');
  if (!dateOrder || !durationUnit || !hasType) return { questions };
  return { questions, settings: { mapping, typesByKeyword, dateOrder, durationUnit } };
}
