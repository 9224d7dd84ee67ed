import type { CrashReporter } from '../src/observability/crash-reporter';

export const consoleCrashReporter: CrashReporter = {
  setUserId: (uid) => console.debug('Crash reporter uid:', uid),
  reportError: (error) => console.error('Crash report:', error),
};
