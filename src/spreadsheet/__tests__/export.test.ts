import { parse } from 'papaparse';

import { createMemoryCacheFiles } from '../../../test/doubles/memory-cache-files';
import { buildCycle, buildGame, buildLesson, buildMatch } from '../../../test/support/builders';
import { exportCsv } from '../../../test/support/spreadsheet/import-csv';
import { createJournal, EMPTY_JOURNAL } from '../../core/journal';
import { writeExportFile } from '../export-file';

const exportRow = (record, cycles = []) =>
  parse(exportCsv(createJournal([record], cycles)), { header: true }).data[0];

test('starts with a BOM and ends rows with CRLF, as Excel expects', () => {
  expect(exportCsv(createJournal([buildGame()]))).toMatch(/^\uFEFFDate,Type,.*\r\n.*\r\n$/);
});

test.each([
  '=1+1',
  '+ spin',
  '- low\n- wide',
  '@net',
  '\t=1',
  '007',
  '1/4',
  'May 3',
  '6 pm',
  '$20',
  'true',
  "'=1",
])('marks the note %j as text', (content) =>
  expect(exportRow(buildGame({ content }))['What happened']).toBe(`'${content}`),
);

test('marks a one-set score as text, which a spreadsheet would read as a date', () => {
  const matches = [buildMatch({ score: '6-4 6-2' }), buildMatch({ score: '6-4', outcome: 'win' })];
  expect(exportRow(buildGame({ matches }))).toMatchObject({
    'Match 1 score': '6-4 6-2',
    'Match 2 score': "'6-4",
    'Match 2 outcome': 'Win',
  });
});

test('describes the cycle of a lesson', () => {
  const cycle = buildCycle({ title: 'Spring pack', totalSessions: 8 });
  expect(exportRow(buildLesson({ cycleId: cycle.id, sessionNumber: 3 }), [cycle])).toMatchObject({
    Cycle: 'Spring pack',
    'Cycle sessions': '8',
    'Session number': '3',
  });
});

describe('writeExportFile', () => {
  const createInput = (journal, status = 'ready') => ({
    uid: 'uid',
    state: { status, journal },
    cacheFiles: createMemoryCacheFiles(),
  });

  test('a second export replaces the first file', async () => {
    const input = createInput(createJournal(Array.from({ length: 1001 }, () => buildGame())));
    await writeExportFile(input);
    const csv = await input.cacheFiles.readText(await writeExportFile(input));
    expect(parse(csv, { header: true, skipEmptyLines: true }).data).toHaveLength(1001);
  });

  test('refuses an empty journal', async () => {
    await expect(writeExportFile(createInput(EMPTY_JOURNAL))).rejects.toThrow('No records');
  });

  test('refuses a damaged journal', async () => {
    const input = createInput(createJournal([buildGame()]), 'damaged');
    await expect(writeExportFile(input)).rejects.toThrow('could not be read');
  });
});
