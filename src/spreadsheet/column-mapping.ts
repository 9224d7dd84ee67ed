import { FIELDS, getFieldDefinition, type Field } from './fields';
import { normalizeKeyword } from './keywords';

/** The field of each column, by column index; undefined for an unused column. */
export type ColumnMapping = readonly (Field | undefined)[];

interface HeaderMatch {
  field: Field;
  /** The lowest rank wins when several headers match one field. */
  rank: number;
}

const MATCHES_BY_KEYWORD = new Map<string, HeaderMatch>(
  FIELDS.flatMap((field) => {
    const { label, aliases = [] } = getFieldDefinition(field);
    return [label, ...aliases].map((name, rank) => [normalizeKeyword(name), { field, rank }]);
  }),
);

function matchHeader(header: string): HeaderMatch | undefined {
  const [name = '', qualifier = ''] = header.split(/[([]/);
  // "Time (min)" is a duration, whereas "Time (24h)" is a start time.
  const hasDurationUnit = /^(min|mins|minutes|h|hrs|hours|분)$/.test(normalizeKeyword(qualifier));
  const keyword = normalizeKeyword(name);
  const nameMatch = MATCHES_BY_KEYWORD.get(keyword);
  if (nameMatch?.field === 'startTime' && hasDurationUnit) return { field: 'duration', rank: 0 };
  return MATCHES_BY_KEYWORD.get(normalizeKeyword(header)) ?? nameMatch;
}

export function matchColumns(headers: readonly string[]): ColumnMapping {
  const bestColumns = new Map<Field, { columnIndex: number; rank: number }>();
  for (const [columnIndex, header] of headers.entries()) {
    const match = matchHeader(header);
    if (match && match.rank < (bestColumns.get(match.field)?.rank ?? Infinity)) {
      bestColumns.set(match.field, { columnIndex, rank: match.rank });
    }
  }
  const mapping = headers.map((): Field | undefined => undefined);
  for (const [field, { columnIndex }] of bestColumns) mapping[columnIndex] = field;
  return mapping;
}
