import type { Sketch } from '../../src/core/drawings';
import type { JournalRecord, Lesson, Match, Outcome } from '../../src/core/records';

/** A record without the fields that `buildDemoJournal` derives. */
export type DemoEntry<Entry extends JournalRecord = JournalRecord> = Entry extends unknown
  ? Omit<Entry, 'id' | 'date' | 'createdAt' | 'updatedAt'> & {
      /** 0 is Sunday. */
      weekday: number;
      /** 0 selects the latest such weekday before today. */
      weeksAgo: number;
      sketch?: Sketch;
      isPinned?: boolean;
    }
  : never;

export interface DemoCycle {
  title: string;
  totalSessions: number;
  /** Regular lessons are listed oldest first. */
  lessons: DemoEntry<Lesson>[];
}

export const WEEKLY_LESSON = {
  kind: 'regular',
  weekday: 4,
  startTime: '19:00',
  durationMin: 60,
} as const;
export const MAKEUP_LESSON = {
  kind: 'makeup',
  weekday: 6,
  startTime: '08:30',
  durationMin: 60,
} as const;

export function buildMatch(
  outcome: Outcome,
  score: string,
  opponents: string,
  partner = '',
  round = '',
): Match {
  return { outcome, score, opponents, partner, round };
}
