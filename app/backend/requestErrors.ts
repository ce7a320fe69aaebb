import { hasRefusalReason, refusalDetailsSchema, RefusalError } from '../../domain/errors';

/** The SDKs report a network failure under many codes, so `unreachable` is the default. */
export function toRefusalError(error: unknown): RefusalError {
  const { code, message, details } = Object(error);
  const refusal = refusalDetailsSchema.safeParse(details);
  if (refusal.success) {
    return new RefusalError(refusal.data.reason, message, refusal.data.retryAfterMs ?? undefined);
  }
  return new RefusalError(code === 'permission-denied' ? 'access-denied' : 'unreachable', message);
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
