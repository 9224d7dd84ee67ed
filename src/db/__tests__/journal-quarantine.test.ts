import { buildGame } from '../../../test/support/builders';
import {
  buildSketch,
  createMemoryDevice,
  JOURNAL_KEYS,
  restartDevice,
  saveRecord,
} from '../../../test/support/memory-device';
import { createJournal } from '../../core/journal';

const DAMAGED_JSON = '[{"content":"half a note';
const restoreJournal = (store) => store.replaceJournal(async () => createJournal([buildGame()]));
let device;

async function openDamagedStore(keyText) {
  device = createMemoryDevice();
  const game = buildGame({ id: 'bb-1', drawingId: 'drawing-1' });
  await saveRecord(await device.openStore(), game, buildSketch());
  device.storage.values.set(device.findKeys(keyText)[0], DAMAGED_JSON);
  device = restartDevice(device);
  return device.openStore();
}

describe.each([
  ['keepReadableData', (store) => store.keepReadableData()],
  ['replaceJournal', restoreJournal],
])('after %s resolves damage', (_method, resolveDamage) => {
  test.each(['/page/', '/head'])('the %s value outlives commits and sweeps', async (keyText) => {
    const store = await openDamagedStore(keyText);
    await resolveDamage(store);
    await saveRecord(store, buildGame({ id: 'bb-2' }));
    await restoreJournal(store);
    await device.openStore();
    expect([...device.storage.values.values()]).toContain(DAMAGED_JSON);
  });

  test('the drawing of an unreadable record is kept', async () => {
    await resolveDamage(await openDamagedStore('/page/'));
    await device.openStore();
    expect([...device.drawingStore.pngs.keys()]).toEqual(['drawing-1']);
  });

  test.each(['/page/', '/head'])('deleteAllData removes the %s value', async (keyText) => {
    const store = await openDamagedStore(keyText);
    await resolveDamage(store);
    await store.deleteAllData();
    expect(device.findKeys('')).toEqual([JOURNAL_KEYS.head]);
    expect(device.drawingStore.pngs.size).toBe(0);
  });
});

test('a failed restore removes nothing from a damaged journal', async () => {
  const store = await openDamagedStore('/page/');
  const previousValues = new Map(device.storage.values);
  const restoring = store.replaceJournal(() => Promise.reject(new Error('Missing chunk')));
  await expect(restoring).rejects.toThrow('Missing chunk');
  expect(device.storage.values).toEqual(previousValues);
});

test('deleteAllData rejects when a PNG cannot be removed', async () => {
  const store = await openDamagedStore('/page/');
  device.drawingStore.failRemovals();
  await expect(store.deleteAllData()).rejects.toThrow('Simulated remove failure');
});
