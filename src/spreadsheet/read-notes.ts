import type { RecordType } from '../core/records';
import { getFieldDefinition, type Field } from './fields';
import { parseBoolean } from './keywords';
import { readGameResult } from './read-matches';
import { validateLength, type Cell, type RowReader } from './row-reader';

const NOTE_FIELDS: readonly Field[] = ['coaching', 'content', 'notes'];

function formatExtraCell({ field, header, text }: Cell): string {
  return `${field === 'extraNote' ? header : getFieldDefinition(field).label}: ${text}`;
}

/** Joins the note columns, then each cell that `type` has no field for, as a lesson's place. */
export function readNotes(row: RowReader, type: RecordType): string {
  const isExtraCell = ({ field, text }: Cell) => {
    if (NOTE_FIELDS.includes(field)) return false;
    if (field === 'finalResult' && readGameResult(row, type)) return false;
    if (field === 'missed' && parseBoolean(text) === false) return false;
    return getFieldDefinition(field).types?.includes(type) === false;
  };
  const notes = NOTE_FIELDS.map((field) => row.readText(field)).filter((text) => text !== '');
  // Sorted, so that the column order does not affect duplicate detection.
  const extraLines = row.cells.filter(isExtraCell).map(formatExtraCell).sort();
  return validateLength([...notes, ...extraLines].join('\n'), 'Notes with the added columns');
}
