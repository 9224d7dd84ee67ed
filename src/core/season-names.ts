import { listMatches } from './record-details';
import { isLesson, type JournalRecord, type Match } from './records';
import { isBlank, normalizeName, splitNames } from './text';

export const NAME_ROLES = ['opponent', 'partner', 'place'] as const;
export type NameRole = (typeof NAME_ROLES)[number];

/** The records and matches of one person or place. */
export interface NameSummary {
  /** The most recent spelling. */
  name: string;
  records: Set<JournalRecord>;
  matches: Match[];
}

/** Most records first, then most recent first. */
export type NameSummaries = Record<NameRole, NameSummary[]>;

function createNameIndex(parseNames: (text: string) => string[]) {
  const summariesByKey = new Map<string, NameSummary>();
  // The same few texts recur, and Unicode normalization is slow.
  const summariesByText = new Map<string, Set<NameSummary>>();

  function getSummary(name: string): NameSummary {
    const key = normalizeName(name);
    const summary = summariesByKey.get(key) ?? { name, records: new Set(), matches: [] };
    summariesByKey.set(key, summary);
    return summary;
  }

  return {
    addMatches(text: string, record: JournalRecord, matches: readonly Match[]) {
      const summaries = summariesByText.get(text) ?? new Set(parseNames(text).map(getSummary));
      summariesByText.set(text, summaries);
      for (const summary of summaries) {
        summary.records.add(record);
        summary.matches.push(...matches);
      }
    },
    listSummaries: () =>
      [...summariesByKey.values()].sort((left, right) => right.records.size - left.records.size),
  };
}

/** `records` must be sorted newest first. Names match regardless of case and spacing. */
export function summarizeNames(records: readonly JournalRecord[]): NameSummaries {
  const opponents = createNameIndex(splitNames);
  const partners = createNameIndex(splitNames);
  const places = createNameIndex((text) => (isBlank(text) ? [] : [text.trim()]));
  for (const record of records) {
    if (isLesson(record)) continue;
    const matches = listMatches(record);
    places.addMatches(record.place, record, matches);
    for (const match of matches) {
      opponents.addMatches(match.opponents, record, [match]);
      partners.addMatches(match.partner, record, [match]);
    }
  }
  return {
    opponent: opponents.listSummaries(),
    partner: partners.listSummaries(),
    place: places.listSummaries(),
  };
}
