import { buildCycle, buildGame, buildLesson, TIMESTAMP } from '../../../test/support/builders';
import { generateJournal } from '../../../test/support/generate-journal';
import { interruptEachWrite } from '../../../test/support/interrupt-writes';
import {
  buildSketch,
  createMemoryDevice,
  JOURNAL_KEYS,
  restartDevice,
  saveRecord,
  storeJournal,
} from '../../../test/support/memory-device';
import { planAdjustSessions } from '../../core/cycle-changes';
import { planDeleteRecord, planSaveRecord } from '../../core/record-changes';
import { MAX_VALUE_BYTES } from '../value-size';

const cycle = buildCycle({ totalSessions: 4 });
const lessons = [1, 2, 3, 4].map((day) =>
  buildLesson({ id: `a${day}`, date: `2027-01-0${day}`, cycleId: cycle.id, sessionNumber: day }),
);
const game = buildGame({ id: 'b1', drawingId: 'old-drawing' });
const newGame = buildGame({ id: 'c1' });
const backup = generateJournal({ seed: 1, recordCount: 90, drawingCount: 3, today: '2027-01-08' });
const importedGames = backup.journal.records.map(({ id }) => buildGame({ id }));

const commitPlan = (store, plan, ...args) => store.commit((journal) => plan(journal, ...args));
const saveDrawing = (store, record) =>
  saveRecord(store, { ...record, drawingId: 'new-drawing' }, buildSketch(0.9));

const COMMITS = {
  'saving a game': (store) => saveRecord(store, newGame),
  'adding a drawing': (store) => saveDrawing(store, newGame),
  'changing a drawing': (store) => saveDrawing(store, game),
  'removing a drawing': (store) => saveRecord(store, { ...game, drawingId: undefined }),
  'deleting a record with a drawing': (store) => commitPlan(store, planDeleteRecord, game.id),
  'completing a cycle': (store) => commitPlan(store, planSaveRecord, lessons[3]),
  'deleting with renumbering': (store) => commitPlan(store, planDeleteRecord, 'a1', TIMESTAMP),
  'adjusting sessions': (store) => commitPlan(store, planAdjustSessions, cycle.id, 8, TIMESTAMP),
  'splitting a page': (store) => saveRecord(store, { ...game, place: 'x'.repeat(MAX_VALUE_BYTES) }),
  'marking a backup': (store) => store.markBackedUp(2),
  'deleting all data': (store) => store.deleteAllData(),
  importing: (store) => store.commit(() => ({ putRecords: importedGames })),
  restoring: (store) => storeJournal(store, backup),
};

const INITIAL_STATES = {
  new: async () => undefined,
  async populated(device) {
    const store = await device.openStore();
    await store.commit(() => ({ putRecords: lessons.slice(0, 3), cycles: [cycle] }));
    await saveRecord(store, game, buildSketch(0.1));
  },
  async damaged(device) {
    await INITIAL_STATES.populated(device);
    device.storage.values.set(device.findKeys('page/a2')[0], '[{');
  },
};

/** Launches on `device` and returns the state with the drawings that it references. */
async function readJournal(device) {
  const store = await device.openStore();
  const state = store.getState();
  const drawingIds = state.journal.records.flatMap((record) => record.drawingId ?? []);
  const rows = await Promise.all(drawingIds.map(store.readDrawing));
  return { state, rows, pngs: drawingIds.map((id) => device.drawingStore.pngs.get(id)) };
}

/** Also lists everything stored, so that a stray page, row or PNG is a difference. */
async function readJournalAndKeys(device) {
  const content = await readJournal(device);
  const keys = device.findKeys('').filter((key) => key !== JOURNAL_KEYS.head);
  return { ...content, keys: [...keys, ...device.drawingStore.pngs.keys()].sort() };
}

async function expectAtomicCommit(initialState, runCommit, readContent) {
  const initialDevice = createMemoryDevice();
  await INITIAL_STATES[initialState](initialDevice);
  async function commitOnDevice(device) {
    let idCount = 0;
    await runCommit(await device.openStore({ generateId: () => `drawing-${(idCount += 1)}` }));
    return device;
  }
  const oldContent = await readContent(restartDevice(initialDevice));
  const newContent = await readContent(await commitOnDevice(restartDevice(initialDevice)));
  expect(newContent.state.status).toBe('ready');
  expect(newContent).not.toEqual(oldContent);

  for (const device of await interruptEachWrite(initialDevice, commitOnDevice)) {
    expect([oldContent, newContent]).toContainEqual(await readContent(device));
  }
}

beforeAll(() => void jest.useFakeTimers({ now: new Date(TIMESTAMP) }));

describe('stopping at any write leaves exactly the old or the new journal', () => {
  test.each(Object.keys(COMMITS))('when %s', (name) =>
    expectAtomicCommit('populated', COMMITS[name], readJournalAndKeys),
  );

  test.each(['saving a game', 'adding a drawing', 'importing', 'restoring'])(
    'when %s in a new account',
    (name) => expectAtomicCommit('new', COMMITS[name], readJournalAndKeys),
  );

  // A damaged journal is never swept, so leftover keys are expected.
  test('when restoring over damage', () =>
    expectAtomicCommit('damaged', COMMITS.restoring, readJournal));

  test('when keeping the readable data', () =>
    expectAtomicCommit('damaged', (store) => store.keepReadableData(), readJournal));
});
