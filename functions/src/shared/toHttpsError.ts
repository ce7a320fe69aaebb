import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import { logFailure } from './logging';
import type { CallableName } from '../../../domain/callables';
import { RefusalError, type RefusalReason } from '../../../domain/errors';

/** Every other reason is `invalid-argument`. */
const ERROR_CODE_BY_REASON: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  'signed-out': 'unauthenticated',
  'account-deleted': 'unauthenticated',
  'not-joined': 'permission-denied',
  'not-organizer': 'permission-denied',
  'invite-other-number': 'permission-denied',
  'invite-removed': 'permission-denied',
  'invite-unknown': 'not-found',
  'participant-unknown': 'not-found',
  'route-unavailable': 'not-found',
  'meeting-id-taken': 'already-exists',
  'already-joined': 'failed-precondition',
  'invite-expired': 'failed-precondition',
  'invite-cancelled': 'failed-precondition',
  'invite-answered': 'failed-precondition',
  'meeting-closed': 'failed-precondition',
  'meeting-not-active': 'failed-precondition',
  'meeting-already-active': 'failed-precondition',
  'meeting-full': 'failed-precondition',
  'not-sharing': 'failed-precondition',
  'code-attempts-exceeded': 'resource-exhausted',
  'rate-limited': 'resource-exhausted',
  'sms-failed': 'unavailable',
};

export function toHttpsError(name: CallableName, error: unknown): HttpsError {
  if (error instanceof RefusalError) {
    const { reason, message, retryAfterMs } = error;
    const code = ERROR_CODE_BY_REASON[reason] ?? 'invalid-argument';
    return new HttpsError(code, message, { reason, retryAfterMs });
  }
  if (Object(error).code === GrpcStatus.ABORTED) {
    return new HttpsError('aborted', `${name} conflicted with a concurrent call; retry it`);
  }
  logFailure(name, error);
  return new HttpsError('internal', `${name} failed`, { reason: 'server-error' });
}
