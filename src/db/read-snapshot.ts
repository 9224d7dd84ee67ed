import { createJournal, type Journal, type LessonCycle } from '../core/journal';
import type { JournalRecord } from '../core/records';
import { parseHead, type JournalHead } from './journal-head';
import { listKeys, type JournalKeys } from './journal-keys';
import { getPageRecords, listCyclePageNames, type Pages } from './journal-pages';
import { inferHead, repairJournal } from './journal-recovery';
import { createEmptySnapshot, type JournalSnapshot } from './journal-snapshot';
import type { KeyValueStorage } from './key-value-storage';
import { readPages } from './page-storage';

function assembleJournal(pages: Pages): Journal {
  const recordPages = [...pages.keys()].map((name) => getPageRecords(pages, name));
  const records = ([] as JournalRecord[]).concat(...recordPages);
  const cycles = listCyclePageNames(pages).flatMap((name) => pages.get(name) as LessonCycle[]);
  return createJournal(records, cycles);
}

/** Receives the part of the journal that contains every card of the Home deck. */
type DeckListener = (partialJournal: Journal) => void;

async function readDeckPagesFirst(
  storage: KeyValueStorage,
  keys: JournalKeys,
  head: JournalHead,
  onDeckRead: DeckListener,
): Promise<Pages> {
  const deckLocations = [...head.pages].filter(([name]) => head.deckPages.includes(name));
  const otherLocations = [...head.pages].filter(([name]) => !head.deckPages.includes(name));
  const deckPages = await readPages(storage, keys, deckLocations);
  if (deckPages.size > 0) onDeckRead(assembleJournal(deckPages));
  return new Map([...deckPages, ...(await readPages(storage, keys, otherLocations))]);
}

/** Reads the head and the pages. Writes nothing and reads no drawing. */
export async function readSnapshot(
  storage: KeyValueStorage,
  keys: JournalKeys,
  onDeckRead: DeckListener,
): Promise<JournalSnapshot> {
  const headJson = await storage.getItem(keys.head).catch(() => undefined);
  const storedHead = headJson ? parseHead(headJson) : 'damaged';
  if (storedHead === 'newerFormat') return createEmptySnapshot('newerFormat');

  const storedKeys = storedHead === 'damaged' ? await listKeys(storage, keys.prefix) : [];
  // A null head alone does not mean "no data": after one read error, iOS answers null.
  if (headJson === null && storedKeys.length === 0) return createEmptySnapshot('ready');

  const head = storedHead === 'damaged' ? inferHead(keys, storedKeys) : storedHead;
  const pages = await readDeckPagesFirst(storage, keys, head, onDeckRead);
  const journal = assembleJournal(pages);
  const isIntact = head === storedHead && pages.size === head.pages.size;
  return isIntact
    ? { status: 'ready', head, pages, journal }
    : { status: 'damaged', head, pages, journal: repairJournal(journal) };
}
