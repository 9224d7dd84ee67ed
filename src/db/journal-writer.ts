import { selectCards } from '../core/cues';
import { EMPTY_HEAD, parseHead, serializeHead, type JournalHead } from './journal-head';
import { createJournalKeys, listKeys } from './journal-keys';
import { getPageName, getQuarantinedKeys } from './journal-pages';
import { findUnreachableKeys, type JournalSnapshot } from './journal-snapshot';
import type { PendingChanges } from './journal-store-types';
import { mergePages, type JournalUpdate } from './journal-update';
import { writePages } from './page-storage';
import { removeKeys, type AccountStorage } from './remove-keys';
import { getWriteCoordinator } from './write-coordinator';

/** The storage steps of a commit. Every function must be called inside the account's queue. */
export function createJournalWriter(account: AccountStorage) {
  const { uid, storage } = account;
  const keys = createJournalKeys(uid);
  const coordinator = getWriteCoordinator(storage, uid);

  async function writeHead(head: JournalHead): Promise<void> {
    coordinator.isHeadUncertain = true;
    await storage.setItem(keys.head, serializeHead(head));
    coordinator.isHeadUncertain = false;
    coordinator.headChangeCount += 1;
  }

  /** Without a head, the leftovers of an interrupted first commit would load as damage. */
  async function ensureHead({ status, head }: JournalSnapshot): Promise<void> {
    if (status === 'ready' && head === EMPTY_HEAD) await writeHead(EMPTY_HEAD);
  }

  async function writeUpdate(
    previous: JournalSnapshot,
    { journal, changedPages }: JournalUpdate,
    pendingChanges: PendingChanges,
    onProgress?: (fraction: number) => void,
  ): Promise<JournalSnapshot> {
    const revision = Math.max(previous.head.revision, coordinator.lastAllocatedRevision) + 1;
    coordinator.lastAllocatedRevision = revision;
    const locations = await writePages(storage, keys, {
      changedPages,
      revision,
      previousLocations: previous.head.pages,
      onProgress,
    });
    const deckPages = [...new Set(selectCards(journal).map((card) => getPageName(card.id)))];
    const head = { ...previous.head, revision, pendingChanges, pages: locations, deckPages };
    await writeHead(head);
    return { status: 'ready', head, pages: mergePages(previous.pages, changedPages), journal };
  }

  /** Returns the keys that a full update must keep: the damaged values, past and present. */
  async function quarantineDamage(snapshot: JournalSnapshot): Promise<readonly string[]> {
    if (snapshot.status !== 'damaged') return getQuarantinedKeys(snapshot.pages);
    // The head is the only value that a commit overwrites, so it alone needs a copy.
    const headJson = await storage.getItem(keys.head).catch(() => null);
    if (headJson && parseHead(headJson) === 'damaged') {
      await storage.setItem(keys.getDamagedHeadKey(snapshot.head.revision), headJson);
    }
    return findUnreachableKeys(keys, snapshot, await listKeys(storage, keys.prefix));
  }

  async function sweepLeftovers(snapshot: JournalSnapshot): Promise<void> {
    if (snapshot.status !== 'ready' || coordinator.isHeadUncertain) return;
    const storedKeys = await listKeys(storage, keys.prefix);
    const quarantinedKeys = new Set(getQuarantinedKeys(snapshot.pages));
    const candidateKeys = storedKeys.filter((key) => !quarantinedKeys.has(key));
    await removeKeys(account, findUnreachableKeys(keys, snapshot, candidateKeys));
  }

  return { writeHead, ensureHead, writeUpdate, quarantineDamage, sweepLeftovers };
}
