import { setImmediate as flushPromises } from 'node:timers/promises';

import { rejectOnAbort } from '../../core/cancellation';
import { BackupError } from '../backup-errors';
import { createJobRunner } from '../job-runner';

const buildJob = (run) => ({ kind: 'cloudBackup', run, describeError: (error) => error.message });
const runUntilAborted = ({ signal }) => rejectOnAbort(new Promise(() => undefined), signal);

async function startRunner(run) {
  const runner = createJobRunner();
  runner.start(buildJob(run));
  await flushPromises();
  return runner;
}

test('a second job does not start while one is running', async () => {
  const runner = await startRunner(runUntilAborted);
  const run = jest.fn();
  runner.start(buildJob(run));
  expect(run).not.toHaveBeenCalled();
});

test('cancelling a job leaves no failure', async () => {
  const runner = await startRunner(runUntilAborted);
  await runner.cancel();
  expect(runner.getState()).toBeUndefined();
});

test('retry runs the failed job again', async () => {
  const run = jest.fn().mockRejectedValueOnce(new BackupError('offline'));
  const runner = await startRunner(run);
  expect(runner.getState()).toMatchObject({ message: 'Backup needs a connection' });

  runner.getState().retry();
  await flushPromises();
  expect(run).toHaveBeenCalledTimes(2);
  expect(runner.getState()).toBeUndefined();
});

test('a failure that would repeat offers no retry', async () => {
  const runner = await startRunner(() => Promise.reject(new BackupError('newerFormat')));
  expect(runner.getState()).toMatchObject({ status: 'failed', retry: undefined });
});

test('progress is published once per percent', () => {
  const runner = createJobRunner();
  const listener = jest.fn();
  runner.subscribe(listener);
  runner.start(
    buildJob(async ({ reportProgress }) => {
      for (let index = 0; index < 30_000; index++) reportProgress('preparing', index / 30_000);
    }),
  );
  expect(listener).toHaveBeenCalledTimes(100);
});
