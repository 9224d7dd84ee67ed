import { getTimestamp } from '../core/dates';
import {
  getPngPath,
  parseSketch,
  serializeSketch,
  type Base64Png,
  type Drawing,
  type Sketch,
} from '../core/drawings';
import { UserFacingError } from '../core/errors';
import { createJournalKeys } from './journal-keys';
import type { AddDrawing, JournalStoreDependencies } from './journal-store-types';
import { createStoredValue } from './stored-value';

/** For `catch`: a corrupt row must not block edits and backups forever. A failed read rethrows. */
export function ignoreCorruptRow(error: unknown): undefined {
  if (!(error instanceof SyntaxError)) throw error;
}

/** Reads and writes a drawing's two halves: its row and its PNG. */
export function createDrawingRepository(dependencies: JournalStoreDependencies) {
  const { uid, storage, drawingStore, renderPng, generateId, reportError } = dependencies;
  const keys = createJournalKeys(uid);
  const getRow = (id: string) => createStoredValue<Drawing>(storage, keys.getDrawingKey(id));

  async function writeDrawing(row: Omit<Drawing, 'pngPath'>, getPng: () => Base64Png) {
    const { id, background, strokesJson, updatedAt } = row;
    try {
      const png = getPng();
      // The row is written first because the sweep finds a leftover PNG only through its row.
      await getRow(id).write({ id, background, strokesJson, pngPath: getPngPath(id), updatedAt });
      await drawingStore.put(id, png);
    } catch (cause) {
      throw new UserFacingError('Could not save drawing', { cause });
    }
  }

  function writeSketch(id: string, sketch: Sketch): Promise<void> {
    const row = { id, ...serializeSketch(sketch), updatedAt: getTimestamp() };
    return writeDrawing(row, () => renderPng(sketch));
  }

  const addDrawing: AddDrawing = async (drawing, png) => {
    const id = generateId();
    await writeDrawing({ ...drawing, id }, () => png);
    return id;
  };

  const readDrawing = (id: string) => getRow(id).read();

  async function readDrawingPng(id: string): Promise<Base64Png | undefined> {
    const png = await drawingStore.get(id).catch(reportError);
    if (png) return png;
    const drawing = await readDrawing(id);
    return drawing && renderPng(parseSketch(drawing));
  }

  return { writeSketch, addDrawing, readDrawing, readDrawingPng };
}
