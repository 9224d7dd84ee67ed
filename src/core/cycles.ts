import type { Journal, LessonCycle } from './journal';
import { isLesson, type Lesson } from './records';

export interface CycleLessons {
  /** By session number, ascending. */
  regular: Lesson[];
  /** Newest first. */
  makeups: Lesson[];
}

export interface CycleProgress {
  completed: number;
  remaining: number;
  makeupsOwed: number;
}

export function findCycle(journal: Journal, id: string | undefined): LessonCycle | undefined {
  return journal.cycles.find((cycle) => cycle.id === id);
}

export function findActiveCycle({ cycles }: Pick<Journal, 'cycles'>): LessonCycle | undefined {
  return cycles.find((cycle) => cycle.status === 'active');
}

/** The active cycle, or else the most recently created one. */
export function findCurrentCycle(journal: Journal): LessonCycle | undefined {
  return findActiveCycle(journal) ?? journal.cycles.at(-1);
}

export function selectCycleLessons(journal: Journal, cycleId: string): CycleLessons {
  const lessons = journal.records.filter(
    (record): record is Lesson => isLesson(record) && record.cycleId === cycleId,
  );
  return {
    regular: lessons
      .filter((lesson) => lesson.kind === 'regular')
      .sort((left, right) => (left.sessionNumber ?? 0) - (right.sessionNumber ?? 0)),
    makeups: lessons.filter((lesson) => lesson.kind === 'makeup'),
  };
}

export function getCycleProgress(journal: Journal, cycle: LessonCycle): CycleProgress {
  const { regular, makeups } = selectCycleLessons(journal, cycle.id);
  const missedCount = regular.filter((lesson) => lesson.missed).length;
  return {
    completed: regular.length,
    remaining: cycle.totalSessions - regular.length,
    makeupsOwed: Math.max(0, missedCount - makeups.length),
  };
}
