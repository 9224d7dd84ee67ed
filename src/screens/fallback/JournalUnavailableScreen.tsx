import { router } from 'expo-router';

import { useErrorHandler } from '../../bootstrap/use-error-handler';
import { formatCount } from '../../core/format';
import { STORAGE_FAILURE_MESSAGE } from '../../journal/use-commit';
import { useJournalState, useJournalStore } from '../../journal/use-journal';
import { Button } from '../../ui/Button';
import { useDialog } from '../../ui/DialogProvider';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function JournalUnavailableScreen() {
  const { status, journal } = useJournalState();
  const { load, keepReadableData } = useJournalStore();
  const { confirm } = useDialog();
  const handleError = useErrorHandler();

  async function confirmKeepReadableData() {
    const isConfirmed = await confirm({
      title: 'Keep what can be read?',
      message: `Your journal will open with ${formatCount(journal.records.length, 'record')}. The damaged part is set aside on this phone and no longer shown.`,
      confirmLabel: 'Keep',
    });
    if (isConfirmed)
      await keepReadableData().catch((error) => handleError(error, STORAGE_FAILURE_MESSAGE));
  }

  return (
    <Screen title="Courtjot">
      {status === 'newerFormat' ? (
        <EmptyState
          icon="arrow-up-circle"
          color="warning"
          title="Update Courtjot to open your journal"
          message="A newer version saved it. Nothing has been changed."
        />
      ) : (
        <EmptyState
          icon="warning"
          color="warning"
          title="Your journal could not be read"
          message="Nothing has been changed or deleted. Close Courtjot fully and open it again, which often fixes this."
        >
          <Button label="Try again" onPress={load} />
          <Button
            label="Restore from backup"
            variant="secondary"
            onPress={() => router.navigate('/restore')}
          />
          <Button label="Keep what can be read" variant="plain" onPress={confirmKeepReadableData} />
        </EmptyState>
      )}
    </Screen>
  );
}
