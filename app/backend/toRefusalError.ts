import { refusalDetailsSchema, RefusalError } from '../../domain/errors';

/** The SDKs report a network failure under many codes, so `unreachable` is the default. */
export function toRefusalError(error: unknown): RefusalError {
  const { code, message, details } = Object(error);
  const refusal = refusalDetailsSchema.safeParse(details);
  if (refusal.success) {
    return new RefusalError(refusal.data.reason, message, refusal.data.retryAfterMs ?? undefined);
  }
  return new RefusalError(code === 'permission-denied' ? 'access-denied' : 'unreachable', message);
}
