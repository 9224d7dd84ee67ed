import { cycleSchema, recordSchema } from '../../../src/backup/journal-schema';
import { findActiveCycle, getCycleProgress } from '../../../src/core/cycles';
import { addDays } from '../../../src/core/dates';
import { suggestOutcome } from '../../../src/core/score';
import { buildDemoJournal } from '../demo-journal';

const TODAY = '2027-03-15';
const { journal, sketches } = buildDemoJournal(TODAY);

describe.each([0, 1, 2, 3, 4, 5, 6].map((dayCount) => addDays(TODAY, dayCount)))(
  'built on %s',
  (today) => {
    const dates = buildDemoJournal(today).journal.records.map((record) => record.date);

    test('the newest record is from the last two days', () => {
      expect([addDays(today, -1), addDays(today, -2)]).toContain(dates[0]);
    });

    test('no day has two records', () => {
      expect(new Set(dates).size).toBe(dates.length);
    });
  },
);

test('every record and cycle is valid in a backup', () => {
  const records = journal.records.map((record) => ({ ...record, drawingId: undefined }));
  expect(recordSchema.array().parse(records)).toEqual(records);
  expect(cycleSchema.array().parse(journal.cycles)).toEqual(journal.cycles);
});

test('two cycles are completed and the last is active', () => {
  expect(journal.cycles.map((cycle) => cycle.status)).toEqual(['completed', 'completed', 'active']);
});

test('the active cycle owes a makeup', () => {
  expect(getCycleProgress(journal, findActiveCycle(journal)).makeupsOwed).toBe(1);
});

test('every sketch belongs to exactly one record', () => {
  const drawingIds = journal.records.flatMap((record) => record.drawingId ?? []);
  expect(drawingIds.sort()).toEqual([...sketches.keys()].sort());
});

test('every outcome agrees with its score', () => {
  const matches = journal.records.flatMap((record) => record.matches ?? []);
  expect(matches.map((match) => suggestOutcome(match.score))).toEqual(
    matches.map((match) => match.outcome),
  );
});
