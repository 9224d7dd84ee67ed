import { useCallback } from 'react';

import { useSession } from '../../auth/session';
import { Button } from '../../ui/Button';
import { useDialog } from '../../ui/DialogProvider';
import { Grid } from '../../ui/Grid';
import { PasswordField } from '../../ui/PasswordField';
import { usePasswordForm } from './use-password-form';

function PasswordPrompt({ onClose }: { onClose(isVerified: boolean): void }) {
  const form = usePasswordForm(() => onClose(true));
  return (
    <>
      <PasswordField autoFocus {...form.bindText('password')} onSubmitEditing={form.submit} />
      <Grid>
        <Button variant="secondary" label="Cancel" onPress={() => onClose(false)} />
        <Button label="Continue" isBusy={form.isSubmitting} onPress={form.submit} />
      </Grid>
    </>
  );
}

/** Returns `requestPassword`, which resolves true once the user has signed in again. */
export function usePasswordPrompt(): () => Promise<boolean> {
  const dialog = useDialog();
  const email = useSession().user?.email;
  return useCallback(async () => {
    const isVerified = await dialog.open<boolean>({
      title: 'Confirm it is you',
      message: `Enter the password for ${email} to reach your backups.`,
      renderBody: (close) => <PasswordPrompt onClose={close} />,
    });
    return isVerified ?? false;
  }, [dialog, email]);
}
