import { router } from 'expo-router';

import { useGatedAction } from '../../auth/use-gated-action';
import { SettingsRow } from '../../ui/SettingsRow';
import { setPendingFile } from './pending-file';
import { useExport } from './use-export';
import { useFilePicker } from './use-file-picker';

export function SpreadsheetRows() {
  const { exportJournal, isExporting } = useExport();
  const { pickFile, isPicking } = useFilePicker((file) => {
    setPendingFile(file);
    router.push('/import');
  });
  const startExport = useGatedAction('export-spreadsheet', exportJournal);
  const startImport = useGatedAction('import-spreadsheet', pickFile);

  return (
    <>
      <SettingsRow
        icon="share"
        label="Export to spreadsheet"
        subtitle="Every record in one CSV file"
        isBusy={isExporting}
        onPress={startExport}
      />
      <SettingsRow
        icon="grid"
        label="Import from spreadsheet"
        subtitle="Add records from a CSV file"
        isBusy={isPicking}
        onPress={startImport}
      />
    </>
  );
}
