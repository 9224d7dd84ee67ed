import type { PendingChanges } from './journal-store-types';
import { NO_PENDING_CHANGES } from './pending-changes';
import { serializePadded } from './stored-value';

const JOURNAL_FORMAT = 1;

export type PageLocation = readonly [revision: number, partCount: number];
export type PageLocations = ReadonlyMap<string, PageLocation>;

/** The only journal value that is ever overwritten. Writing it commits a change. */
export interface JournalHead {
  format: number;
  revision: number;
  pendingChanges: PendingChanges;
  /** By page name. An empty page is omitted. */
  pages: PageLocations;
  /** The names of the pages that hold the Home deck's records, which launch reads first. */
  deckPages: readonly string[];
}

type StoredHead = Omit<JournalHead, 'pages'> & { pages: [name: string, PageLocation][] };

export const EMPTY_HEAD: JournalHead = {
  format: JOURNAL_FORMAT,
  revision: 0,
  pendingChanges: NO_PENDING_CHANGES,
  pages: new Map(),
  deckPages: [],
};

function isPageLocation(value: unknown): boolean {
  return Array.isArray(value) && value.length === 2 && value.every(Number.isInteger);
}

export function serializeHead(head: JournalHead): string {
  return serializePadded({ ...head, pages: [...head.pages] } satisfies StoredHead);
}

export function parseHead(json: string): JournalHead | 'damaged' | 'newerFormat' {
  try {
    const head = JSON.parse(json) as StoredHead;
    if (head.format > JOURNAL_FORMAT) return 'newerFormat';
    const isValid =
      head.format === JOURNAL_FORMAT &&
      Number.isInteger(head.revision) &&
      Number.isInteger(head.pendingChanges.count) &&
      Array.isArray(head.deckPages) &&
      head.pages.every(([name, location]) => typeof name === 'string' && isPageLocation(location));
    return isValid ? { ...head, pages: new Map(head.pages) } : 'damaged';
  } catch {
    return 'damaged';
  }
}
