import { UserFacingError } from '../core/errors';

const MESSAGES = {
  offline: 'Backup needs a connection',
  emptyJournal: 'There is nothing to back up yet. Add a record first.',
  unreadableJournal: 'The journal could not be read, so it was not backed up.',
  journalTooLarge: 'This journal is over the 1 GB that a backup can hold.',
  stagingPurged: 'The phone cleared its temporary files during the backup. Try again.',
  notBackupFile: 'This is not a Courtjot backup. Choose a .courtjot file.',
  fileTooLarge: 'This file is over the 1 GB that a backup can hold.',
  newerFormat: 'This backup was made by a newer version of Courtjot. Update the app to restore it.',
  incomplete: 'Part of this backup is missing. Nothing on this phone was changed.',
  altered: 'This backup was altered or damaged. Nothing on this phone was changed.',
  invalidContent: 'This backup holds data that is not valid. Nothing on this phone was changed.',
};

export class BackupError extends UserFacingError {
  constructor(readonly code: keyof typeof MESSAGES) {
    super(MESSAGES[code]);
  }
}

/** Whether repeating the same request could succeed. */
export function isRetryable(error: unknown): boolean {
  return !(error instanceof BackupError) || ['offline', 'stagingPurged'].includes(error.code);
}
