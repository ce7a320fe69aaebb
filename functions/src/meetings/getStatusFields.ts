import type { Meeting } from '../../../domain/meeting';
import { getSharingWindow, type Schedule } from '../../../domain/schedule';

/** The status fields that `schedule` implies for an open meeting at `now`. */
export function getStatusFields(
  schedule: Schedule,
  now: number,
): Pick<Meeting, 'status' | 'activatedAt' | 'expiresAt'> {
  const { activatesAt, expiresAt } = getSharingWindow(schedule, now);
  return schedule.activatedAt !== undefined || activatesAt <= now
    ? { status: 'active', activatedAt: activatesAt, expiresAt }
    : { status: 'scheduled', expiresAt };
}
