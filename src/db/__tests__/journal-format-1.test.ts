import { createMemoryDrawingStore } from '../../../test/doubles/memory-drawing-store';
import { createMemoryStorage } from '../../../test/doubles/memory-storage';
import expected from '../../../test/fixtures/format-1/journal.expected.json';
import fixture from '../../../test/fixtures/format-1/journal.json';
import { createMemoryDevice } from '../../../test/support/memory-device';
import { parseSketch } from '../../core/drawings';

// The fixture stands for journals that are already on phones, so it is never regenerated.
const createFixtureDevice = () =>
  createMemoryDevice(
    createMemoryStorage(Object.entries(fixture.values)),
    createMemoryDrawingStore(Object.entries(fixture.pngs)),
  );

test('a format 1 journal loads with every field', async () => {
  const store = await createFixtureDevice().openStore();
  expect(store.getState()).toEqual(expected.state);
});

test('a format 1 drawing loads with every tool and its PNG', async () => {
  const store = await createFixtureDevice().openStore();
  const { drawingId } = store.getState().journal.records[0];
  expect(parseSketch(await store.readDrawing(drawingId))).toEqual(expected.sketch);
  expect(await store.readDrawingPng(drawingId)).toBe(fixture.pngs[drawingId]);
});

test('the sweep keeps every format 1 value, including the quarantined page', async () => {
  const device = createFixtureDevice();
  await device.openStore();
  expect(Object.fromEntries(device.storage.values)).toEqual(fixture.values);
});
