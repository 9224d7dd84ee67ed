import { applyChange, type Journal, type JournalChange } from '../core/journal';
import {
  CYCLES_PAGE,
  getPageName,
  getPageRecords,
  groupByPage,
  QUARANTINE_PAGE,
  type Pages,
} from './journal-pages';
import type { JournalSnapshot } from './journal-snapshot';

/** The next journal and the pages to write for it. An empty page is a deletion. */
export interface JournalUpdate {
  journal: Journal;
  changedPages: Pages;
}

export function planPartialUpdate(
  { journal, pages }: JournalSnapshot,
  change: JournalChange,
): JournalUpdate {
  const { putRecords = [], deleteRecordIds = [], cycles = journal.cycles } = change;
  const putsByPage = groupByPage(putRecords);
  const changedPages = new Map<string, readonly unknown[]>();
  for (const name of new Set([...putsByPage.keys(), ...deleteRecordIds.map(getPageName)])) {
    const previousRecords = getPageRecords(pages, name);
    const pageChange = { putRecords: putsByPage.get(name), deleteRecordIds };
    const { records } = applyChange({ records: previousRecords, cycles }, pageChange);
    if (putsByPage.has(name) || records.length < previousRecords.length) {
      changedPages.set(name, records);
    }
  }
  if (cycles !== journal.cycles) changedPages.set(CYCLES_PAGE, cycles);
  return { journal: applyChange(journal, change), changedPages };
}

export function planFullUpdate(
  { head }: JournalSnapshot,
  journal: Journal,
  quarantinedKeys: readonly string[],
): JournalUpdate {
  const changedPages = new Map<string, readonly unknown[]>();
  for (const name of Object.keys(head.pages)) changedPages.set(name, []);
  for (const [name, records] of groupByPage(journal.records)) changedPages.set(name, records);
  changedPages.set(CYCLES_PAGE, journal.cycles);
  changedPages.set(QUARANTINE_PAGE, quarantinedKeys);
  return { journal, changedPages };
}

export function mergePages(pages: Pages, changedPages: Pages): Pages {
  const mergedPages = new Map(pages);
  for (const [name, items] of changedPages) {
    if (items.length === 0) mergedPages.delete(name);
    else mergedPages.set(name, items);
  }
  return mergedPages;
}
