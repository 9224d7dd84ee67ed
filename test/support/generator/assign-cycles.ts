import type { LocalDate } from '../../../src/core/dates';
import type { LessonCycle } from '../../../src/core/journal';
import type { Lesson } from '../../../src/core/records';
import type { Random } from './random';

/** Mutates `lessons` (oldest first) into consecutive cycles, the last of which is active. */
export function assignCycles(random: Random, lessons: Lesson[], startDate: LocalDate) {
  const cycles: LessonCycle[] = [];
  let completedCount = 0;

  function startCycle(date: LocalDate, createdAt: string): LessonCycle {
    const cycle: LessonCycle = {
      id: random.nextId(),
      title: `Pack ${cycles.length + 1}`,
      totalSessions: random.pickItem([8, 10, 12]),
      startDate: date,
      status: 'active',
      createdAt,
      updatedAt: createdAt,
    };
    cycles.push(cycle);
    completedCount = 0;
    return cycle;
  }

  let activeCycle = startCycle(startDate, `${startDate}T00:00:00.000Z`);
  for (const lesson of lessons) {
    lesson.cycleId = activeCycle.id;
    if (lesson.kind === 'makeup') continue;
    completedCount += 1;
    lesson.sessionNumber = completedCount;
    if (completedCount < activeCycle.totalSessions) continue;
    const { date, createdAt } = lesson;
    Object.assign(activeCycle, {
      status: 'completed',
      completedAt: createdAt,
      updatedAt: createdAt,
    });
    activeCycle = startCycle(date, createdAt);
  }
  return cycles;
}
