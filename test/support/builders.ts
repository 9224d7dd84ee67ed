import { randomUUID } from 'node:crypto';

import type { LessonCycle } from '../../src/core/journal';
import type { Game, Lesson, Match, Tournament } from '../../src/core/records';

export const TIMESTAMP = '2027-01-01T12:00:00.000Z';

const buildIdentity = () => ({ id: randomUUID(), createdAt: TIMESTAMP, updatedAt: TIMESTAMP });

const buildRecordBase = () => ({
  ...buildIdentity(),
  date: '2027-01-01',
  startTime: '18:00',
  durationMin: 60,
  rememberNext: '',
});

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  return { ...buildRecordBase(), kind: 'regular', coaching: '', feeling: '', ...overrides };
}

export function buildGame(overrides: Partial<Game> = {}): Game {
  return { ...buildRecordBase(), kind: 'game', place: '', content: '', ...overrides };
}

export function buildTournament(overrides: Partial<Tournament> = {}): Tournament {
  return {
    ...buildGame(),
    kind: 'tournament',
    name: 'Club open',
    organizer: '',
    finalResult: '',
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<Match> = {}): Match {
  return { partner: '', opponents: '', score: '', round: '', ...overrides };
}

export function buildCycle(overrides: Partial<LessonCycle> = {}): LessonCycle {
  return {
    ...buildIdentity(),
    title: 'Winter pack',
    totalSessions: 4,
    startDate: '2027-01-01',
    status: 'active',
    ...overrides,
  };
}
