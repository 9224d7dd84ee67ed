import { getRecordType, type JournalRecord, type Outcome, type RecordType } from './records';
import { isBlank } from './text';

export const TYPE_LABELS: Record<RecordType, string> = {
  lesson: 'Lesson',
  makeup: 'Makeup',
  game: 'Game',
  tournament: 'Tournament',
};

export const LONG_TYPE_LABELS: Record<RecordType, string> = {
  ...TYPE_LABELS,
  makeup: 'Makeup lesson',
};

export const OUTCOME_LABELS: Record<Outcome, string> = { win: 'Win', loss: 'Loss', draw: 'Draw' };

export function getRecordTitle(record: JournalRecord): string {
  if (record.kind === 'tournament') return record.name;
  if (record.kind === 'game' && !isBlank(record.place)) return record.place;
  if (record.kind === 'regular' && record.sessionNumber) return `Session ${record.sessionNumber}`;
  return LONG_TYPE_LABELS[getRecordType(record)];
}
