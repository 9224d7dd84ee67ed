import type { Base64Png, Drawing } from '../core/drawings';
import type { LessonCycle } from '../core/journal';
import type { JournalRecord } from '../core/records';

export const BACKUP_FORMAT = 1;

// firestore.rules enforces the same two limits.
export const CHUNK_LENGTH = 256 * 1024;
export const MAX_CHUNK_COUNT = 4096;

/** Has no id, and its record has no `drawingId`: a restore assigns new ones. */
export interface BackupDrawing extends Omit<Drawing, 'id' | 'pngPath'> {
  recordId: string;
  png: Base64Png;
}

export type BackupItem =
  | { type: 'cycle'; value: LessonCycle }
  | { type: 'record'; value: JournalRecord }
  | { type: 'drawing'; value: BackupDrawing };

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** One line of ASCII. Firestore silently corrupts a surrogate pair that two chunks share. */
export function encodeItem(item: BackupItem): string {
  return JSON.stringify(item).replace(/[\u007f-\uffff]/g, escapeCodeUnit);
}
