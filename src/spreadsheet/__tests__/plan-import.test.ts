import { buildCycle, buildGame, buildLesson, TIMESTAMP } from '../../../test/support/builders';
import { exportCsv, importCsv } from '../../../test/support/spreadsheet/import-csv';
import { buildMessySheet } from '../../../test/support/spreadsheet/messy-sheet';
import { createJournal } from '../../core/journal';

const UUID = '3f2a9c1e-7b4d-4e8a-9c3b-1d5e7f9a2b4c';
const buildCsv = (...rows) =>
  ['Date,Type,Notes,ID', ...rows.map(([note, id = '']) => `2026-04-03,Game,${note},${id}`)].join(
    '\n',
  );

test('a repeated import adds nothing', async () => {
  const csv = buildMessySheet(1200, '2026-12-31');
  const { journal } = await importCsv(csv);
  expect(await importCsv(csv, { journal })).toMatchObject({ newRecords: [], duplicateCount: 1200 });
});

test('identical rows are matched by how often they occur', async () => {
  const { journal } = await importCsv(buildCsv(['a'], ['a']));
  const plan = await importCsv(buildCsv(['a'], ['a'], ['a']), { journal });
  expect(plan).toMatchObject({ newRecords: [{ content: 'a' }], duplicateCount: 2 });
});

test('a row with a stored id leaves the edited record unchanged', async () => {
  const journal = createJournal([buildGame({ id: UUID, content: 'edited' })]);
  expect((await importCsv(buildCsv(['original', UUID]), { journal })).journal).toEqual(journal);
});

test('a record matched by id is not also matched by content', async () => {
  const { journal } = await importCsv(buildCsv(['a', UUID]));
  expect((await importCsv(buildCsv(['a'], ['a', UUID]), { journal })).newRecords).toHaveLength(1);
});

test('a copied row that was edited but kept its id is reported', async () => {
  expect(await importCsv(buildCsv(['a', UUID], ['b', UUID]))).toMatchObject({
    newRecords: [{ content: 'a' }],
    problems: [{ lineNumber: 3, message: expect.stringContaining('same ID') }],
  });
});

test('an upper-case id is stored in lower case', async () => {
  expect((await importCsv(buildCsv(['a', UUID.toUpperCase()]))).newRecords[0].id).toBe(UUID);
});

test.each(['17', '../head', ''])('the id %j is replaced by a UUID', async (id) => {
  expect((await importCsv(buildCsv(['a', id]))).newRecords[0].id).toMatch(/^[0-9a-f-]{36}$/);
});

test('imported lessons join no cycle', async () => {
  const cycle = buildCycle();
  const csv = exportCsv(
    createJournal([buildLesson({ cycleId: cycle.id, sessionNumber: 1 })], [cycle]),
  );
  const { journal } = await importCsv(csv, { journal: createJournal([], [cycle]) });
  expect(journal.records[0]).not.toHaveProperty('cycleId');
  expect(journal.cycles).toEqual([cycle]);
});

test('pins past the limit are dropped, and their records kept', async () => {
  const buildPinnedGames = (cues) =>
    createJournal(cues.map((rememberNext) => buildGame({ rememberNext, pinnedAt: TIMESTAMP })));
  const csv = exportCsv(buildPinnedGames(['c', 'd', 'e']));
  const { journal } = await importCsv(csv, { journal: buildPinnedGames(['a', 'b']) });
  expect(journal.records).toHaveLength(5);
  expect(journal.records.filter((record) => record.pinnedAt)).toHaveLength(3);
});
