import type { Services } from '../bootstrap/services';
import type { JournalStore } from '../db/journal-store-types';
import type { RestorePreview, ShrinkWarning } from './backup-warnings';

/** One account's journal, and the services that back it up. */
export interface BackupContext extends Pick<
  Services,
  'accounts' | 'backups' | 'cacheFiles' | 'network' | 'storage'
> {
  uid: string;
  store: JournalStore;
  computeSha256(text: string): Promise<string>;
}

export type JobPhase =
  'preparing' | 'uploading' | 'downloading' | 'copying' | 'checking' | 'restoring';

export interface JobControls {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1 within each `phase`. */
  reportProgress(phase: JobPhase, fraction: number): void;
  /** Each prompt resolves false when the player declines, which cancels the job. */
  requestPassword(): Promise<boolean>;
  confirmShrink(warning: ShrinkWarning): Promise<boolean>;
  confirmRestore(preview: RestorePreview): Promise<boolean>;
}
