import type { ReactNode } from 'react';

export interface Network {
  isOnline(): Promise<boolean>;
}

/**
 * Files in the cache directory, which the system may purge. Every `path` is relative and starts
 * with the owner's uid, so `removeDirectory(uid)` removes an account's files. Writes create
 * missing parent directories.
 */
export interface CacheFiles {
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Resolves undefined when the file is absent. */
  readText(path: string): Promise<string | undefined>;
  hasFile(path: string): Promise<boolean>;
  /** Succeeds when the directory is absent. */
  removeDirectory(path: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** Exchanges files and text with other apps. */
export interface Sharing {
  /** Resolves undefined when the player cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** `cachePath` is a `CacheFiles` path; its last segment is the file name that the player sees. */
  shareFile(cachePath: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`; empty when unset. */
  value: string;
  colorScheme: 'light' | 'dark';
  onChange(value: string): void;
  /** The styled display of `value`. Pressing it opens the picker. */
  children: ReactNode;
}
