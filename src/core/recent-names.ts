import type { Journal } from './journal';
import { listMatches } from './record-details';
import { isLesson, type JournalRecord } from './records';
import { isBlank, normalizeName, splitNames } from './text';

const MAX_NAME_COUNT = 6;
const RECENT_RECORD_COUNT = 200;

export interface RecentNames {
  places: string[];
  partners: string[];
  opponents: string[];
}

/** Keeps the first spelling of each name. */
function takeDistinctNames(names: string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    if (namesByKey.size === MAX_NAME_COUNT) break;
    const key = normalizeName(name);
    if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

function getPlace(record: JournalRecord): string {
  return isLesson(record) ? '' : record.place;
}

export function listRecentNames(journal: Journal): RecentNames {
  const records = journal.records.slice(0, RECENT_RECORD_COUNT);
  const matches = records.flatMap(listMatches);
  return {
    places: takeDistinctNames(records.map(getPlace)),
    partners: takeDistinctNames(matches.flatMap((match) => splitNames(match.partner))),
    opponents: takeDistinctNames(matches.flatMap((match) => splitNames(match.opponents))),
  };
}

export function isSameName(left: string, right: string): boolean {
  return normalizeName(left) === normalizeName(right);
}

export function includesName(namesText: string, name: string): boolean {
  return splitNames(namesText).some((listed) => isSameName(listed, name));
}

/** Appends `name` to `namesText`, or removes it when it is already listed. */
export function toggleName(namesText: string, name: string): string {
  if (isBlank(namesText)) return name;
  if (!includesName(namesText, name)) return `${namesText.trim()} & ${name}`;
  return splitNames(namesText)
    .filter((listed) => !isSameName(listed, name))
    .join(' & ');
}
