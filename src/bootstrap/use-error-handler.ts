import { useCallback } from 'react';

import { UserFacingError } from '../core/errors';
import { useToast } from '../ui/ToastProvider';
import { useServices } from './services';

/**
 * Returns `describeError`, which gives the message of a `UserFacingError`. Any other error is sent
 * to the crash reporter and described by `fallbackMessage`.
 */
export function useErrorDescriber(): (error: unknown, fallbackMessage: string) => string {
  const { crashReporter } = useServices();
  return useCallback(
    (error, fallbackMessage) => {
      if (error instanceof UserFacingError) return error.message;
      crashReporter.reportError(error);
      return fallbackMessage;
    },
    [crashReporter],
  );
}

/** Returns `handleError`, which shows the result of `describeError` as a toast. */
export function useErrorHandler(): (error: unknown, fallbackMessage: string) => void {
  const describeError = useErrorDescriber();
  const showToast = useToast();
  return useCallback(
    (error, fallbackMessage) =>
      showToast({ status: 'danger', message: describeError(error, fallbackMessage) }),
    [describeError, showToast],
  );
}
