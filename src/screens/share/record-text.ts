import { joinMetadata } from '../../core/format';
import {
  describeMatch,
  listMatches,
  listRecordFacts,
  listRecordNotes,
} from '../../core/record-details';
import { getRecordTitle, LONG_TYPE_LABELS, OUTCOME_LABELS } from '../../core/record-labels';
import { getRecordType, type JournalRecord, type Match } from '../../core/records';
import { isBlank } from '../../core/text';

function formatHeading(record: JournalRecord): string {
  const typeLabel = LONG_TYPE_LABELS[getRecordType(record)];
  // The title of a game is its place, which is among the facts.
  const title = record.kind === 'game' ? typeLabel : getRecordTitle(record);
  return joinMetadata([typeLabel, title !== typeLabel && title]);
}

function formatMatch(match: Match): string {
  const outcomeLabel = match.outcome && OUTCOME_LABELS[match.outcome];
  return joinMetadata([describeMatch(match), match.score.trim(), outcomeLabel]);
}

/** Plain text for a message or an email. */
export function formatRecordText(record: JournalRecord): string {
  const facts = listRecordFacts(record).map(({ label, value }) => `${label}: ${value}`);
  const paragraphs = [
    { label: 'Matches', value: listMatches(record).map(formatMatch).join('\n') },
    ...listRecordNotes(record),
    { label: 'Remember next time', value: record.rememberNext },
  ]
    .filter(({ value }) => !isBlank(value))
    .map(({ label, value }) => `${label}\n${value}`);
  return [[formatHeading(record), ...facts].join('\n'), ...paragraphs].join('\n\n');
}
