import type { JournalRecord, Lesson, Tournament } from '../core/records';

/** The properties of every record type, as a table row has them. */
export type FlatRecord = Partial<Omit<Lesson, 'kind'> & Omit<Tournament, 'kind'>>;

/** The properties that hold the player's own text, in column order. */
export const TEXT_FIELDS = [
  'place',
  'coaching',
  'feeling',
  'content',
  'rememberNext',
  'name',
  'organizer',
  'finalResult',
] as const;

/** Widens the type without copying. */
export function flattenRecord(record: JournalRecord): FlatRecord {
  return record;
}
