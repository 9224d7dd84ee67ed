import type { Timestamp } from './dates';
import type { SerializedSketch } from './drawings';
import type { RecordType } from './records';

export interface Draft extends Partial<SerializedSketch> {
  /** The id that the record has, or gets when it is saved. */
  id: string;
  recordType: RecordType;
  editingId?: string;
  formJson: string;
  updatedAt: Timestamp;
}
