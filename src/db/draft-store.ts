import type { Draft } from '../core/draft';
import type { JournalStoreDependencies } from './journal-store-types';
import { createStoredValue, getAccountKey } from './stored-value';
import { createTaskQueue } from './task-queue';

const DRAFT_FORMAT = 1;
export const DRAFT_DEBOUNCE_MS = 400;
export const DRAFT_MAX_DELAY_MS = 2000;

/** One account's unsaved form. Operations take effect in call order. */
export interface DraftStore {
  /** Includes a scheduled write. A corrupt draft is reported and resolves undefined. */
  read(): Promise<Draft | undefined>;
  /** Writes immediately, superseding a scheduled write. */
  write(draft: Draft): Promise<void>;
  /** Debounced, with a maximum delay. Failures go to `reportError`. */
  scheduleWrite(getDraft: () => Draft): void;
  /** Starts a scheduled write now and waits for every earlier operation. */
  flush(): Promise<void>;
  /** Also cancels a scheduled write. */
  remove(): Promise<void>;
}

type DraftStoreDependencies = Pick<JournalStoreDependencies, 'uid' | 'storage' | 'reportError'>;
type StoredDraft = Draft & { format: number };

export function createDraftStore({
  uid,
  storage,
  reportError,
}: DraftStoreDependencies): DraftStore {
  const storedDraft = createStoredValue<StoredDraft>(storage, getAccountKey(uid, 'draft'));
  const enqueue = createTaskQueue();
  let scheduled:
    { getDraft(): Draft; deadline: number; timer: ReturnType<typeof setTimeout> } | undefined;

  function cancelScheduledWrite(): void {
    clearTimeout(scheduled?.timer);
    scheduled = undefined;
  }

  function write(draft: Draft): Promise<void> {
    cancelScheduledWrite();
    return enqueue(() => storedDraft.write({ format: DRAFT_FORMAT, ...draft }));
  }

  async function flush(): Promise<void> {
    await (scheduled ? write(scheduled.getDraft()) : enqueue(async () => undefined));
  }

  async function readStoredDraft(): Promise<Draft | undefined> {
    try {
      const stored = await storedDraft.read();
      if (!stored) return undefined;
      const { format, ...draft } = stored;
      if (format === DRAFT_FORMAT) return draft;
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
    }
    // The SyntaxError itself is not reported: its message can quote the player's notes.
    reportError(new Error(`The stored draft is not valid in format=${DRAFT_FORMAT}`));
    return undefined;
  }

  return {
    write,
    flush,
    read() {
      flush().catch(reportError);
      return enqueue(readStoredDraft);
    },
    scheduleWrite(getDraft) {
      const deadline = scheduled?.deadline ?? Date.now() + DRAFT_MAX_DELAY_MS;
      cancelScheduledWrite();
      const delayMs = Math.max(0, Math.min(DRAFT_DEBOUNCE_MS, deadline - Date.now()));
      const timer = setTimeout(() => flush().catch(reportError), delayMs);
      scheduled = { getDraft, deadline, timer };
    },
    remove() {
      cancelScheduledWrite();
      return enqueue(storedDraft.remove);
    },
  };
}
