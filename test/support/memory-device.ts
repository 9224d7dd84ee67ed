import { randomUUID } from 'node:crypto';

import { writeJournal, type JournalSeed } from '../../dev/write-journal';
import type { Sketch } from '../../src/core/drawings';
import type { JournalRecord } from '../../src/core/records';
import { createJournalKeys } from '../../src/db/journal-keys';
import { createJournalStore } from '../../src/db/journal-store';
import type { JournalStore, JournalStoreDependencies } from '../../src/db/journal-store-types';
import { createMemoryDrawingStore } from '../doubles/memory-drawing-store';
import { createMemoryStorage } from '../doubles/memory-storage';

export const UID = 'uid-1';
export const JOURNAL_KEYS = createJournalKeys(UID);

export function buildSketch(x = 0.5): Sketch {
  return { background: 'court', strokes: [{ color: '#0E1729', width: 0.01, points: [[x, 0.5]] }] };
}

/** Not an image, but distinct for each sketch. */
export function renderFakePng(sketch: Sketch): string {
  return Buffer.from(JSON.stringify(sketch)).toString('base64');
}

export type MemoryDevice = ReturnType<typeof createMemoryDevice>;

/** The storage of one running app process. */
export function createMemoryDevice(
  storage = createMemoryStorage(),
  drawingStore = createMemoryDrawingStore(),
) {
  const reportedErrors: unknown[] = [];

  const createStore = (overrides?: Partial<JournalStoreDependencies>) =>
    createJournalStore({
      uid: UID,
      storage,
      drawingStore,
      renderPng: renderFakePng,
      generateId: randomUUID,
      reportError: (error) => void reportedErrors.push(error),
      ...overrides,
    });

  /** Loads a store and waits for its sweep. */
  async function openStore(overrides?: Partial<JournalStoreDependencies>) {
    const store = createStore(overrides);
    await store.load();
    await store.runExclusive(async () => undefined);
    return store;
  }

  const findKeys = (text: string) => [...storage.values.keys()].filter((key) => key.includes(text));

  return { storage, drawingStore, reportedErrors, createStore, openStore, findKeys };
}

/** Copies the stored data into a new process that has no simulated failures. */
export function restartDevice({ storage, drawingStore }: MemoryDevice): MemoryDevice {
  return createMemoryDevice(
    createMemoryStorage(storage.values),
    createMemoryDrawingStore(drawingStore.pngs),
  );
}

export async function readStateAfterRestart(device: MemoryDevice) {
  return (await restartDevice(device).openStore()).getState();
}

/** `sketch` is stored under `record.drawingId`. */
export function saveRecord(store: JournalStore, record: JournalRecord, sketch?: Sketch) {
  const newDrawing = sketch && { id: record.drawingId!, sketch };
  return store.commit(() => ({ putRecords: [record] }), { newDrawing });
}

export function storeJournal(store: JournalStore, seed: JournalSeed) {
  return writeJournal(store, seed, renderFakePng);
}
