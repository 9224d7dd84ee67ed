import { throwIfAborted, type TaskOptions } from '../core/cancellation';
import { BackupError } from './backup-errors';

// Bounds memory on input without line breaks. The longest real line, a drawing, is far shorter.
const MAX_LINE_LENGTH = 16 * 1024 * 1024;

export interface TextSource extends TaskOptions {
  blockCount: number;
  readBlock(index: number): Promise<string>;
}

/** Passes each non-blank line, trimmed, to `handleLine`. Holds one block in memory at a time. */
export async function readLines(
  { blockCount, readBlock, signal, onProgress }: TextSource,
  handleLine: (line: string) => Promise<void> | void,
): Promise<void> {
  let partialLine = '';
  for (let index = 0; index < blockCount; index++) {
    throwIfAborted(signal);
    onProgress?.(index / blockCount);
    const lines = (await readBlock(index)).split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = index < blockCount - 1 ? lines.pop()! : '';
    if (partialLine.length > MAX_LINE_LENGTH) throw new BackupError('invalidContent');
    for (const line of lines) {
      const trimmedLine = line.trim();
      if (trimmedLine !== '') await handleLine(trimmedLine);
    }
  }
  onProgress?.(1);
}
