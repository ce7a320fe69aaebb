import { RefusalError } from './errors';
import {
  ACTIVATION_LEAD_MS,
  MAX_ACTIVE_DURATION_MS,
  MAX_START_AGE_MS,
  MAX_START_LEAD_MS,
} from './limits';
import type { Meeting } from './meeting';

export type Schedule = Pick<Meeting, 'startAt' | 'endAt' | 'activatedAt'>;

interface SharingWindow {
  activatesAt: number;
  expiresAt: number;
}

/** When sharing began or will begin, and when it ends unless the organizer ends it earlier. */
export function getSharingWindow(schedule: Schedule, now: number): SharingWindow {
  const activatesAt = schedule.activatedAt ?? Math.max(now, schedule.startAt - ACTIVATION_LEAD_MS);
  return {
    activatesAt,
    expiresAt: Math.min(schedule.endAt ?? Infinity, activatesAt + MAX_ACTIVE_DURATION_MS),
  };
}

function findStartRefusal(
  startAt: number,
  activatedAt: number | undefined,
  now: number,
): RefusalError | undefined {
  if (startAt < now - MAX_START_AGE_MS) {
    return new RefusalError(
      'start-in-past',
      `startAt (${startAt}) must be at most ${MAX_START_AGE_MS} ms before now (${now})`,
    );
  }
  if (startAt > now + MAX_START_LEAD_MS) {
    return new RefusalError(
      'start-too-late',
      `startAt (${startAt}) must be at most ${MAX_START_LEAD_MS} ms after now (${now})`,
    );
  }
  const { expiresAt } = getSharingWindow({ startAt, activatedAt }, now);
  if (startAt >= expiresAt) {
    return new RefusalError(
      'start-after-expiry',
      `startAt (${startAt}) must be less than expiresAt (${expiresAt})`,
    );
  }
  return undefined;
}

/** Validates a new schedule, or an edit of `storedSchedule`, whose start may stay in the past. */
export function findScheduleRefusal(
  { startAt, endAt }: Schedule,
  now: number,
  storedSchedule?: Schedule,
): RefusalError | undefined {
  if (startAt !== storedSchedule?.startAt) {
    const startRefusal = findStartRefusal(startAt, storedSchedule?.activatedAt, now);
    if (startRefusal) return startRefusal;
  }
  if (endAt === undefined) return undefined;
  if (endAt <= startAt) {
    return new RefusalError(
      'end-before-start',
      `endAt (${endAt}) must be greater than startAt (${startAt})`,
    );
  }
  if (endAt <= now) {
    return new RefusalError('end-in-past', `endAt (${endAt}) must be greater than now (${now})`);
  }
  return undefined;
}
