import type { Journal } from '../core/journal';
import { isLesson, type Lesson } from '../core/records';
import { EMPTY_HEAD, type JournalHead, type PageLocation } from './journal-head';
import type { JournalKeys } from './journal-keys';

/** Substitutes for a lost head by selecting the latest stored revision of each page. */
export function inferHead(keys: JournalKeys, storedKeys: readonly string[]): JournalHead {
  const parts = storedKeys
    .flatMap((key) => keys.parsePageKey(key) ?? [])
    .sort((left, right) => left.revision - right.revision || left.partIndex - right.partIndex);
  const pages = new Map<string, PageLocation>();
  for (const { name, revision, partIndex } of parts) pages.set(name, [revision, partIndex + 1]);
  return { ...EMPTY_HEAD, revision: parts.at(-1)?.revision ?? 0, pages };
}

/** By lesson id: 1 to n within each cycle, in the existing order. */
function compactSessionNumbers(lessons: Lesson[]): Map<string, number> {
  const lessonCounts = new Map<Lesson['cycleId'], number>();
  const sessionNumbers = new Map<string, number>();
  const numberedLessons = lessons
    .filter((lesson) => lesson.sessionNumber)
    .sort((left, right) => left.sessionNumber! - right.sessionNumber!);
  for (const { id, cycleId } of numberedLessons) {
    const sessionNumber = (lessonCounts.get(cycleId) ?? 0) + 1;
    lessonCounts.set(cycleId, sessionNumber);
    sessionNumbers.set(id, sessionNumber);
  }
  return sessionNumbers;
}

/** Detaches lessons from unreadable cycles and closes the gaps that unreadable lessons left. */
export function repairJournal({ records, cycles }: Journal): Journal {
  const cycleIds = new Set(cycles.map((cycle) => cycle.id));
  const sessionNumbers = compactSessionNumbers(records.filter(isLesson));
  const repairedRecords = records.map((record) => {
    if (!isLesson(record) || !record.cycleId) return record;
    return cycleIds.has(record.cycleId)
      ? { ...record, sessionNumber: sessionNumbers.get(record.id) }
      : { ...record, cycleId: undefined, sessionNumber: undefined };
  });
  return { records: repairedRecords, cycles };
}
