import pTimeout from 'p-timeout';

import { hasRefusalReason, RefusalError } from '../../domain/errors';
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

/** Whether the user has lost the meeting or the account, so that a retry cannot succeed. */
export function isAccessLost(error: unknown): boolean {
  return hasRefusalReason(
    error,
    'access-denied',
    'not-joined',
    'meeting-closed',
    'account-deleted',
  );
}

/** Runs `operation` once at a time. All calls made during a run share one further run. */
export function coalesceCalls(operation: () => Promise<unknown>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | undefined;
  return () => {
    queuedRun ??= lastRun.then(async () => {
      queuedRun = undefined;
      await operation();
    });
    lastRun = queuedRun.catch(() => undefined);
    return queuedRun;
  };
}
