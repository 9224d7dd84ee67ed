import { Directory, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

import { fileDrawingStore } from '../../src/db/file-drawing-store';
import { renderSketchPng } from '../../src/drawing/render-png';
import { createMemoryDrawingStore } from '../doubles/memory-drawing-store';

const COURT_PNG = renderSketchPng({ background: 'court', strokes: [] });
const BLANK_PNG = renderSketchPng({ background: 'blank', strokes: [] });

let id;
beforeEach(() => {
  id = randomUUID();
});

describe.each([
  ['the file DrawingStore', fileDrawingStore],
  ['the in-memory DrawingStore', createMemoryDrawingStore()],
])('%s', (_name, store) => {
  test('returns the PNG that was put', async () => {
    await store.put(id, COURT_PNG);

    expect(await store.get(id)).toBe(COURT_PNG);
  });

  test('returns undefined for an unknown id', async () => {
    expect(await store.get(id)).toBeUndefined();
  });

  test('replaces the PNG of an existing id', async () => {
    await store.put(id, COURT_PNG);
    await store.put(id, BLANK_PNG);

    expect(await store.get(id)).toBe(BLANK_PNG);
  });

  test('removes only the given id', async () => {
    const otherId = randomUUID();
    await store.put(id, COURT_PNG);
    await store.put(otherId, BLANK_PNG);

    await store.remove(id);

    expect(await store.get(id)).toBeUndefined();
    expect(await store.get(otherId)).toBe(BLANK_PNG);
  });

  test('accepts the removal of an unknown id', async () => {
    await expect(store.remove(id)).resolves.toBeUndefined();
  });
});

test('the file DrawingStore finds a PNG after the document directory has moved', async () => {
  await fileDrawingStore.put(id, COURT_PNG);
  const movedDirectory = new Directory(Paths.cache, 'moved-documents');
  movedDirectory.create();
  await new Directory(Paths.document, 'drawings').move(movedDirectory);
  expect(await fileDrawingStore.get(id)).toBeUndefined();

  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(await fileDrawingStore.get(id)).toBe(COURT_PNG);
});
