import type { Journal } from './journal';
import { includesName, isSameName } from './recent-names';
import { listMatches } from './record-details';
import { isLesson, type Game, type Match, type Tournament } from './records';
import type { NameRole } from './season-names';

export interface HistoryEntry {
  record: Game | Tournament;
  /** Only the matches that involve the person; every match for a place. */
  matches: Match[];
}

function memoizePredicate(predicate: (text: string) => boolean) {
  const results = new Map<string, boolean>();
  return (text: string) => {
    if (!results.has(text)) results.set(text, predicate(text));
    return results.get(text);
  };
}

/** Newest first and from every year, since the last meeting may predate this season. */
export function selectHistory(journal: Journal, role: NameRole, name: string): HistoryEntry[] {
  const compareNames = role === 'place' ? isSameName : includesName;
  const hasName = memoizePredicate((text) => compareNames(text, name));
  const hasPerson = (match: Match) => hasName(role === 'partner' ? match.partner : match.opponents);
  const entries: HistoryEntry[] = [];
  for (const record of journal.records) {
    if (isLesson(record)) continue;
    if (role === 'place') {
      if (hasName(record.place)) entries.push({ record, matches: listMatches(record) });
    } else if (record.matches?.some(hasPerson)) {
      entries.push({ record, matches: record.matches.filter(hasPerson) });
    }
  }
  return entries;
}
