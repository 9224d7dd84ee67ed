import { router } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../bootstrap/services';
import { useErrorHandler } from '../../bootstrap/use-error-handler';
import { formatCount } from '../../core/format';
import type { JournalState } from '../../db/journal-store-types';
import { playHaptic } from '../../device/haptics';
import { useRequiredAccountStores } from '../../journal/use-journal';
import { useDialog } from '../../ui/DialogProvider';
import { Section } from '../../ui/Section';
import { SettingsRow } from '../../ui/SettingsRow';
import { useToast } from '../../ui/ToastProvider';
import { useAccountBackup } from '../backup/use-account-backup';

function describeDeletion({ journal, pendingChanges }: JournalState): string {
  const removal = `This removes ${formatCount(journal.records.length, 'record')} from this phone, with your cycles and drawings.`;
  if (pendingChanges.count === 0) return `${removal} Your backups stay.`;
  return `${removal} You have ${formatCount(pendingChanges.count, 'change')} that no backup holds.`;
}

export function DeletionSection() {
  const { cacheFiles } = useServices();
  const { uid, journalStore, draftStore } = useRequiredAccountStores();
  const backup = useAccountBackup();
  const { confirm } = useDialog();
  const showToast = useToast();
  const handleError = useErrorHandler();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteLocalData() {
    const isConfirmed = await confirm({
      title: 'Delete all local data?',
      message: describeDeletion(journalStore.getState()),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    playHaptic('delete');
    setIsDeleting(true);
    try {
      await backup?.jobRunner.cancel();
      await journalStore.deleteAllData();
      await draftStore.remove();
      await cacheFiles.removeDirectory(uid);
      showToast({ status: 'success', message: 'Local data deleted' });
    } catch (error) {
      handleError(error, 'Could not delete everything. Try again.');
    }
    setIsDeleting(false);
  }

  return (
    <Section title="Remove data">
      <SettingsRow
        icon="trash"
        color="danger"
        label="Delete all local data"
        subtitle="Empty this journal on this phone"
        isBusy={isDeleting}
        onPress={deleteLocalData}
      />
      <SettingsRow
        icon="person-remove"
        color="danger"
        label="Delete account"
        subtitle="Remove your account, backups and journal"
        onPress={() => router.navigate('/delete-account')}
      />
    </Section>
  );
}
