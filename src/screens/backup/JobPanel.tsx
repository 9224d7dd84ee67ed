import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import type { JobPhase } from '../../backup/backup-context';
import type { JobState } from '../../backup/job-runner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { TaskProgress } from '../../ui/TaskProgress';
import { requireAccountBackup, useAccountBackup } from './use-account-backup';

const PHASE_LABELS: Record<JobPhase, string> = {
  preparing: 'Getting ready',
  uploading: 'Uploading',
  downloading: 'Downloading',
  copying: 'Copying',
  checking: 'Checking',
  restoring: 'Restoring',
};

/** A job's progress with Cancel, or its failure with Retry. */
export function JobPanel({ job }: { job: JobState }) {
  const { cancel, dismissFailure } = requireAccountBackup(useAccountBackup()).jobRunner;
  const isFocused = useIsFocused();

  // A failure is shown on one screen only, and leaving that screen dismisses it.
  useFocusEffect(useCallback(() => dismissFailure, [dismissFailure]));

  if (!isFocused) return null;

  if (job.status === 'failed') {
    return (
      <Card>
        <Notice status="danger" message={job.message} />
        <Grid>
          <Button variant="secondary" label="Dismiss" onPress={dismissFailure} />
          {job.retry && <Button label="Retry" onPress={job.retry} />}
        </Grid>
      </Card>
    );
  }

  return (
    <Card>
      <Row>
        <Column fill>
          <TaskProgress label={PHASE_LABELS[job.phase]} fraction={job.percent / 100} />
        </Column>
        <Button variant="plain" label="Cancel" onPress={cancel} />
      </Row>
    </Card>
  );
}
