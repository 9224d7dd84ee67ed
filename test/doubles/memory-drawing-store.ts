import type { Base64Png } from '../../src/core/drawings';
import type { DrawingStore } from '../../src/db/drawing-store';

type IdPredicate = (id: string) => boolean;

export interface MemoryDrawingStore extends DrawingStore {
  /** The stored PNGs by drawing id. */
  readonly pngs: Map<string, Base64Png>;
  /** Rejects `put` for matching ids; for every id by default. */
  failPuts(shouldFail?: IdPredicate): void;
  /** Rejects `remove` for matching ids; for every id by default. */
  failRemovals(shouldFail?: IdPredicate): void;
  clearFailures(): void;
}

export function createMemoryDrawingStore(
  initialEntries: Iterable<readonly [string, Base64Png]> = [],
): MemoryDrawingStore {
  const pngs = new Map(initialEntries);
  let shouldFailPut: IdPredicate | undefined;
  let shouldFailRemoval: IdPredicate | undefined;

  return {
    pngs,
    get: async (id) => pngs.get(id),
    async put(id, png) {
      if (shouldFailPut?.(id)) throw new Error(`Simulated put failure for id=${id}`);
      pngs.set(id, png);
    },
    async remove(id) {
      if (shouldFailRemoval?.(id)) throw new Error(`Simulated remove failure for id=${id}`);
      pngs.delete(id);
    },
    failPuts(shouldFail = () => true) {
      shouldFailPut = shouldFail;
    },
    failRemovals(shouldFail = () => true) {
      shouldFailRemoval = shouldFail;
    },
    clearFailures() {
      shouldFailPut = undefined;
      shouldFailRemoval = undefined;
    },
  };
}
