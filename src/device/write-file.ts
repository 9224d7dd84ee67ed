import type { File, FileWriteOptions } from 'expo-file-system';

/** `File.write` creates a missing file, but not its parent directories. */
export function writeFile(file: File, content: string, options: FileWriteOptions = {}): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(content, options);
}
