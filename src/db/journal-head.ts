import type { PendingChanges } from './journal-store-types';
import { NO_PENDING_CHANGES } from './pending-changes';

export const JOURNAL_FORMAT = 1;

export type PageLocation = readonly [revision: number, partCount: number];
export type PageLocations = Readonly<Record<string, PageLocation>>;

/** The only journal value that is ever overwritten. Writing it commits a change. */
export interface JournalHead {
  format: number;
  revision: number;
  pendingChanges: PendingChanges;
  /** By page name. An empty page is omitted. */
  pages: PageLocations;
}

export const EMPTY_HEAD: JournalHead = {
  format: JOURNAL_FORMAT,
  revision: 0,
  pendingChanges: NO_PENDING_CHANGES,
  pages: {},
};

function isPageLocation(value: unknown): boolean {
  return Array.isArray(value) && value.length === 2 && value.every(Number.isInteger);
}

export function parseHead(json: string): JournalHead | 'damaged' | 'newerFormat' {
  try {
    const head = JSON.parse(json) as JournalHead;
    if (head.format > JOURNAL_FORMAT) return 'newerFormat';
    const isValid =
      head.format === JOURNAL_FORMAT &&
      Number.isInteger(head.revision) &&
      Number.isInteger(head.pendingChanges.count) &&
      Object.values(head.pages).every(isPageLocation);
    return isValid ? head : 'damaged';
  } catch {
    return 'damaged';
  }
}
