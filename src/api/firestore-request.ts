import { FirebaseError } from 'firebase/app';

import { rejectOnAbort } from '../core/cancellation';
import { UserFacingError } from '../core/errors';
import { applyTimeout, TimeoutError } from '../core/timeout';

export interface RequestTimeouts {
  /** For a request that carries no chunk. */
  metadataMs: number;
  chunkMs: number;
}

/** `chunkMs` lets four parallel chunks through at about 140 kbit/s. */
export const DEFAULT_TIMEOUTS: RequestTimeouts = { metadataMs: 15_000, chunkMs: 60_000 };

// The Lite SDK reports a failed `fetch` as `unknown`.
const CONNECTION_ERROR_CODES = ['unknown', 'unavailable', 'deadline-exceeded'];

function isConnectionError(error: unknown): boolean {
  if (error instanceof FirebaseError) return CONNECTION_ERROR_CODES.includes(error.code);
  return error instanceof TimeoutError;
}

/** Adds the timeout and cancellation that the Lite SDK lacks. */
export async function awaitResponse<Result>(
  request: Promise<Result>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Result> {
  try {
    return await applyTimeout(rejectOnAbort(request, signal), timeoutMs);
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    throw new UserFacingError('The connection was lost. Check it and try again.', { cause: error });
  }
}
