import type { Journal } from '../core/journal';
import { createObservableState } from '../core/observable-state';
import { createJournalKeys } from './journal-keys';
import { createEmptySnapshot, toJournalState, type JournalSnapshot } from './journal-snapshot';
import type { JournalState } from './journal-store-types';
import type { KeyValueStorage } from './key-value-storage';
import { readSnapshot } from './read-snapshot';
import { getWriteCoordinator } from './write-coordinator';

/** Holds the current snapshot and notifies subscribers when it changes. */
export function createSnapshotCache(storage: KeyValueStorage, uid: string) {
  const coordinator = getWriteCoordinator(storage, uid);
  let snapshot = createEmptySnapshot('loading');
  const { getState, setState, subscribe } = createObservableState(toJournalState(snapshot));
  let seenHeadChangeCount = coordinator.headChangeCount;

  function publishSnapshot(next: JournalSnapshot): void {
    snapshot = next;
    seenHeadChangeCount = coordinator.headChangeCount;
    setState(toJournalState(next));
  }

  /** For display only: `snapshot`, the base of every write, never holds a partial journal. */
  function publishPartialJournal(journal: Journal): void {
    if (snapshot.status === 'loading') setState({ ...getState(), journal });
  }

  async function reloadSnapshot(): Promise<void> {
    publishSnapshot(await readSnapshot(storage, createJournalKeys(uid), publishPartialJournal));
  }

  /** The base for a write. Call it inside the queue. */
  async function requireSnapshot(...allowedStatuses: JournalState['status'][]) {
    const isStale = seenHeadChangeCount !== coordinator.headChangeCount;
    // A read error may have been transient, so damage is confirmed before it is written over.
    const isResolvingDamage = snapshot.status === 'damaged' && allowedStatuses.includes('damaged');
    if (isStale || isResolvingDamage) await reloadSnapshot();
    if (!allowedStatuses.includes(snapshot.status)) {
      throw new Error(`Cannot write to a journal with status=${snapshot.status}`);
    }
    return snapshot;
  }

  return {
    getState,
    getSnapshot: () => snapshot,
    subscribe,
    publishSnapshot,
    reloadSnapshot,
    requireSnapshot,
  };
}
