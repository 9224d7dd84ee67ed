import { isValidDate } from './dates';
import { formatNumber } from './format';
import { MAX_TEXT_LENGTH, type IntegerRange } from './limits';
import { countCodePoints, isBlank, parseInteger } from './text';

/** The message to display beside a field; undefined when the value is valid. */
export type FieldError = string | undefined;

export function validateLength(text: string, maxLength = MAX_TEXT_LENGTH): FieldError {
  if (countCodePoints(text) <= maxLength) return undefined;
  return `Use ${formatNumber(maxLength)} characters or fewer`;
}

export function validateInteger(text: string, { min, max }: IntegerRange): FieldError {
  const value = parseInteger(text);
  if (value !== undefined && value >= min && value <= max) return undefined;
  return `Enter a whole number from ${min} to ${formatNumber(max)}`;
}

export function validateOptionalInteger(text: string, range: IntegerRange): FieldError {
  return isBlank(text) ? undefined : validateInteger(text, range);
}

export function validateDate(text: string): FieldError {
  return isValidDate(text) ? undefined : 'Choose a date';
}

/** Formik treats every key of an errors object as a failure, even an undefined one. */
export function omitValidFields<Errors extends object>(errors: Errors): Partial<Errors> {
  const entries = Object.entries(errors).filter(([, error]) => error !== undefined);
  return Object.fromEntries(entries) as Partial<Errors>;
}
