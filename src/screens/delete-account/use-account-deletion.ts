import { router } from 'expo-router';
import { useState } from 'react';

import { useSession } from '../../auth/session';
import { deleteAccount } from '../../backup/account-deletion';
import { useServices } from '../../bootstrap/services';
import { useErrorDescriber } from '../../bootstrap/use-error-handler';
import { useDialog } from '../../ui/DialogProvider';
import { useToast } from '../../ui/ToastProvider';
import { requireAccountBackup, useAccountBackup } from '../backup/use-account-backup';
import { usePasswordForm } from '../backup/use-password-form';

export function useAccountDeletion() {
  const services = useServices();
  const { signOut } = useSession();
  const { context, jobRunner, statusStore } = requireAccountBackup(useAccountBackup());
  const dialog = useDialog();
  const showToast = useToast();
  const describeError = useErrorDescriber();
  const [failureMessage, setFailureMessage] = useState<string>();

  function leaveAccount() {
    // Signing out on this gated route would open sign-in and later return here.
    router.dismissTo('/');
    return signOut();
  }

  const form = usePasswordForm(async () => {
    setFailureMessage(undefined);
    const isConfirmed = await dialog.confirm({
      title: 'Delete your account?',
      message: 'Your journal and all its backups will be gone for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await jobRunner.cancel();
      // The backups go first, even if a later step fails.
      await statusStore.update({ lastBackupAt: undefined });
      await deleteAccount(services, context.uid, leaveAccount);
      showToast({ status: 'success', message: 'Your account was deleted' });
    } catch (error) {
      setFailureMessage(describeError(error, 'Could not delete the account. Try again.'));
    }
  });

  return { form, failureMessage };
}
