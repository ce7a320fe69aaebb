import { greatest } from 'd3-array';

import {
  createRateRefusal,
  getRateCounter,
  incrementCounter,
  type RateCounter,
} from './rateCounter';
import { SMS_LIMITS } from './rateLimits';
import { DAY_MS } from '../../../domain/time';
import type { ServerContext } from '../shared/context';
import { readDocument } from '../shared/database';
import { logFailure } from '../shared/logging';

async function readCount({ reference }: RateCounter): Promise<number> {
  return (await readDocument(reference))?.count ?? 0;
}

/** Of the counters that are at their limit, the one that resets last. */
async function findLastResettingCounter(counters: RateCounter[]): Promise<RateCounter | undefined> {
  const counts = await Promise.all(counters.map(readCount));
  const fullCounters = counters.filter(({ maxCount }, index) => counts[index]! >= maxCount);
  return greatest(fullCounters, ({ expiresAt }) => expiresAt);
}

/**
 * Counts one SMS against each of `subjectCounters`, then against the overall limit, which a refused
 * request therefore does not use up. Reading after an atomic increment never admits too many.
 */
async function consumeQuota(
  context: ServerContext,
  subjectCounters: RateCounter[],
  settingName: 'DAILY_CODE_LIMIT' | 'DAILY_INVITATION_LIMIT',
): Promise<void> {
  const overallLimit = {
    name: settingName,
    maxCount: context.settings[settingName],
    windowMs: DAY_MS,
  };
  const overallCounter = getRateCounter(context, overallLimit, 'all');
  const counters = [...subjectCounters, overallCounter];

  for (const counter of counters) {
    await incrementCounter(counter);
    if ((await readCount(counter)) <= counter.maxCount) continue;
    if (counter === overallCounter) logFailure('sendSms', `${settingName} is reached`);
    throw createRateRefusal((await findLastResettingCounter(counters)) ?? counter);
  }
}

export function consumeCodeQuota(
  context: ServerContext,
  phone: string,
  clientAddress: string | undefined,
): Promise<void> {
  const addressCounters = clientAddress
    ? [
        getRateCounter(context, SMS_LIMITS.hourlyCodesPerAddress, clientAddress),
        getRateCounter(context, SMS_LIMITS.dailyCodesPerAddress, clientAddress),
      ]
    : [];
  const counters = [
    ...addressCounters,
    getRateCounter(context, SMS_LIMITS.hourlyCodesPerNumber, phone),
    getRateCounter(context, SMS_LIMITS.dailyCodesPerNumber, phone),
  ];
  return consumeQuota(context, counters, 'DAILY_CODE_LIMIT');
}

/** Keyed by the organizer's number, so that a new account does not reset the counters. */
export function consumeInvitationQuota(
  context: ServerContext,
  organizerPhone: string,
  inviteePhone: string,
): Promise<void> {
  const counters = [
    getRateCounter(context, SMS_LIMITS.invitationsPerPair, `${organizerPhone} ${inviteePhone}`),
    getRateCounter(context, SMS_LIMITS.invitationsPerOrganizer, organizerPhone),
    getRateCounter(context, SMS_LIMITS.invitationsPerNumber, inviteePhone),
  ];
  return consumeQuota(context, counters, 'DAILY_INVITATION_LIMIT');
}
