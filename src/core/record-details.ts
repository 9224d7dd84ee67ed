import { formatDate, formatDuration, joinMetadata } from './format';
import { isLesson, type JournalRecord, type Match } from './records';
import { isBlank } from './text';

export interface LabelledValue {
  label: string;
  value: string;
}

function omitBlankValues(valuesByLabel: Record<string, string>): LabelledValue[] {
  return Object.entries(valuesByLabel)
    .filter(([, value]) => !isBlank(value))
    .map(([label, value]) => ({ label, value }));
}

export function getContentLabel(type: 'game' | 'tournament'): string {
  return type === 'game' ? 'What happened' : 'Game review';
}

/** The short, non-blank fields of `record`. */
export function listRecordFacts(record: JournalRecord): LabelledValue[] {
  const tournament = record.kind === 'tournament' ? record : undefined;
  return omitBlankValues({
    Date: formatDate(record.date),
    'Start time': record.startTime,
    Duration: record.durationMin > 0 ? formatDuration(record.durationMin) : '',
    Attendance: isLesson(record) && record.missed ? 'Missed, still counted' : '',
    Place: isLesson(record) ? '' : record.place,
    Organizer: tournament?.organizer ?? '',
    Teams: String(tournament?.teamCount ?? ''),
    'Final result': tournament?.finalResult ?? '',
  });
}

/** The non-blank long-form notes of `record`, excluding `rememberNext`. */
export function listRecordNotes(record: JournalRecord): LabelledValue[] {
  return omitBlankValues(
    isLesson(record)
      ? { Coaching: record.coaching, Feeling: record.feeling }
      : { [getContentLabel(record.kind)]: record.content },
  );
}

/** The first note of `record` on one line; empty when it has none. */
export function getRecordPreview(record: JournalRecord): string {
  return (listRecordNotes(record)[0]?.value ?? '').replace(/\s+/g, ' ').trim();
}

export function listMatches(record: JournalRecord): Match[] {
  return isLesson(record) ? [] : (record.matches ?? []);
}

/** "Final · with A · vs B & C" */
export function describeMatch({ round, partner, opponents }: Match): string {
  return joinMetadata([
    round.trim(),
    !isBlank(partner) && `with ${partner}`,
    !isBlank(opponents) && `vs ${opponents}`,
  ]);
}
