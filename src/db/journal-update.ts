import { applyChange, type Journal, type JournalChange, type LessonCycle } from '../core/journal';
import {
  getPageName,
  getPageRecords,
  groupByPage,
  listCyclePageNames,
  QUARANTINE_PAGE,
  splitCyclesIntoPages,
  type Pages,
} from './journal-pages';
import type { JournalSnapshot } from './journal-snapshot';

/** The next journal and the pages to write for it. An empty page is a deletion. */
export interface JournalUpdate {
  journal: Journal;
  changedPages: Pages;
}

function findChangedCyclePages(pages: Pages, cycles: readonly LessonCycle[]) {
  const nextPages = splitCyclesIntoPages(cycles);
  const changedPages = new Map<string, readonly unknown[]>();
  for (const name of new Set([...listCyclePageNames(pages), ...nextPages.keys()])) {
    const previous = pages.get(name) ?? [];
    const next = nextPages.get(name) ?? [];
    const isUnchanged =
      next.length === previous.length && next.every((cycle, index) => cycle === previous[index]);
    if (!isUnchanged) changedPages.set(name, next);
  }
  return changedPages;
}

export function planPartialUpdate(
  { journal, pages }: JournalSnapshot,
  change: JournalChange,
): JournalUpdate {
  const { putRecords = [], deleteRecordIds = [], cycles } = change;
  const putsByPage = groupByPage(putRecords);
  const pageNames = [...new Set([...putsByPage.keys(), ...deleteRecordIds.map(getPageName)])];
  const changedPages = new Map(cycles && findChangedCyclePages(pages, cycles));
  for (const name of pageNames) {
    const previousRecords = getPageRecords(pages, name);
    const pageChange = { putRecords: putsByPage.get(name), deleteRecordIds };
    const { records } = applyChange({ records: previousRecords, cycles: [] }, pageChange);
    if (putsByPage.has(name) || records.length < previousRecords.length) {
      changedPages.set(name, records);
    }
  }
  const candidates = pageNames.flatMap((name) => getPageRecords(pages, name));
  return { journal: applyChange(journal, change, candidates), changedPages };
}

export function planFullUpdate(
  { head }: JournalSnapshot,
  journal: Journal,
  quarantinedKeys: readonly string[],
): JournalUpdate {
  const changedPages = new Map<string, readonly unknown[]>();
  for (const name of head.pages.keys()) changedPages.set(name, []);
  for (const [name, records] of groupByPage(journal.records)) changedPages.set(name, records);
  for (const [name, cycles] of splitCyclesIntoPages(journal.cycles)) changedPages.set(name, cycles);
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
