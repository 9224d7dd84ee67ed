import { useEffect, useState } from 'react';

import type { BackupMeta } from '../../api/backup-service';
import { listCloudBackups } from '../../backup/cloud-backup';
import { useErrorDescriber } from '../../bootstrap/use-error-handler';
import { CancelledError } from '../../core/cancellation';
import { requireAccountBackup, useAccountBackup } from './use-account-backup';
import { usePasswordPrompt } from './use-password-prompt';

type ListState =
  | { status: 'loading' }
  | { status: 'loaded'; backups: BackupMeta[] }
  | { status: 'failed'; message: string };

/** The signed-in user's backups. A failed request is never presented as an empty list. */
export function useCloudBackups() {
  const { context } = requireAccountBackup(useAccountBackup());
  const requestPassword = usePasswordPrompt();
  const describeError = useErrorDescriber();
  const [state, setState] = useState<ListState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return undefined;
    const controller = new AbortController();
    listCloudBackups(context, { signal: controller.signal, requestPassword }).then(
      (backups) => setState({ status: 'loaded', backups }),
      (error: unknown) => {
        if (controller.signal.aborted) return;
        const message =
          error instanceof CancelledError
            ? 'Enter your password to see them.'
            : describeError(error, 'Something went wrong. Try again in a moment.');
        setState({ status: 'failed', message });
      },
    );
    return () => controller.abort();
  }, [isLoading, context, requestPassword, describeError]);

  return { state, reload: () => setState({ status: 'loading' }) };
}
