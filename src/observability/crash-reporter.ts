export interface CrashReporter {
  /** Pass undefined on sign-out. */
  setUserId(uid: string | undefined): void;
  reportError(error: unknown): void;
}
