import { useCallback, useMemo, useState } from 'react';

import type { TaskOptions } from '../../core/cancellation';
import { generateId } from '../../device/crypto';
import { useJournalStore } from '../../journal/use-journal';
import { createDefaultChoices, resolveSettings } from '../../spreadsheet/import-settings';
import { planImport, type ImportPlan } from '../../spreadsheet/plan-import';
import type { Sheet } from '../../spreadsheet/sheet';
import { useTask } from './use-task';

/** Plans again after each choice. The plan is undefined while an answer is missing. */
export function useImportPlan(sheet: Sheet) {
  const { runExclusive } = useJournalStore();
  const [choices, setChoices] = useState(() => createDefaultChoices(sheet));
  const { questions, settings } = useMemo(() => resolveSettings(sheet, choices), [sheet, choices]);

  const createPlan = useCallback(
    async (options: TaskOptions) => {
      if (!settings) return undefined;
      // Queued, so that the rows of an import that is still committing count as duplicates.
      const journal = await runExclusive(async (state) => state.journal);
      return planImport({ sheet, settings, journal, generateId }, options);
    },
    [sheet, settings, runExclusive],
  );
  const planning = useTask(createPlan, 'The rows could not be checked. Choose the file again.');

  // Displayed until the next plan is ready, so that a choice does not shift the scroll position.
  const [latestPlan, setLatestPlan] = useState<ImportPlan>();
  if (planning.status === 'succeeded' && planning.result !== latestPlan) {
    setLatestPlan(planning.result);
  }

  return { choices, setChoices, questions, planning, latestPlan };
}
