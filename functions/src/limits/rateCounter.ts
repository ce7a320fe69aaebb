import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';

import type { RateLimit } from './rateLimits';
import { RefusalError } from '../../../domain/errors';
import { getRateCounters } from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { computeKeyedHash } from '../shared/hashing';

export interface RateCounter extends RateLimit {
  reference: DocumentReference<{ count: number; expiresAt: number }>;
  expiresAt: number;
  retryAfterMs: number;
}

/** The counter of `subject` in the current fixed window. */
export function getRateCounter(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): RateCounter {
  const now = context.getNow();
  const expiresAt = (Math.floor(now / limit.windowMs) + 1) * limit.windowMs;
  const reference = getRateCounters().doc(
    computeKeyedHash(context, limit.name, subject, expiresAt),
  );
  return { ...limit, reference, expiresAt, retryAfterMs: expiresAt - now };
}

export async function incrementCounter({ reference, expiresAt }: RateCounter): Promise<void> {
  await reference.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
}

export function createRateRefusal(counter: RateCounter): RefusalError {
  const { name, maxCount, windowMs, retryAfterMs } = counter;
  return new RefusalError(
    'rate-limited',
    `${name} exceeded ${maxCount} per ${windowMs} ms; retry after ${retryAfterMs} ms`,
    retryAfterMs,
  );
}
