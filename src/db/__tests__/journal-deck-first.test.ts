import { buildGame } from '../../../test/support/builders';
import { generateJournal } from '../../../test/support/generate-journal';
import { createMemoryDevice } from '../../../test/support/memory-device';
import { selectCards } from '../../core/cues';

const { journal } = generateJournal({ seed: 1, recordCount: 600, today: '2027-01-08' });

/** Starts loading a stored journal, and resolves when the store first publishes a state. */
async function startLoading() {
  const device = createMemoryDevice();
  await (await device.openStore()).replaceJournal(async () => journal);
  const store = device.createStore();
  const firstState = await new Promise((resolve) => {
    store.subscribe(() => resolve(store.getState()));
    store.load();
  });
  return { device, store, firstState };
}

test('the whole deck is published before the rest of the journal is read', async () => {
  const { firstState } = await startLoading();
  expect(firstState.journal.records.length).toBeLessThan(200);
  expect(selectCards(firstState.journal)).toEqual(selectCards(journal));
});

test('a commit requested while only the deck is loaded keeps every record', async () => {
  const { device, store } = await startLoading();
  expect(store.getState().status).toBe('loading');
  await store.commit(() => ({ putRecords: [buildGame()] }));
  expect((await device.openStore()).getState().journal.records).toHaveLength(601);
});
