import type { CallableName } from '../../../domain/callables';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';

export interface RateLimit {
  /** Limits with the same name share their counters. */
  name: string;
  maxCount: number;
  windowMs: number;
}

export const SMS_LIMITS = {
  hourlyCodesPerAddress: { name: 'codes per client address', maxCount: 60, windowMs: HOUR_MS },
  dailyCodesPerAddress: { name: 'daily codes per client address', maxCount: 200, windowMs: DAY_MS },
  hourlyCodesPerNumber: { name: 'hourly codes per number', maxCount: 6, windowMs: HOUR_MS },
  dailyCodesPerNumber: { name: 'daily codes per number', maxCount: 15, windowMs: DAY_MS },
  invitationsPerPair: { name: 'invitations per user and number', maxCount: 10, windowMs: DAY_MS },
  invitationsPerOrganizer: { name: 'invitations per user', maxCount: 150, windowMs: DAY_MS },
  invitationsPerNumber: { name: 'invitations per number', maxCount: 25, windowMs: DAY_MS },
} satisfies Record<string, RateLimit>;

const SEARCH_LIMIT = { name: 'search calls', maxCount: 120, windowMs: MINUTE_MS };
const ROUTING_LIMIT = { name: 'routing calls', maxCount: 120, windowMs: MINUTE_MS };

/** Per user. */
export const CALL_LIMITS: Partial<Record<CallableName, RateLimit>> = {
  createMeeting: { name: 'createMeeting calls', maxCount: 50, windowMs: DAY_MS },
  updateMeeting: { name: 'updateMeeting calls', maxCount: 30, windowMs: HOUR_MS },
  createInvites: { name: 'createInvites calls', maxCount: 60, windowMs: HOUR_MS },
  searchPlaces: SEARCH_LIMIT,
  reverseGeocode: SEARCH_LIMIT,
  computeEta: ROUTING_LIMIT,
  estimateTravelTime: ROUTING_LIMIT,
  setTravelMode: ROUTING_LIMIT,
  reportError: { name: 'reportError calls', maxCount: 20, windowMs: HOUR_MS },
};
