import { getTimestamp } from '../core/dates';
import { serializeSketch, type Sketch } from '../core/drawings';
import type { EditorContent } from '../core/editor-content';
import { findRecord } from '../core/journal';
import { planSaveRecord } from '../core/record-changes';
import { toRecord } from '../core/record-form';
import { ignoreCorruptRow } from '../db/drawing-repository';
import type { JournalStore } from '../db/journal-store-types';
import { generateId } from '../device/crypto';

async function isStoredSketch(
  store: JournalStore,
  drawingId: string | undefined,
  sketch: Sketch | undefined,
): Promise<boolean> {
  const stored = drawingId ? await store.readDrawing(drawingId).catch(ignoreCorruptRow) : undefined;
  const edited = sketch && serializeSketch(sketch);
  return stored?.strokesJson === edited?.strokesJson && stored?.background === edited?.background;
}

/** Commits the record and its drawing together. A changed drawing gets a new id. */
export async function saveRecord(
  store: JournalStore,
  { id, type, values, sketch }: EditorContent,
): Promise<void> {
  const storedDrawingId = findRecord(store.getState().journal, id)?.drawingId;
  const isDrawingUnchanged = await isStoredSketch(store, storedDrawingId, sketch);
  const newDrawing = sketch && !isDrawingUnchanged ? { id: generateId(), sketch } : undefined;
  const drawingId = isDrawingUnchanged ? storedDrawingId : newDrawing?.id;

  await store.commit(
    (journal) => {
      const previous = findRecord(journal, id);
      return planSaveRecord(
        journal,
        toRecord({ id, type, values, drawingId, previous, now: getTimestamp() }),
      );
    },
    { newDrawing },
  );
}
