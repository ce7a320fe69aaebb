import { FieldValue } from 'firebase-admin/firestore';

import { RefusalError } from '../../../domain/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { getRateCounters } from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { readDocument } from '../shared/database';
import { computeKeyedHash } from '../shared/hashing';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export const RATE_LIMITS = {
  codesPerAddress: { name: 'codes per client address', maxCount: 60, windowMs: HOUR_MS },
  hourlyCodesPerNumber: { name: 'hourly codes per number', maxCount: 6, windowMs: HOUR_MS },
  dailyCodesPerNumber: { name: 'daily codes per number', maxCount: 15, windowMs: DAY_MS },
  invitationsPerPair: { name: 'invitations per user and number', maxCount: 10, windowMs: DAY_MS },
  invitationsPerUser: { name: 'invitations per user', maxCount: 150, windowMs: DAY_MS },
  invitationsPerNumber: { name: 'invitations per number', maxCount: 25, windowMs: DAY_MS },
  createInvites: { name: 'createInvites calls', maxCount: 60, windowMs: HOUR_MS },
  createMeeting: { name: 'createMeeting calls', maxCount: 50, windowMs: DAY_MS },
  updateMeeting: { name: 'updateMeeting calls', maxCount: 30, windowMs: HOUR_MS },
  search: { name: 'search calls', maxCount: 120, windowMs: MINUTE_MS },
  routing: { name: 'routing calls', maxCount: 120, windowMs: MINUTE_MS },
  reportError: { name: 'reportError calls', maxCount: 20, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

interface RateCounter {
  countUse: () => Promise<unknown>;
  /** Throws if the counted uses and `pendingCount` together exceed the limit. */
  assertWithinLimit: (pendingCount?: number) => Promise<void>;
}

/** The counter of `subject` in the current fixed window. */
export function getRateCounter(
  context: ServerContext,
  { name, maxCount, windowMs }: RateLimit,
  subject: string,
): RateCounter {
  const now = context.getNow();
  const expiresAt = (Math.floor(now / windowMs) + 1) * windowMs;
  const retryAfterMs = expiresAt - now;
  const reference = getRateCounters().doc(computeKeyedHash(context, name, subject, expiresAt));

  return {
    countUse: () => reference.set({ count: FieldValue.increment(1), expiresAt }, { merge: true }),
    async assertWithinLimit(pendingCount = 0) {
      const storedCount = (await readDocument(reference))?.count ?? 0;
      if (storedCount + pendingCount <= maxCount) return;
      throw new RefusalError(
        'rate-limited',
        `${name} exceeded ${maxCount} per ${windowMs} ms; retry after ${retryAfterMs} ms`,
        retryAfterMs,
      );
    },
  };
}

/** Reading after an atomic increment never admits too many, and needs no lock on a busy counter. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const counter = getRateCounter(context, limit, subject);
  await counter.countUse();
  await counter.assertWithinLimit();
}
