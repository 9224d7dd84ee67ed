import type { KeyValueStorage } from './key-value-storage';
import { createTaskQueue, type EnqueueTask } from './task-queue';

/**
 * One account's write state for the lifetime of the process. It outlives a `JournalStore`, because
 * signing out and in again creates a second store while the first may still be writing.
 */
export interface WriteCoordinator {
  readonly enqueue: EnqueueTask;
  /** A store that last saw a different count holds a stale snapshot. */
  headChangeCount: number;
  /** Includes failed commits, whose page keys must not be reused. */
  lastAllocatedRevision: number;
  /** Set by a failed head write: either head may be on disk, and iOS serves the new one anyway. */
  isHeadUncertain: boolean;
}

const coordinatorsByStorage = new WeakMap<KeyValueStorage, Map<string, WriteCoordinator>>();

export function getWriteCoordinator(storage: KeyValueStorage, uid: string): WriteCoordinator {
  const coordinators = coordinatorsByStorage.get(storage) ?? new Map<string, WriteCoordinator>();
  const coordinator = coordinators.get(uid) ?? {
    enqueue: createTaskQueue(),
    headChangeCount: 0,
    lastAllocatedRevision: 0,
    isHeadUncertain: false,
  };
  coordinatorsByStorage.set(storage, coordinators.set(uid, coordinator));
  return coordinator;
}
