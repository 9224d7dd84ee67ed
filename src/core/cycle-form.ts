import type { LocalDate } from './dates';
import type { LessonCycle } from './journal';
import { MAX_CYCLE_TITLE_LENGTH, TOTAL_SESSIONS_RANGE } from './limits';
import { isBlank, parseInteger } from './text';
import {
  omitValidFields,
  validateDate,
  validateInteger,
  validateLength,
  type FieldError,
} from './validation';

export interface CycleFormValues {
  title: string;
  totalSessions: string;
  startDate: LocalDate;
}

export function validateCycleTitle(title: string): FieldError {
  return isBlank(title) ? 'Enter a title' : validateLength(title.trim(), MAX_CYCLE_TITLE_LENGTH);
}

export function validateTotalSessions(text: string): FieldError {
  return validateInteger(text, TOTAL_SESSIONS_RANGE);
}

export function parseTotalSessions(text: string): number {
  const totalSessions = parseInteger(text);
  if (totalSessions === undefined) throw new Error('text must pass validateTotalSessions');
  return totalSessions;
}

export function validateCycleForm(values: CycleFormValues) {
  return omitValidFields({
    title: validateCycleTitle(values.title),
    totalSessions: validateTotalSessions(values.totalSessions),
    startDate: validateDate(values.startDate),
  });
}

/** "Pack 3" becomes "Pack 4" and "Pack" becomes "Pack 2". A trailing year is not a counter. */
function incrementTitle(title: string): string {
  const [, stem = `${title} `, counter = '1'] = /^(.*\D|)(\d{1,3})$/.exec(title) ?? [];
  const nextTitle = `${stem}${Number(counter) + 1}`;
  return validateCycleTitle(nextTitle) ? title : nextTitle;
}

export function suggestNextCycle(
  previous: LessonCycle | undefined,
  startDate: LocalDate,
): CycleFormValues {
  if (!previous) return { title: 'Lesson pack 1', totalSessions: '', startDate };
  return {
    title: incrementTitle(previous.title),
    totalSessions: String(previous.totalSessions),
    startDate,
  };
}
