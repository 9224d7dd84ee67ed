import { EMPTY_JOURNAL } from '../core/journal';
import { createDrawingRepository } from './drawing-repository';
import { createJournalKeys } from './journal-keys';
import { createEmptySnapshot, findReplacedKeys, type JournalSnapshot } from './journal-snapshot';
import type { JournalStore, JournalStoreDependencies } from './journal-store-types';
import { planFullUpdate, planPartialUpdate } from './journal-update';
import { createJournalWriter } from './journal-writer';
import { addPendingChanges, NO_PENDING_CHANGES, subtractPendingChanges } from './pending-changes';
import { removeKeys } from './remove-keys';
import { createSnapshotCache } from './snapshot-cache';
import { getWriteCoordinator } from './write-coordinator';

/** docs/formats.md describes the commit protocol and its reasons. */
export function createJournalStore(dependencies: JournalStoreDependencies): JournalStore {
  const { uid, storage, reportError } = dependencies;
  const { enqueue } = getWriteCoordinator(storage, uid);
  const keys = createJournalKeys(uid);
  const cache = createSnapshotCache(storage, uid);
  const writer = createJournalWriter(dependencies);
  const drawings = createDrawingRepository(dependencies);

  const sweepLeftovers = () => writer.sweepLeftovers(cache.getSnapshot()).catch(reportError);

  /** Publishes the result of `write`, or removes what it wrote before it failed. */
  async function runTransaction(write: () => Promise<JournalSnapshot>): Promise<void> {
    try {
      await writer.ensureHead(cache.getSnapshot());
      cache.publishSnapshot(await write());
    } catch (error) {
      await sweepLeftovers();
      throw error;
    }
  }

  return {
    getState: cache.getState,
    subscribe: cache.subscribe,
    readDrawing: drawings.readDrawing,
    readDrawingPng: drawings.readDrawingPng,
    runExclusive: (task) => enqueue(() => task(cache.getState())),

    load() {
      const loading = enqueue(() =>
        cache.reloadSnapshot().catch((error: unknown) => {
          reportError(error);
          cache.publishSnapshot(createEmptySnapshot('damaged'));
        }),
      );
      void enqueue(sweepLeftovers);
      return loading;
    },

    commit: (planChange, { newDrawing, changeCount = 1, onProgress } = {}) =>
      enqueue(async () => {
        const previous = await cache.requireSnapshot('ready');
        const update = planPartialUpdate(previous, planChange(previous.journal));
        const pageNames = [...update.changedPages.keys()];
        if (pageNames.length === 0) return;
        await runTransaction(async () => {
          if (newDrawing) await drawings.writeSketch(newDrawing.id, newDrawing.sketch);
          const pendingChanges = addPendingChanges(previous.head.pendingChanges, changeCount);
          return writer.writeUpdate(previous, update, pendingChanges, onProgress);
        });
        const replacedKeys = findReplacedKeys(keys, previous, cache.getSnapshot(), pageNames);
        await removeKeys(dependencies, replacedKeys).catch(reportError);
      }),

    replaceJournal: (buildJournal) =>
      enqueue(async () => {
        const previous = await cache.requireSnapshot('ready', 'damaged');
        await runTransaction(async () => {
          const quarantinedKeys = await writer.quarantineDamage(previous);
          const journal = await buildJournal(drawings.addDrawing);
          const update = planFullUpdate(previous, journal, quarantinedKeys);
          return writer.writeUpdate(previous, update, NO_PENDING_CHANGES);
        });
        await sweepLeftovers();
      }),

    deleteAllData: () =>
      enqueue(async () => {
        const previous = await cache.requireSnapshot('ready', 'damaged');
        const update = planFullUpdate(previous, EMPTY_JOURNAL, []);
        await runTransaction(() => writer.writeUpdate(previous, update, NO_PENDING_CHANGES));
        // Removal is the purpose here, so its failure rejects instead of only being reported.
        await writer.sweepLeftovers(cache.getSnapshot());
      }),

    keepReadableData: () =>
      enqueue(async () => {
        const previous = await cache.requireSnapshot('ready', 'damaged');
        if (previous.status === 'ready') return;
        const quarantinedKeys = await writer.quarantineDamage(previous);
        const update = planFullUpdate(previous, previous.journal, quarantinedKeys);
        const pendingChanges = addPendingChanges(previous.head.pendingChanges, 1);
        await runTransaction(() => writer.writeUpdate(previous, update, pendingChanges));
        await sweepLeftovers();
      }),

    markBackedUp: (changeCount) =>
      enqueue(async () => {
        const previous = await cache.requireSnapshot('ready');
        const pendingChanges = subtractPendingChanges(previous.head.pendingChanges, changeCount);
        const head = { ...previous.head, pendingChanges };
        await writer.writeHead(head);
        cache.publishSnapshot({ ...previous, head });
      }),
  };
}
