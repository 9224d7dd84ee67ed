import { buildCycle, buildLesson, TIMESTAMP } from '../../../test/support/builders';
import { planAdjustSessions } from '../cycle-changes';
import { selectCycleLessons } from '../cycles';
import { applyChange, createJournal, type Journal } from '../journal';
import { planDeleteRecord, planSaveRecord } from '../record-changes';
import type { JournalRecord } from '../records';

export const CYCLE = buildCycle({ totalSessions: 4 });

export function saveRecord(journal: Journal, record: JournalRecord) {
  return applyChange(journal, planSaveRecord(journal, record));
}

export function deleteRecord(journal: Journal, id: string) {
  return applyChange(journal, planDeleteRecord(journal, id, TIMESTAMP));
}

export function adjustSessions(journal: Journal, totalSessions: number, cycleId = CYCLE.id) {
  return applyChange(journal, planAdjustSessions(journal, cycleId, totalSessions, TIMESTAMP));
}

export function appendCycle(journal: Journal, cycle = buildCycle()) {
  return applyChange(journal, { cycles: [...journal.cycles, cycle] });
}

/** Saves one lesson in `CYCLE` for each day of January 2027, in the given order. */
export function buildCycleJournal(days: number[]) {
  return days
    .map((day) => buildLesson({ cycleId: CYCLE.id, date: `2027-01-${day}` }))
    .reduce(saveRecord, createJournal([], [CYCLE]));
}

/** `[sessionNumber, day]` for each regular lesson. */
export function listSessions(journal: Journal, cycleId = CYCLE.id) {
  return selectCycleLessons(journal, cycleId).regular.map((lesson) => [
    lesson.sessionNumber,
    Number(lesson.date.slice(8)),
  ]);
}
