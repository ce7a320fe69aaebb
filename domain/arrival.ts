import type { Eta } from './eta';
import { isFixStale, type LocationFix } from './fix';
import { MINUTE_MS, SECOND_MS } from './time';

const LEAVE_MARGIN_MS = 5 * MINUTE_MS;
/** An ETA is recomputed every minute, so at this age the requests are failing. */
const STALE_ETA_TIMEOUT_MS = 3 * MINUTE_MS;

export interface ArrivalEstimate {
  arrivalAt: number;
  /** False when routing failed, the fix or the ETA is stale, or the clock has passed `arrivalAt`. */
  isCurrent: boolean;
}

/** Comparisons use whole minutes so that they agree with the clock times on screen. */
function toEpochMinute(time: number): number {
  return Math.floor(time / MINUTE_MS);
}

export function getArrivalEstimate(
  eta: Eta | undefined,
  fix: LocationFix | undefined,
  now: number,
): ArrivalEstimate | undefined {
  if (eta?.etaSeconds === undefined || !fix) return undefined;
  const arrivalAt = eta.computedAt + eta.etaSeconds * SECOND_MS;
  const hasPassed = toEpochMinute(now) > toEpochMinute(arrivalAt);
  const isStale = isFixStale(fix, now) || now - eta.computedAt >= STALE_ETA_TIMEOUT_MS;
  return { arrivalAt, isCurrent: eta.isAvailable && !isStale && !hasPassed };
}

/** Zero means on time. */
export function getMinutesLate(arrivalAt: number, startAt: number): number {
  return Math.max(0, toEpochMinute(arrivalAt) - toEpochMinute(startAt));
}

/** The last whole minute to leave and arrive with the margin, or `undefined` once it has come. */
export function getLeaveByTime(
  startAt: number,
  travelSeconds: number,
  now: number,
): number | undefined {
  const leaveAt = toEpochMinute(startAt - travelSeconds * SECOND_MS - LEAVE_MARGIN_MS) * MINUTE_MS;
  return leaveAt > now ? leaveAt : undefined;
}

export interface Traveler {
  hasArrived: boolean;
  estimate?: ArrivalEstimate;
}

type GroupArrival =
  | { kind: 'all-arrived' }
  | { kind: 'all-on-time' }
  | { kind: 'all-estimated'; lastArrivalAt: number }
  | { kind: 'some-estimated'; lastArrivalAt: number; knownCount: number }
  | { kind: 'some-arrived'; arrivedCount: number }
  | { kind: 'unknown' };

/** Answers "when will everyone be here?". It claims nothing about anyone without an estimate. */
export function getGroupArrival(travelers: Traveler[], startAt: number): GroupArrival {
  const arrivedCount = travelers.filter((traveler) => traveler.hasArrived).length;
  const arrivalTimes = travelers.flatMap(({ hasArrived, estimate }) =>
    !hasArrived && estimate?.isCurrent ? [estimate.arrivalAt] : [],
  );
  const knownCount = arrivedCount + arrivalTimes.length;

  if (knownCount === 0) return { kind: 'unknown' };
  if (arrivedCount === travelers.length) return { kind: 'all-arrived' };
  if (arrivalTimes.length === 0) return { kind: 'some-arrived', arrivedCount };

  const lastArrivalAt = Math.max(...arrivalTimes);
  if (knownCount < travelers.length) return { kind: 'some-estimated', lastArrivalAt, knownCount };
  return getMinutesLate(lastArrivalAt, startAt) === 0
    ? { kind: 'all-on-time' }
    : { kind: 'all-estimated', lastArrivalAt };
}
