import { serializeSketch, type Base64Png, type Sketch } from '../src/core/drawings';
import { createJournal, type Journal } from '../src/core/journal';
import type { JournalRecord } from '../src/core/records';
import type { JournalStore } from '../src/db/journal-store-types';

export interface JournalSeed {
  journal: Journal;
  /** By the `drawingId` of a record. The store assigns each drawing a new id. */
  sketches: ReadonlyMap<string, Sketch>;
}

export function writeJournal(
  store: JournalStore,
  { journal, sketches }: JournalSeed,
  renderPng: (sketch: Sketch) => Base64Png | Promise<Base64Png>,
): Promise<void> {
  return store.replaceJournal(async (addDrawing) => {
    const records: JournalRecord[] = [];
    for (const record of journal.records) {
      const sketch = record.drawingId && sketches.get(record.drawingId);
      if (sketch) {
        const drawing = { ...serializeSketch(sketch), updatedAt: record.updatedAt };
        records.push({ ...record, drawingId: await addDrawing(drawing, await renderPng(sketch)) });
      } else {
        records.push(record);
      }
    }
    return createJournal(records, journal.cycles);
  });
}
