import { isLessonType, type RecordType } from './records';

/** Text limits count code points. */
export const MAX_TEXT_LENGTH = 2000;
export const MAX_CYCLE_TITLE_LENGTH = 40;
export const MAX_MATCH_COUNT = 20;
export const MAX_PINNED_COUNT = 3;
export const MAX_DRAWING_POINT_COUNT = 30_000;

export interface IntegerRange {
  min: number;
  max: number;
}

export const TOTAL_SESSIONS_RANGE: IntegerRange = { min: 1, max: 100 };
export const TEAM_COUNT_RANGE: IntegerRange = { min: 2, max: 512 };

export function getDurationRange(type: RecordType): IntegerRange {
  return { min: 0, max: isLessonType(type) ? 600 : 10_080 };
}
