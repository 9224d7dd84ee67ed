import { buildGame } from '../../../test/support/builders';
import {
  buildSketch,
  createMemoryDevice,
  renderFakePng,
  saveRecord,
} from '../../../test/support/memory-device';
import { serializeSketch } from '../../core/drawings';

const game = buildGame({ drawingId: 'old' });
const editedGame = { ...game, content: 'Edited', drawingId: 'new' };
const [oldSketch, newSketch] = [buildSketch(0.1), buildSketch(0.9)];
let device;
let renderPng;
let store;

beforeEach(async () => {
  device = createMemoryDevice();
  renderPng = jest.fn(renderFakePng);
  store = await device.openStore({ renderPng });
  await saveRecord(store, game, oldSketch);
});

test('the row holds the strokes and a relative PNG path', async () => {
  const expected = { id: 'old', pngPath: 'drawings/old.png', ...serializeSketch(oldSketch) };
  expect(await store.readDrawing('old')).toMatchObject(expected);
});

test.each([
  ['PNG write', () => device.drawingStore.failPuts()],
  ['row write', () => device.storage.failWrites((key) => key.includes('/drawing/'))],
  [
    'PNG render',
    () =>
      renderPng.mockImplementation(() => {
        throw new Error('No surface');
      }),
  ],
])('a failed %s rolls back with "Could not save drawing"', async (_step, injectFailure) => {
  const previousValues = new Map(device.storage.values);
  injectFailure();
  await expect(saveRecord(store, editedGame, newSketch)).rejects.toMatchObject({
    name: 'UserFacingError',
    message: 'Could not save drawing',
  });
  expect(store.getState().journal.records).toEqual([game]);
  expect(device.storage.values).toEqual(previousValues);
  expect([...device.drawingStore.pngs]).toEqual([['old', renderFakePng(oldSketch)]]);
});

test('a failed page write removes the new PNG', async () => {
  device.storage.failWrites((key) => key.includes('/page/'));
  await expect(saveRecord(store, editedGame, newSketch)).rejects.toThrow('Simulated write failure');
  expect([...device.drawingStore.pngs.keys()]).toEqual(['old']);
});

test('changing a drawing removes the previous row and PNG', async () => {
  await saveRecord(store, editedGame, newSketch);
  expect(await store.readDrawingPng('old')).toBeUndefined();
  expect(await store.readDrawingPng('new')).toBe(renderFakePng(newSketch));
});

test('editing only the text keeps the drawing', async () => {
  await saveRecord(store, { ...game, content: 'Edited' });
  expect(device.drawingStore.pngs.has('old')).toBe(true);
});

test('deleting a record removes its row and PNG', async () => {
  await store.commit(() => ({ deleteRecordIds: [game.id] }));
  expect(await store.readDrawingPng('old')).toBeUndefined();
});

test('a drawing is kept while another record references it', async () => {
  await saveRecord(store, buildGame({ drawingId: 'old' }));
  await store.commit(() => ({ deleteRecordIds: [game.id] }));
  expect(device.drawingStore.pngs.has('old')).toBe(true);
});

test('a missing PNG is rendered from its strokes', async () => {
  device.drawingStore.pngs.clear();
  expect(await store.readDrawingPng('old')).toBe(renderFakePng(oldSketch));
});

test('a delete waits for an exclusive task that reads the drawing', async () => {
  const reading = store.runExclusive(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    return store.readDrawingPng('old');
  });
  await store.commit(() => ({ deleteRecordIds: [game.id] }));
  expect(await reading).toBe(renderFakePng(oldSketch));
});
