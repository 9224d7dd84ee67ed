import { useCallback, useEffect, useState, type ReactNode } from 'react';

import type { TaskOptions } from '../../core/cancellation';
import type { PickedFile } from '../../device/device-types';
import { readSheet } from '../../spreadsheet/read-sheet';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { TaskProgress } from '../../ui/TaskProgress';
import { ImportFrame } from './ImportFrame';
import { ImportPreview } from './ImportPreview';
import { getPendingFile, setPendingFile } from './pending-file';
import { useFilePicker } from './use-file-picker';
import { useTask } from './use-task';

export function ImportScreen() {
  const [file, setFile] = useState(getPendingFile);
  const { pickFile, isPicking } = useFilePicker(setFile);
  useEffect(() => setPendingFile(undefined), []);

  const pickButton = (
    <Button
      label={file ? 'Choose another file' : 'Choose a file'}
      variant={file ? 'secondary' : 'primary'}
      isBusy={isPicking}
      onPress={pickFile}
    />
  );
  if (file) return <FileImport file={file} pickButton={pickButton} />;

  return (
    <ImportFrame>
      <EmptyState
        icon="grid"
        title="Bring in your notes"
        message="Choose a CSV file with one row for each lesson, game or tournament. You see a preview before anything is added."
      >
        {pickButton}
      </EmptyState>
    </ImportFrame>
  );
}

function FileImport({ file, pickButton }: { file: PickedFile; pickButton: ReactNode }) {
  const readFile = useCallback((options: TaskOptions) => readSheet(file, options), [file]);
  const reading = useTask(readFile, 'The file could not be read. Choose it again.');

  if (reading.status === 'succeeded') {
    return <ImportPreview fileName={file.name} sheet={reading.result} pickButton={pickButton} />;
  }
  return (
    <ImportFrame fileName={file.name}>
      {reading.status === 'running' ? (
        <Card>
          <TaskProgress label="Reading the file" fraction={reading.fraction} />
        </Card>
      ) : (
        <EmptyState
          icon="alert-circle"
          color="danger"
          title="Cannot import this file"
          message={reading.message}
        >
          {pickButton}
        </EmptyState>
      )}
    </ImportFrame>
  );
}
