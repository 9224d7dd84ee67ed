import type { TaskOptions } from '../core/cancellation';
import type { Timestamp } from '../core/dates';

/** The `pruneBackups` Cloud Function deletes older backups after each upload. */
export const KEPT_BACKUP_COUNT = 5;

/** Describes a backup's chunks. */
export interface BackupManifest {
  format: number;
  sizeBytes: number;
  recordCount: number;
  chunkCount: number;
  /** SHA-256 of the concatenated SHA-256 of each chunk, all in lower-case hex. */
  digest: string;
}

export interface BackupMeta extends BackupManifest {
  /** The phone's time in milliseconds when the backup was staged. */
  id: string;
  /** The server's time when the upload finished. */
  createdAt: Timestamp;
}

export interface BackupLocation {
  uid: string;
  backupId: string;
}

export interface UploadRequest extends BackupLocation, TaskOptions {
  manifest: BackupManifest;
  readChunk(index: number): Promise<string>;
}

export interface DownloadRequest extends BackupLocation, TaskOptions {
  chunkCount: number;
  /** Called in any order, and not at all for a chunk that the server lacks. */
  writeChunk(index: number, data: string): Promise<void>;
}

/** Methods reject with a `UserFacingError` when the connection fails or a request times out. */
export interface BackupService {
  /** Writes the chunks that the server lacks, then the meta document. Safe to repeat. */
  uploadBackup(request: UploadRequest): Promise<BackupMeta>;
  /** Finished backups, newest first. */
  listBackups(uid: string, signal?: AbortSignal): Promise<BackupMeta[]>;
  downloadBackup(request: DownloadRequest): Promise<void>;
  /** Also deletes unfinished uploads. */
  deleteAllBackups(uid: string): Promise<void>;
}
