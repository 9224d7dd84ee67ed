import { useEffect, useRef, useState } from 'react';

import { useErrorHandler } from '../../bootstrap/use-error-handler';
import { formatCount } from '../../core/format';
import type { JournalRecord } from '../../core/records';
import { useJournalStore } from '../../journal/use-journal';
import { goBack } from '../../navigation/go-back';
import { buildImportChange } from '../../spreadsheet/plan-import';
import { useToast } from '../../ui/ToastProvider';
import { throttleProgress } from './use-task';

/** `commitFraction` is undefined unless a commit is running. */
export function useImportCommit() {
  const { commit } = useJournalStore();
  const showToast = useToast();
  const handleError = useErrorHandler();
  const [commitFraction, setCommitFraction] = useState<number>();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function commitRecords(records: readonly JournalRecord[]) {
    setCommitFraction(0);
    try {
      await commit((journal) => buildImportChange(journal, records), {
        changeCount: records.length,
        onProgress: throttleProgress(setCommitFraction),
      });
      showToast({
        status: 'success',
        message: `Imported ${formatCount(records.length, 'record')}`,
      });
      // The commit continues when the player leaves the screen.
      if (isMountedRef.current) goBack();
    } catch (error) {
      handleError(error, 'Could not import. Nothing was added.');
      setCommitFraction(undefined);
    }
  }

  return { commitRecords, commitFraction };
}
