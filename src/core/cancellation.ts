/** Accepted by every long-running task. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export class CancelledError extends Error {
  override name = 'CancelledError';
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError('signal was aborted');
}

/** Lets the app render and handle touches, one of which may abort `signal`. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfAborted(signal);
}

/** Rejects with `CancelledError` when `signal` aborts. `operation` itself is not cancelled. */
export function rejectOnAbort<Result>(
  operation: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new CancelledError('signal was aborted'));
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    operation
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
