import { groupByKey, splitIntoBatches } from '../core/collections';
import type { LessonCycle } from '../core/journal';
import type { JournalRecord } from '../core/records';

const CYCLE_PAGE_PREFIX = 'cycles-';
const CYCLES_PER_PAGE = 16;
/** Lists the keys that were set aside when damage was resolved. */
export const QUARANTINE_PAGE = 'quarantine';

/** Items by page name. Every page is stored as one JSON array. */
export type Pages = ReadonlyMap<string, readonly unknown[]>;

export function getPageName(recordId: string): string {
  return recordId.slice(0, 2);
}

function isCyclePage(name: string): boolean {
  return name.startsWith(CYCLE_PAGE_PREFIX);
}

function isRecordPage(name: string): boolean {
  return !isCyclePage(name) && name !== QUARANTINE_PAGE;
}

export function getPageRecords(pages: Pages, name: string): readonly JournalRecord[] {
  return isRecordPage(name) ? ((pages.get(name) ?? []) as readonly JournalRecord[]) : [];
}

export function getQuarantinedKeys(pages: Pages): readonly string[] {
  return (pages.get(QUARANTINE_PAGE) ?? []) as readonly string[];
}

export function groupByPage(records: readonly JournalRecord[]): Map<string, JournalRecord[]> {
  return groupByKey(records, (record) => getPageName(record.id));
}

/** Zero-padded, so that the order of the page names is the order of the cycles. */
export function splitCyclesIntoPages(cycles: readonly LessonCycle[]): Pages {
  return new Map(
    splitIntoBatches(cycles, CYCLES_PER_PAGE).map((page, index) => [
      CYCLE_PAGE_PREFIX + String(index).padStart(4, '0'),
      page,
    ]),
  );
}

export function listCyclePageNames(pages: Pages): string[] {
  return [...pages.keys()].filter(isCyclePage).sort();
}

// A shape check rather than full validation, because it runs on every record at launch.
function isPageItem(name: string, item: unknown): boolean {
  if (name === QUARANTINE_PAGE) return typeof item === 'string';
  const { id, date } = (item ?? {}) as Partial<JournalRecord>;
  if (typeof id !== 'string') return false;
  return (id.startsWith(name) && typeof date === 'string') || isCyclePage(name);
}

/** Returns undefined when `json` is damaged. */
export function parsePage(name: string, json: string): unknown[] | undefined {
  try {
    const items: unknown = JSON.parse(json);
    return Array.isArray(items) && items.every((item) => isPageItem(name, item))
      ? items
      : undefined;
  } catch {
    return undefined;
  }
}
