import { findCycle, getCycleProgress } from './cycles';
import { formatCount } from './format';
import { findRecord, type Journal, type LessonCycle } from './journal';
import { isLesson, type Lesson } from './records';

const RECENT_CYCLE_COUNT = 4;

function findLesson(journal: Journal, id: string): Lesson | undefined {
  const record = findRecord(journal, id);
  return record && isLesson(record) ? record : undefined;
}

/** The cycles offered to the lesson `lessonId`: its own, the active one, and recent ones with room. */
export function listCycleChoices(
  journal: Journal,
  type: 'lesson' | 'makeup',
  lessonId: string,
): LessonCycle[] {
  const ownCycleId = findLesson(journal, lessonId)?.cycleId;
  return [...journal.cycles].reverse().filter((cycle, index) => {
    if (cycle.id === ownCycleId || cycle.status === 'active') return true;
    if (index >= RECENT_CYCLE_COUNT) return false;
    return type === 'makeup' || getCycleProgress(journal, cycle).remaining > 0;
  });
}

/** How the lesson `lessonId` counts when it is saved in the cycle `cycleId`. */
export function describeCycleChoice(
  journal: Journal,
  type: 'lesson' | 'makeup',
  lessonId: string,
  cycleId: string,
): string {
  const cycle = findCycle(journal, cycleId);
  if (!cycle) return 'Not counted in any cycle';
  const { completed, makeupsOwed } = getCycleProgress(journal, cycle);
  if (type === 'makeup') {
    return makeupsOwed > 0
      ? `${formatCount(makeupsOwed, 'makeup')} owed`
      : 'A makeup uses no session';
  }
  const lesson = findLesson(journal, lessonId);
  const sessionNumber = lesson?.cycleId === cycleId ? lesson.sessionNumber : completed + 1;
  return `Session ${sessionNumber} of ${cycle.totalSessions}`;
}
