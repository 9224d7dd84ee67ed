import { addDays, getWeekday, type LocalDate } from '../../src/core/dates';
import type { Sketch } from '../../src/core/drawings';
import { createJournal, type Journal, type LessonCycle } from '../../src/core/journal';
import type { JournalRecord } from '../../src/core/records';
import { NET_CYCLE } from './demo-active-cycle';
import { BASELINE_CYCLE, SERVE_CYCLE } from './demo-completed-cycles';
import { DOUBLES_GAMES } from './demo-doubles';
import type { DemoCycle, DemoEntry } from './demo-entry';
import { SINGLES_GAMES } from './demo-singles';
import { TOURNAMENTS } from './demo-tournaments';

/** Ids repeat between runs, so a link to a demo record keeps working. */
function formatUuid(index: number): string {
  return `${index.toString(16).padStart(2, '0')}000000-0000-4000-8000-000000000000`;
}

function getPastDate(today: LocalDate, weekday: number, weeksAgo: number): LocalDate {
  const daysSinceWeekday = (getWeekday(today) - weekday + 7) % 7 || 7;
  return addDays(today, -daysSinceWeekday - 7 * weeksAgo);
}

/** A fictional club season that covers the 24 weeks before `today`. */
export function buildDemoJournal(today: LocalDate): {
  journal: Journal;
  sketches: Map<string, Sketch>;
} {
  const records: JournalRecord[] = [];
  const sketches = new Map<string, Sketch>();
  let idCount = 0;
  const generateId = () => formatUuid(idCount++);

  function addRecord({ weekday, weeksAgo, sketch, isPinned, ...fields }: DemoEntry): JournalRecord {
    const date = getPastDate(today, weekday, weeksAgo);
    const createdAt = new Date(`${date}T22:00:00`).toISOString();
    const record: JournalRecord = {
      ...fields,
      id: generateId(),
      date,
      createdAt,
      updatedAt: createdAt,
    };
    if (isPinned) record.pinnedAt = createdAt;
    if (sketch) {
      record.drawingId = generateId();
      sketches.set(record.drawingId, sketch);
    }
    records.push(record);
    return record;
  }

  function addCycle({ title, totalSessions, lessons }: DemoCycle): LessonCycle {
    const id = generateId();
    for (const lesson of lessons) {
      if (lesson.kind === 'makeup') addRecord({ ...lesson, cycleId: id });
    }
    const sessions = lessons
      .filter((lesson) => lesson.kind === 'regular')
      .map((lesson, index) => addRecord({ ...lesson, cycleId: id, sessionNumber: index + 1 }));
    const { date: startDate, createdAt } = sessions[0]!;
    const { updatedAt } = sessions.at(-1)!;
    const cycle = { id, title, totalSessions, startDate, createdAt, updatedAt };
    return sessions.length === totalSessions
      ? { ...cycle, status: 'completed', completedAt: updatedAt }
      : { ...cycle, status: 'active' };
  }

  const cycles = [BASELINE_CYCLE, SERVE_CYCLE, NET_CYCLE].map(addCycle);
  [...DOUBLES_GAMES, ...SINGLES_GAMES, ...TOURNAMENTS].forEach(addRecord);
  return { journal: createJournal(records, cycles), sketches };
}
