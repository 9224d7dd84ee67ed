import { useLocalSearchParams } from 'expo-router';

import { getCurrentHourTime, getToday, isValidDate } from '../../core/dates';
import { parseSketch } from '../../core/drawings';
import { buildDefaultValues } from '../../core/form-defaults';
import { findRecord } from '../../core/journal';
import { toFormValues } from '../../core/record-form';
import { getRecordType, RECORD_TYPES } from '../../core/records';
import { ignoreCorruptRow } from '../../db/drawing-repository';
import { generateId } from '../../device/crypto';
import { useJournal, useJournalStore } from '../../journal/use-journal';
import { NotFoundScreen } from '../fallback/NotFoundScreen';
import { EditorLoader } from './EditorLoader';

export function NewRecordScreen() {
  const params = useLocalSearchParams<{ type: string; date?: string }>();
  const journal = useJournal();
  const type = RECORD_TYPES.find((candidate) => candidate === params.type);
  if (!type) return <NotFoundScreen />;
  const date = params.date && isValidDate(params.date) ? params.date : getToday();
  return (
    <EditorLoader
      key={type}
      loadContent={async () => ({
        id: generateId(),
        type,
        isNew: true,
        values: buildDefaultValues(journal, type, date, getCurrentHourTime()),
        sketch: undefined,
      })}
    />
  );
}

export function EditRecordScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { readDrawing } = useJournalStore();
  const record = findRecord(useJournal(), id);
  if (!record) return <NotFoundScreen subject="record" />;
  return (
    <EditorLoader
      key={id}
      loadContent={async () => {
        const drawing = record.drawingId
          ? await readDrawing(record.drawingId).catch(ignoreCorruptRow)
          : undefined;
        return {
          id,
          type: getRecordType(record),
          isNew: false,
          values: toFormValues(record),
          sketch: drawing && parseSketch(drawing),
        };
      }}
    />
  );
}

export function ResumeDraftScreen() {
  return <EditorLoader />;
}
