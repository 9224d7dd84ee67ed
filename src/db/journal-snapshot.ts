import { EMPTY_JOURNAL, type Journal } from '../core/journal';
import type { JournalRecord } from '../core/records';
import { EMPTY_HEAD, type JournalHead } from './journal-head';
import type { JournalKeys } from './journal-keys';
import { getPageRecords, type Pages } from './journal-pages';
import type { JournalState } from './journal-store-types';

/** The in-memory image of what is stored. */
export interface JournalSnapshot {
  status: JournalState['status'];
  head: JournalHead;
  /** The pages that could be read. */
  pages: Pages;
  journal: Journal;
}

export function createEmptySnapshot(status: JournalState['status']): JournalSnapshot {
  return { status, head: EMPTY_HEAD, pages: new Map(), journal: EMPTY_JOURNAL };
}

export function toJournalState({ status, journal, head }: JournalSnapshot): JournalState {
  return { status, journal, revision: head.revision, pendingChanges: head.pendingChanges };
}

function collectDrawingIds(records: readonly JournalRecord[]): Set<string> {
  const ids = new Set<string>();
  for (const { drawingId } of records) if (drawingId) ids.add(drawingId);
  return ids;
}

/** The `storedKeys` other than the head, the readable pages and their records' drawings. */
export function findUnreachableKeys(
  keys: JournalKeys,
  { head, pages, journal }: JournalSnapshot,
  storedKeys: readonly string[],
): string[] {
  const reachableKeys = new Set([
    keys.head,
    ...[...pages.keys()].flatMap((name) => keys.getPageKeys(name, head.pages.get(name)!)),
    ...[...collectDrawingIds(journal.records)].map(keys.getDrawingKey),
  ]);
  return storedKeys.filter((key) => !reachableKeys.has(key));
}

/** The keys that rewriting `pageNames` made unreachable, found without listing the storage. */
export function findReplacedKeys(
  keys: JournalKeys,
  previous: JournalSnapshot,
  next: JournalSnapshot,
  pageNames: readonly string[],
): string[] {
  const pageKeys = pageNames.flatMap((name) => {
    const location = previous.head.pages.get(name);
    return location ? keys.getPageKeys(name, location) : [];
  });
  const listRecords = ({ pages }: JournalSnapshot) =>
    pageNames.flatMap((name) => getPageRecords(pages, name));
  const drawingIds = collectDrawingIds(listRecords(previous));
  for (const id of collectDrawingIds(listRecords(next))) drawingIds.delete(id);
  // Scans the whole journal only when a drawing is about to be removed.
  if (drawingIds.size > 0) {
    for (const id of collectDrawingIds(next.journal.records)) drawingIds.delete(id);
  }
  return [...pageKeys, ...[...drawingIds].map(keys.getDrawingKey)];
}
