import type { Timestamp } from './dates';
import type { Draft } from './draft';
import { parseSketch, serializeSketch, type Sketch } from './drawings';
import { findRecord, type Journal } from './journal';
import { BLANK_FORM_VALUES, type RecordFormValues } from './record-form';
import type { RecordType } from './records';

/** Everything that the record editor holds. */
export interface EditorContent {
  /** Assigned when the form opens, so that saving twice stores one record. */
  id: string;
  type: RecordType;
  isNew: boolean;
  values: RecordFormValues;
  sketch: Sketch | undefined;
}

export function omitEmptySketch(sketch: Sketch | undefined): Sketch | undefined {
  return sketch?.strokes.length ? sketch : undefined;
}

export function toDraft({ id, type, isNew, values, sketch }: EditorContent, now: Timestamp): Draft {
  return {
    id,
    recordType: type,
    editingId: isNew ? undefined : id,
    formJson: JSON.stringify(values),
    ...(sketch && serializeSketch(sketch)),
    updatedAt: now,
  };
}

export function parseDraft(journal: Journal, draft: Draft): EditorContent {
  const { id, recordType, formJson, background, strokesJson } = draft;
  return {
    id,
    type: recordType,
    // The edited record may have been deleted, or the new one saved, since the draft was written.
    isNew: findRecord(journal, id) === undefined,
    values: { ...BLANK_FORM_VALUES, ...(JSON.parse(formJson) as Partial<RecordFormValues>) },
    sketch:
      background && strokesJson
        ? omitEmptySketch(parseSketch({ background, strokesJson }))
        : undefined,
  };
}
