import { findActiveCycle, findCycle, getCycleProgress, selectCycleLessons } from './cycles';
import type { Timestamp } from './dates';
import { UserFacingError } from './errors';
import type { Journal, JournalChange, LessonCycle } from './journal';

export type NewCycle = Pick<LessonCycle, 'id' | 'title' | 'totalSessions' | 'startDate'>;

export function requireCycle(journal: Journal, id: string): LessonCycle {
  const cycle = findCycle(journal, id);
  if (!cycle) throw new UserFacingError('That cycle no longer exists. Choose another.');
  return cycle;
}

export function replaceCycle(cycles: readonly LessonCycle[], updated: LessonCycle): LessonCycle[] {
  return cycles.map((cycle) => (cycle.id === updated.id ? updated : cycle));
}

export function completeCycle(cycle: LessonCycle, now: Timestamp): LessonCycle {
  return { ...cycle, status: 'completed', completedAt: cycle.completedAt ?? now, updatedAt: now };
}

export function reopenCycle(cycle: LessonCycle, now: Timestamp): LessonCycle {
  return { ...cycle, status: 'active', completedAt: undefined, updatedAt: now };
}

export function planCreateCycle(journal: Journal, cycle: NewCycle, now: Timestamp): JournalChange {
  const activeCycle = findActiveCycle(journal);
  if (activeCycle) {
    throw new UserFacingError(`Finish “${activeCycle.title}” before you start a new cycle`);
  }
  return {
    cycles: [...journal.cycles, { ...cycle, status: 'active', createdAt: now, updatedAt: now }],
  };
}

export function planAdjustSessions(
  journal: Journal,
  cycleId: string,
  totalSessions: number,
  now: Timestamp,
): JournalChange {
  const cycle = requireCycle(journal, cycleId);
  const { completed } = getCycleProgress(journal, cycle);
  if (totalSessions < completed) {
    throw new UserFacingError('Total cannot be below completed sessions');
  }

  let adjusted = { ...cycle, totalSessions, updatedAt: now };
  if (totalSessions === completed) {
    adjusted = completeCycle(adjusted, now);
  } else if (cycle.status === 'completed' && totalSessions > cycle.totalSessions) {
    if (findActiveCycle(journal)) {
      throw new UserFacingError('This cycle cannot reopen while another cycle is active');
    }
    adjusted = reopenCycle(adjusted, now);
  }
  return { cycles: replaceCycle(journal.cycles, adjusted) };
}

export function planRenameCycle(
  journal: Journal,
  cycleId: string,
  title: string,
  now: Timestamp,
): JournalChange {
  const renamed = { ...requireCycle(journal, cycleId), title, updatedAt: now };
  return { cycles: replaceCycle(journal.cycles, renamed) };
}

export function planDeleteCycle(journal: Journal, cycleId: string): JournalChange {
  const { regular, makeups } = selectCycleLessons(journal, cycleId);
  if (regular.length + makeups.length > 0) {
    throw new UserFacingError('A cycle that has lessons cannot be deleted');
  }
  return { cycles: journal.cycles.filter((cycle) => cycle.id !== cycleId) };
}
