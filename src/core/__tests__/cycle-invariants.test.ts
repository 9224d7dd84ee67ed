import * as fc from 'fast-check';

import { buildCycle, buildLesson, TIMESTAMP } from '../../../test/support/builders';
import { planCreateCycle } from '../cycle-changes';
import { getCycleProgress } from '../cycles';
import { UserFacingError } from '../errors';
import { applyChange, createJournal } from '../journal';
import { adjustSessions, CYCLE, deleteRecord, listSessions, saveRecord } from './journal-actions';

const operationArbitrary = fc.record({
  action: fc.constantFrom(
    'add',
    'add',
    'add',
    'changeDate',
    'move',
    'delete',
    'adjust',
    'createCycle',
  ),
  kind: fc.constantFrom('regular', 'regular', 'makeup'),
  recordIndex: fc.nat(30),
  cycleIndex: fc.nat(30),
  date: fc.integer({ min: 10, max: 28 }).map((day) => `2027-01-${day}`),
  totalSessions: fc.integer({ min: 1, max: 5 }),
});

function applyOperation(journal, { action, kind, recordIndex, cycleIndex, date, totalSessions }) {
  const record = journal.records[recordIndex % journal.records.length];
  // One index past the end selects no cycle.
  const cycleId = journal.cycles[cycleIndex % (journal.cycles.length + 1)]?.id;
  if (action === 'add') return saveRecord(journal, buildLesson({ kind, date, cycleId }));
  if (action === 'adjust') return adjustSessions(journal, totalSessions, cycleId);
  if (action === 'createCycle') {
    return applyChange(journal, planCreateCycle(journal, buildCycle({ totalSessions }), TIMESTAMP));
  }
  if (!record) return journal;
  if (action === 'delete') return deleteRecord(journal, record.id);
  return saveRecord(journal, action === 'move' ? { ...record, cycleId } : { ...record, date });
}

function assertAfterEveryOperation(assertInvariant) {
  const property = fc.property(
    fc.array(operationArbitrary, { minLength: 20, maxLength: 40 }),
    (operations) => {
      let journal = createJournal([], [CYCLE]);
      for (const operation of operations) {
        try {
          journal = applyOperation(journal, operation);
        } catch (error) {
          if (!(error instanceof UserFacingError)) throw error;
        }
        assertInvariant(journal);
      }
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 100 });
}

test('at most one cycle is active', () => {
  assertAfterEveryOperation(({ cycles }) => {
    expect(cycles.filter((cycle) => cycle.status === 'active').length).toBeLessThanOrEqual(1);
  });
});

test('session numbers run from 1 to n', () => {
  assertAfterEveryOperation((journal) => {
    for (const cycle of journal.cycles) {
      const numbers = listSessions(journal, cycle.id).map(([sessionNumber]) => sessionNumber);
      expect(numbers).toEqual(numbers.map((_, index) => index + 1));
    }
  });
});

test('no cycle exceeds its total, and an active one has a session left', () => {
  assertAfterEveryOperation((journal) => {
    for (const cycle of journal.cycles) {
      expect(getCycleProgress(journal, cycle).remaining).toBeGreaterThanOrEqual(
        cycle.status === 'active' ? 1 : 0,
      );
    }
  });
});

test('adding or deleting a makeup changes no cycle, count or number', () => {
  const summarizeCycles = (journal) =>
    journal.cycles.map((cycle) => [
      cycle,
      getCycleProgress(journal, cycle),
      listSessions(journal, cycle.id),
    ]);

  assertAfterEveryOperation((journal) => {
    const makeup = buildLesson({ kind: 'makeup', cycleId: journal.cycles.at(-1).id });
    const withMakeup = saveRecord(journal, makeup);
    expect(summarizeCycles(withMakeup)).toEqual(summarizeCycles(journal));
    expect(summarizeCycles(deleteRecord(withMakeup, makeup.id))).toEqual(summarizeCycles(journal));
  });
});
