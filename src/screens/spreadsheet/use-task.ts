import { useEffect, useState } from 'react';

import { useErrorDescriber } from '../../bootstrap/use-error-handler';
import type { TaskOptions } from '../../core/cancellation';

type Task<Result> = (options: TaskOptions) => Promise<Result>;

export type TaskState<Result> =
  | { status: 'running'; fraction: number }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; message: string };

const PROGRESS_STEP = 0.05;

/** Passes on only the fractions that move the bar visibly, since each one costs a render. */
export function throttleProgress(onProgress: (fraction: number) => void) {
  let lastFraction = 0;
  return (fraction: number) => {
    if (fraction - lastFraction < PROGRESS_STEP) return;
    lastFraction = fraction;
    onProgress(fraction);
  };
}

/** Runs the memoized `task`, and aborts it when it changes or the component unmounts. */
export function useTask<Result>(task: Task<Result>, fallbackMessage: string): TaskState<Result> {
  const describeError = useErrorDescriber();
  const [latest, setLatest] = useState<{ task: Task<Result>; state: TaskState<Result> }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const setState = (state: TaskState<Result>) => {
      if (!signal.aborted) setLatest({ task, state });
    };
    const onProgress = throttleProgress((fraction) => setState({ status: 'running', fraction }));
    task({ signal, onProgress }).then(
      (result) => setState({ status: 'succeeded', result }),
      (error: unknown) => {
        if (signal.aborted) return;
        setState({ status: 'failed', message: describeError(error, fallbackMessage) });
      },
    );
    return () => controller.abort();
  }, [task, describeError, fallbackMessage]);

  return latest?.task === task ? latest.state : { status: 'running', fraction: 0 };
}
