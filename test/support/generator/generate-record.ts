import type { LocalDate } from '../../../src/core/dates';
import type { JournalRecord, Match } from '../../../src/core/records';
import type { Random } from './random';
import * as vocabulary from './vocabulary';

const WEIGHTED_KINDS = Object.entries({ regular: 7, makeup: 1, game: 11, tournament: 1 }).flatMap(
  ([kind, weight]) => Array<JournalRecord['kind']>(weight).fill(kind as JournalRecord['kind']),
);

function generateNote(random: Random, sentences: string[], maxSentenceCount: number): string {
  const length = random.nextInteger(1, maxSentenceCount);
  return Array.from({ length }, () => random.pickItem(sentences)).join(' ');
}

function generateMatch(random: Random, round: string): Match {
  const isDoubles = random.nextBoolean(0.6);
  const opponentIndex = random.nextInteger(0, vocabulary.OPPONENTS.length - 2);
  const opponents = vocabulary.OPPONENTS.slice(opponentIndex, opponentIndex + (isDoubles ? 2 : 1));
  return {
    partner: isDoubles ? random.pickItem(vocabulary.PARTNERS) : '',
    opponents: opponents.join(' & '),
    round,
    ...random.pickItem(vocabulary.MATCH_RESULTS),
  };
}

function generateMatchPlay(random: Random, hasRounds: boolean) {
  const matches = Array.from({ length: random.nextInteger(0, hasRounds ? 4 : 2) }, (_, index) =>
    generateMatch(random, hasRounds ? `Round ${index + 1}` : ''),
  );
  return {
    place: random.pickItem(vocabulary.PLACES),
    content: generateNote(random, vocabulary.MATCH_SENTENCES, 4),
    ...(matches.length > 0 && { matches }),
  };
}

/** The record has no cycle, drawing or pin. */
export function generateRecord(random: Random, date: LocalDate): JournalRecord {
  const kind = random.pickItem(WEIGHTED_KINDS);
  const hour = String(random.nextInteger(7, 20)).padStart(2, '0');
  const startTime = `${hour}:${random.pickItem(['00', '30'])}`;
  // The start of the day keeps a generated record older than one that a test saves today.
  const createdAt = `${date}T00:${startTime}.000Z`;
  const base = {
    id: random.nextId(),
    date,
    startTime,
    durationMin: random.pickItem(kind === 'tournament' ? [180, 240, 360] : [30, 60, 60, 90, 120]),
    rememberNext: random.nextBoolean(0.75) ? generateNote(random, vocabulary.CUES, 2) : '',
    createdAt,
    updatedAt: createdAt,
  };
  if (kind === 'game') return { ...base, kind, ...generateMatchPlay(random, false) };
  if (kind === 'tournament') {
    return {
      ...base,
      kind,
      ...generateMatchPlay(random, true),
      name: random.pickItem(vocabulary.TOURNAMENT_NAMES),
      organizer: random.pickItem(vocabulary.ORGANIZERS),
      finalResult: random.pickItem(vocabulary.FINAL_RESULTS),
      ...(random.nextBoolean(0.8) && { teamCount: random.pickItem([8, 16, 24, 32]) }),
    };
  }
  return {
    ...base,
    kind,
    coaching: generateNote(random, vocabulary.COACHING_SENTENCES, 4),
    feeling: generateNote(random, vocabulary.FEELING_SENTENCES, 2),
    ...(kind === 'regular' && random.nextBoolean(0.1) && { missed: true }),
  };
}
