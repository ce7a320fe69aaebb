import pTimeout from 'p-timeout';

import { RefusalError } from '../../domain/errors';
import { SECOND_MS } from '../../domain/time';

export const BACKGROUND_REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Bounds a request that no user waits for, so that a stalled one cannot hold up the next. */
export function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return pTimeout(request, {
    milliseconds: BACKGROUND_REQUEST_TIMEOUT_MS,
    message: new RefusalError(
      'unreachable',
      `no response within ${BACKGROUND_REQUEST_TIMEOUT_MS} ms`,
    ),
  });
}
