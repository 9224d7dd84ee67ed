import { useErrorHandler } from '../bootstrap/use-error-handler';
import { getTimestamp, type Timestamp } from '../core/dates';
import type { Journal, JournalChange } from '../core/journal';
import { useJournalStore } from './use-journal';

export type PlanChange = (journal: Journal, now: Timestamp) => JournalChange;

export const STORAGE_FAILURE_MESSAGE =
  'Could not save. Check your phone’s free space and try again.';

/** Returns `commitChange`, which shows a failure as a toast and resolves whether it succeeded. */
export function useCommit(): (planChange: PlanChange) => Promise<boolean> {
  const { commit } = useJournalStore();
  const handleError = useErrorHandler();
  return async (planChange) => {
    try {
      await commit((journal) => planChange(journal, getTimestamp()));
      return true;
    } catch (error) {
      handleError(error, STORAGE_FAILURE_MESSAGE);
      return false;
    }
  };
}
