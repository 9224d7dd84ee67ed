import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../bootstrap/services';
import { useErrorHandler } from '../../bootstrap/use-error-handler';
import { useAccountStores } from '../../journal/use-journal';
import { writeExportFile } from '../../spreadsheet/export-file';

export function useExport() {
  const { cacheFiles, sharing } = useServices();
  const stores = useAccountStores();
  const handleError = useErrorHandler();
  const [isExporting, setIsExporting] = useState(false);
  const controllerRef = useRef<AbortController>(undefined);

  // Signing out unmounts the screen, and the share sheet must not open for the next user.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportJournal() {
    if (!stores) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsExporting(true);
    try {
      const state = stores.journalStore.getState();
      const cachePath = await writeExportFile({ uid: stores.uid, state, cacheFiles, signal });
      await sharing.shareFile(cachePath, 'text/csv');
    } catch (error) {
      if (!signal.aborted) handleError(error, 'Could not export. Try again.');
    }
    setIsExporting(false);
  }

  return { exportJournal, isExporting };
}
