import type { Event } from '@bugsnag/expo';

const ERROR_CLASS_PATTERN = /^(\w*(Error|Exception)|Invariant Violation)$/;
// Firebase's `auth/user-disabled`, Expo's `ERR_UNABLE_TO_CREATE` and the like.
const ERROR_CODE_PATTERN = /^[\w/-]{1,60}$/;
const SCRIPT_FILE_PATTERN = /\.(bundle|jsbundle|[cm]?[jt]sx?)\b/;

function listCauses(error: unknown): unknown[] {
  return error instanceof Error && error.cause ? [error, ...listCauses(error.cause)] : [error];
}

function getErrorCode(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return ERROR_CODE_PATTERN.test(code) ? code : undefined;
}

/**
 * Reduces each error in `event` to its class, code and stack. Any message can quote input, as those
 * of `JSON.parse` do, so none is sent.
 */
export function redactEvent(event: Event): void {
  const causes = listCauses(event.originalError);
  event.errors.forEach((error, index) => {
    error.errorMessage = getErrorCode(causes[index]) ?? '[REDACTED]';
    if (!ERROR_CLASS_PATTERN.test(error.errorClass)) error.errorClass = 'Error';
    // `stack` begins with the message, and a line such as "at Riverside 18:30" parses as a frame.
    error.stacktrace = error.stacktrace.filter((frame) => SCRIPT_FILE_PATTERN.test(frame.file));
  });
}
