import * as fc from 'fast-check';

import { buildCycle, buildGame } from '../../../test/support/builders';
import { exportCsv, importCsv } from '../../../test/support/spreadsheet/import-csv';
import { createJournal } from '../../core/journal';
import { MAX_MATCH_COUNT, MAX_PINNED_COUNT, TEAM_COUNT_RANGE } from '../../core/limits';
import { OUTCOMES } from '../../core/records';
import { isBlank } from '../../core/text';

const CYCLE = buildCycle();
const SYNTAX_FRAGMENTS = [
  ...'",;\t\r\n =+-@\'\u00A0\uFEFF\0',
  '\r\n',
  '6-4',
  'n/a',
  'Date',
  'e\u0301',
  '무릎',
  '🙋🏽‍♀️',
];

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS) }),
);
const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const timestamp = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createMatches(round) {
  const outcome = makeOptional(fc.constantFrom(...OUTCOMES));
  // The form never saves a match without content.
  const match = fc
    .record({ partner: text, opponents: text, score: text, round, outcome })
    .filter((values) => Object.values(values).some(Boolean));
  return makeOptional(fc.array(match, { minLength: 1, maxLength: MAX_MATCH_COUNT, size: 'max' }));
}

const baseFields = {
  id: fc.uuid({ version: 4 }),
  date: timestamp.map((value) => value.slice(0, 10)),
  startTime: fc.oneof(
    fc.constant(''),
    timestamp.map((value) => value.slice(11, 16)),
  ),
  rememberNext: text,
  drawingId: makeOptional(fc.uuid()),
  createdAt: timestamp,
  updatedAt: timestamp,
};
const lessonFields = {
  ...baseFields,
  durationMin: fc.nat(600),
  coaching: text,
  feeling: text,
  cycleId: fc.constant(CYCLE.id),
};
const gameFields = { ...baseFields, durationMin: fc.nat(10_080), place: text, content: text };

const record = fc.oneof(
  fc.record({
    ...lessonFields,
    kind: fc.constant('regular'),
    sessionNumber: fc.constant(1),
    missed: makeOptional(fc.constant(true)),
  }),
  fc.record({ ...lessonFields, kind: fc.constant('makeup') }),
  fc.record({ ...gameFields, kind: fc.constant('game'), matches: createMatches(fc.constant('')) }),
  fc.record({
    ...gameFields,
    kind: fc.constant('tournament'),
    matches: createMatches(text),
    name: text.filter((name) => !isBlank(name)),
    organizer: text,
    finalResult: text,
    teamCount: makeOptional(fc.integer(TEAM_COUNT_RANGE)),
  }),
);

function pinFirstCues(records) {
  return records.map((values, index) => {
    const isPinned = index < MAX_PINNED_COUNT && !isBlank(values.rememberNext);
    return { ...values, pinnedAt: isPinned ? values.updatedAt : undefined };
  });
}

test('an exported journal imports with every field but cycle, session number and drawing', async () => {
  const journals = fc
    .uniqueArray(record, { minLength: 1, selector: ({ id }) => id })
    .map((records) => createJournal(pinFirstCues(records), [CYCLE]));
  const omittedFields = { cycleId: undefined, sessionNumber: undefined, drawingId: undefined };

  await fc.assert(
    fc.asyncProperty(journals, async (original) => {
      const { journal } = await importCsv(exportCsv(original));
      expect(journal.records).toEqual(
        original.records.map((values) => ({ ...values, ...omittedFields })),
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a note with a comma, quotes and a line break, imported twice, is one record', async () => {
  const content = 'low, then "lob"\nclose in';
  const csv = exportCsv(createJournal([buildGame({ content })]));
  const { journal } = await importCsv(csv);
  expect((await importCsv(csv, { journal })).journal.records).toMatchObject([{ content }]);
});
