import { buildGame, TIMESTAMP } from '../../../test/support/builders';
import { interruptEachWrite } from '../../../test/support/interrupt-writes';
import {
  buildSketch,
  createMemoryDevice,
  JOURNAL_KEYS,
  readStateAfterRestart,
  saveRecord,
  UID,
} from '../../../test/support/memory-device';
import { createDraftStore } from '../draft-store';
import { eraseAccountData } from '../erase-account-data';

// UID is a prefix of it, which a careless key filter would confuse.
const OTHER_UID = `${UID}0`;
const game = buildGame({ id: 'ab-1', drawingId: 'drawing-1' });
const draft = { id: 'draft-1', recordType: 'game', formJson: '{}', updatedAt: TIMESTAMP };
let device;

const openDrafts = (uid) => createDraftStore({ ...device, uid, reportError: jest.fn() });

beforeEach(async () => {
  device = createMemoryDevice();
  await saveRecord(await device.openStore(), game, buildSketch());
  await openDrafts(UID).write(draft);
});

describe('two accounts on one phone', () => {
  test('the second sees neither the record nor the draft of the first', async () => {
    expect((await device.openStore({ uid: OTHER_UID })).getState().journal.records).toEqual([]);
    expect(await openDrafts(OTHER_UID).read()).toBeUndefined();
  });

  test('the first finds its data after the second deletes all of its own', async () => {
    await (await device.openStore({ uid: OTHER_UID })).deleteAllData();
    await openDrafts(OTHER_UID).remove();
    expect((await device.openStore()).getState().journal.records).toEqual([game]);
    expect(device.drawingStore.pngs.has('drawing-1')).toBe(true);
    expect(await openDrafts(UID).read()).toEqual(draft);
  });
});

test('stores from two sign-ins of one account lose no commit', async () => {
  const [previousStore, currentStore] = [await device.openStore(), await device.openStore()];
  await Promise.all([
    saveRecord(previousStore, buildGame({ id: 'ab-2' })),
    saveRecord(currentStore, buildGame({ id: 'ab-3' })),
    previousStore.markBackedUp(1),
  ]);
  expect((await readStateAfterRestart(device)).journal.records).toHaveLength(3);
});

describe('eraseAccountData', () => {
  const eraseAccount = (target) => eraseAccountData({ ...target, uid: UID });
  const countItems = ({ storage, drawingStore }) => storage.values.size + drawingStore.pngs.size;

  test('keeps exactly the keys and PNGs of another account', async () => {
    const otherStore = await device.openStore({ uid: OTHER_UID });
    await saveRecord(otherStore, buildGame({ drawingId: 'other' }), buildSketch());
    const otherKeys = device.findKeys(OTHER_UID);
    await eraseAccount(device);
    expect(device.findKeys('')).toEqual(otherKeys);
    expect([...device.drawingStore.pngs.keys()]).toEqual(['other']);
  });

  test.each(['{"format":2}', '{"for'])('removes everything when the head is %s', async (json) => {
    device.storage.values.set(JOURNAL_KEYS.head, json);
    await eraseAccount(device);
    expect(countItems(device)).toBe(0);
  });

  test('completes when repeated after an interruption at any write', async () => {
    const devices = await interruptEachWrite(device, eraseAccount);
    expect(devices.map(countItems)).toEqual([5, 4, 3, 2, 1, 0]);
    await Promise.all(devices.map(eraseAccount));
    expect(devices.map(countItems)).toEqual([0, 0, 0, 0, 0, 0]);
  });

  test('leaves an open store able to start a new journal', async () => {
    const store = await device.openStore();
    const newGame = buildGame({ id: 'cd-1' });
    await eraseAccount(device);
    await saveRecord(store, newGame);
    const state = await readStateAfterRestart(device);
    expect(state).toMatchObject({ status: 'ready', journal: { records: [newGame] } });
  });
});
