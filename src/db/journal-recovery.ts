import type { Journal } from '../core/journal';
import { isLesson } from '../core/records';
import { EMPTY_HEAD, type JournalHead, type PageLocation } from './journal-head';
import type { JournalKeys } from './journal-keys';

/** Substitutes for a lost head by selecting the latest stored revision of each page. */
export function inferHead(keys: JournalKeys, storedKeys: readonly string[]): JournalHead {
  const parts = storedKeys
    .flatMap((key) => keys.parsePageKey(key) ?? [])
    .sort((left, right) => left.revision - right.revision || left.partIndex - right.partIndex);
  const pages: Record<string, PageLocation> = {};
  for (const { name, revision, partIndex } of parts) pages[name] = [revision, partIndex + 1];
  return { ...EMPTY_HEAD, revision: parts.at(-1)?.revision ?? 0, pages };
}

/** Detaches lessons from cycles that could not be read. */
export function repairJournal({ records, cycles }: Journal): Journal {
  const cycleIds = new Set(cycles.map((cycle) => cycle.id));
  return {
    cycles,
    records: records.map((record) =>
      isLesson(record) && record.cycleId && !cycleIds.has(record.cycleId)
        ? { ...record, cycleId: undefined, sessionNumber: undefined }
        : record,
    ),
  };
}
