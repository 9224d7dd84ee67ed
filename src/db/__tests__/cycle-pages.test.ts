import { buildCycle } from '../../../test/support/builders';
import { createMemoryDevice } from '../../../test/support/memory-device';

// Eleven full pages, and one cycle on the twelfth.
const CYCLES = Array.from({ length: 177 }, () => buildCycle({ status: 'completed' }));

let device;
let store;

beforeEach(async () => {
  device = createMemoryDevice();
  store = await device.openStore();
  await store.commit(() => ({ cycles: CYCLES }));
});

const reloadCycles = async () => (await device.openStore()).getState().journal.cycles;

test('cycles keep their order across pages', async () => {
  expect(await reloadCycles()).toEqual(CYCLES);
});

test('deleting the first cycle shifts the others and empties the last page', async () => {
  await store.commit(() => ({ cycles: CYCLES.slice(1) }));
  expect(await reloadCycles()).toEqual(CYCLES.slice(1));
});

test('changing one cycle rewrites one page', async () => {
  const previousKeys = device.findKeys('page/cycles');
  await store.commit(() => ({ cycles: CYCLES.with(20, { ...CYCLES[20], title: 'Renamed' }) }));
  const newKeys = device.findKeys('page/cycles').filter((key) => !previousKeys.includes(key));
  expect(newKeys).toEqual([expect.stringContaining('cycles-0001')]);
});
