import { unparse } from 'papaparse';

import type { Journal, LessonCycle } from '../core/journal';
import { listMatches } from '../core/record-details';
import { LONG_TYPE_LABELS, OUTCOME_LABELS } from '../core/record-labels';
import { getRecordType, isLesson, type JournalRecord } from '../core/records';
import { getFieldDefinition, getMatchField, MATCH_KEYS, type Field } from './fields';
import { flattenRecord, TEXT_FIELDS, type FlatRecord } from './flat-record';
import { escapeText } from './text-escape';

// Excel reads a CSV as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
const ROWS_PER_CHUNK = 1000;

interface ExportColumn {
  header: string;
  getCell(record: JournalRecord): string | number | undefined;
}

function createColumn(field: Field, getCell: ExportColumn['getCell']): ExportColumn {
  return { header: getFieldDefinition(field).label, getCell };
}

function createPropertyColumn(field: Field & Exclude<keyof FlatRecord, 'missed'>): ExportColumn {
  return createColumn(field, (record) => flattenRecord(record)[field]);
}

function createMatchColumns(matchIndex: number): ExportColumn[] {
  return MATCH_KEYS.map((key) =>
    createColumn(getMatchField(matchIndex, key), (record) => {
      const match = listMatches(record)[matchIndex];
      if (key === 'outcome') return match?.outcome && OUTCOME_LABELS[match.outcome];
      return match && escapeText(match[key]);
    }),
  );
}

function createCycleColumns(cycles: readonly LessonCycle[]): ExportColumn[] {
  const cyclesById = new Map(cycles.map((cycle) => [cycle.id, cycle]));
  const findCycle = (record: JournalRecord) =>
    isLesson(record) && record.cycleId ? cyclesById.get(record.cycleId) : undefined;
  return [
    { header: 'Cycle', getCell: (record) => escapeText(findCycle(record)?.title ?? '') },
    { header: 'Cycle start', getCell: (record) => findCycle(record)?.startDate },
    { header: 'Cycle sessions', getCell: (record) => findCycle(record)?.totalSessions },
    { header: 'Session number', getCell: (record) => flattenRecord(record).sessionNumber },
  ];
}

function createColumns({ records, cycles }: Journal): ExportColumn[] {
  const matchCount = records.reduce((max, record) => Math.max(max, listMatches(record).length), 1);
  return [
    createPropertyColumn('date'),
    createColumn('type', (record) => LONG_TYPE_LABELS[getRecordType(record)]),
    createPropertyColumn('startTime'),
    createColumn('duration', (record) => record.durationMin),
    ...TEXT_FIELDS.map((field) =>
      createColumn(field, (record) => escapeText(flattenRecord(record)[field] ?? '')),
    ),
    createPropertyColumn('teamCount'),
    createColumn('missed', (record) => flattenRecord(record).missed && 'Yes'),
    ...createCycleColumns(cycles),
    { header: 'Has drawing', getCell: (record) => record.drawingId && 'Yes' },
    ...Array.from({ length: matchCount }, (_, index) => createMatchColumns(index)).flat(),
    ...(['pinnedAt', 'createdAt', 'updatedAt', 'id'] as const).map(createPropertyColumn),
  ];
}

/** Yields the CSV in chunks, so that a large journal is never held as one string. */
export function* generateCsvChunks(journal: Journal): Generator<string> {
  const columns = createColumns(journal);
  yield BYTE_ORDER_MARK + unparse([columns.map((column) => column.header)]) + NEWLINE;
  for (let offset = 0; offset < journal.records.length; offset += ROWS_PER_CHUNK) {
    const rows = journal.records
      .slice(offset, offset + ROWS_PER_CHUNK)
      .map((record) => columns.map((column) => column.getCell(record)));
    // Quoted throughout: a reader that also splits at ";" or tab would otherwise start a new cell.
    yield unparse(rows, { newline: NEWLINE, quotes: (cell) => cell !== '' }) + NEWLINE;
  }
}
