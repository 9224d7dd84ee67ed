import { CancelledError } from '../core/cancellation';
import { createObservableState } from '../core/observable-state';
import type { JobControls, JobPhase } from './backup-context';
import { isRetryable } from './backup-errors';

export type JobKind = 'cloudBackup' | 'cloudRestore' | 'fileBackup' | 'fileRestore';

export interface Job {
  kind: JobKind;
  run(controls: Pick<JobControls, 'signal' | 'reportProgress'>): Promise<void>;
  describeError(error: unknown): string;
}

export type JobState =
  | { kind: JobKind; status: 'running'; phase: JobPhase; percent: number }
  | { kind: JobKind; status: 'failed'; message: string; retry?(): void };

/** Runs one backup or restore at a time, independently of any screen. */
export function createJobRunner() {
  const { getState, setState, subscribe } = createObservableState<JobState | undefined>(undefined);
  let activeRun: { controller: AbortController; completion: Promise<void> } | undefined;

  async function runJob(job: Job, signal: AbortSignal) {
    const { kind } = job;

    // Progress arrives once per record, so only a visible change is published.
    function reportProgress(phase: JobPhase, fraction: number) {
      const state = getState();
      const percent = Math.floor(fraction * 100);
      if (state?.status === 'running' && state.phase === phase && state.percent === percent) return;
      setState({ kind, status: 'running', phase, percent });
    }

    try {
      reportProgress('preparing', 0);
      await job.run({ signal, reportProgress });
      setState(undefined);
    } catch (error) {
      if (signal.aborted || error instanceof CancelledError) return setState(undefined);
      const retry = isRetryable(error) ? () => start(job) : undefined;
      setState({ kind, status: 'failed', message: job.describeError(error), retry });
    }
  }

  const isRunning = () => getState()?.status === 'running';

  /** Does nothing while another job is running. */
  function start(job: Job): void {
    if (isRunning()) return;
    const controller = new AbortController();
    activeRun = { controller, completion: runJob(job, controller.signal) };
  }

  /** Resolves once the job has stopped. */
  async function cancel(): Promise<void> {
    activeRun?.controller.abort();
    await activeRun?.completion;
  }

  function dismissFailure(): void {
    if (getState()?.status === 'failed') setState(undefined);
  }

  return { getState, subscribe, isRunning, start, cancel, dismissFailure };
}

export type JobRunner = ReturnType<typeof createJobRunner>;
