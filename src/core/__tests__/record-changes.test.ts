import { buildCycle, buildLesson, TIMESTAMP } from '../../../test/support/builders';
import { getCycleProgress } from '../cycles';
import {
  appendCycle,
  buildCycleJournal,
  CYCLE,
  deleteRecord,
  listSessions,
  saveRecord,
} from './journal-actions';

const editNewest = (journal, changes) => saveRecord(journal, { ...journal.records[0], ...changes });
const deleteNewest = (journal) => deleteRecord(journal, journal.records[0].id);
const addMakeup = (journal) =>
  saveRecord(journal, buildLesson({ kind: 'makeup', cycleId: CYCLE.id }));

describe('session numbers', () => {
  test('a new lesson gets completed + 1 even when it is backdated', () => {
    expect(listSessions(buildCycleJournal([20, 10]))).toEqual([
      [1, 20],
      [2, 10],
    ]);
  });

  test('deleting a lesson renumbers the rest by date', () => {
    expect(listSessions(deleteNewest(buildCycleJournal([20, 30, 10])))).toEqual([
      [1, 10],
      [2, 20],
    ]);
  });

  test('changing a date renumbers by date', () => {
    const journal = editNewest(buildCycleJournal([15, 20]), { date: '2027-01-10' });
    expect(listSessions(journal)).toEqual([
      [1, 10],
      [2, 15],
    ]);
  });

  test('a changed date is stored when the order stays the same', () => {
    expect(listSessions(editNewest(buildCycleJournal([15]), { date: '2027-01-16' }))).toEqual([
      [1, 16],
    ]);
  });

  test('editing notes keeps the number', () => {
    const journal = editNewest(buildCycleJournal([20, 10]), {
      coaching: 'Split step',
      sessionNumber: undefined,
    });
    expect(journal.records[0]).toMatchObject({ coaching: 'Split step', sessionNumber: 1 });
  });

  test('moving a lesson renumbers both cycles', () => {
    const nextCycle = buildCycle();
    const before = appendCycle(buildCycleJournal([10, 11, 12, 13]), nextCycle);
    const journal = saveRecord(before, { ...before.records[3], cycleId: nextCycle.id });
    expect(listSessions(journal)[0]).toEqual([1, 11]);
    expect(listSessions(journal, nextCycle.id)).toEqual([[1, 10]]);
  });

  test('a lesson without a cycle has no number', () => {
    const journal = editNewest(buildCycleJournal([10]), { cycleId: undefined });
    expect(journal.records[0].sessionNumber).toBeUndefined();
  });
});

describe('cycle status', () => {
  const fullJournal = buildCycleJournal([10, 11, 12, 13]);

  test('the last session completes the cycle', () => {
    expect(fullJournal.cycles[0]).toMatchObject({ status: 'completed', completedAt: TIMESTAMP });
  });

  test('a full cycle refuses another regular lesson', () => {
    expect(() => saveRecord(fullJournal, buildLesson({ cycleId: CYCLE.id }))).toThrow(
      'has no sessions left',
    );
  });

  test('a completed cycle that loses a lesson reopens', () => {
    expect(deleteNewest(fullJournal).cycles[0]).toMatchObject({
      status: 'active',
      completedAt: undefined,
    });
  });

  test('it stays completed when another cycle is active', () => {
    expect(deleteNewest(appendCycle(fullJournal)).cycles[0].status).toBe('completed');
  });

  test('a makeup does not reopen a cycle', () => {
    expect(addMakeup(fullJournal).cycles[0].status).toBe('completed');
  });
});

describe('makeups owed', () => {
  const missedJournal = editNewest(buildCycleJournal([10, 11]), { missed: true });

  test('a missed lesson is counted and owes a makeup', () => {
    expect(getCycleProgress(missedJournal, CYCLE)).toEqual({
      completed: 2,
      remaining: 2,
      makeupsOwed: 1,
    });
  });

  test('surplus makeups do not make the figure negative', () => {
    expect(getCycleProgress(addMakeup(addMakeup(missedJournal)), CYCLE).makeupsOwed).toBe(0);
  });
});
