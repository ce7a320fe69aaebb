import { getLeaveByTime } from '../../domain/arrival';
import { getMeetingStatus, isMeetingOpen, type Meeting } from '../../domain/meeting';
import { createActivationNotification, createNotification } from '../../domain/notification';
import { getSharingWindow } from '../../domain/schedule';
import { MINUTE_MS } from '../../domain/time';
import { applyTimeout } from '../backend/applyTimeout';
import type { Services } from '../createServices';
import type { Reminder } from '../device/device';
import type { TravelEstimate } from '../storage/preferences';

/** The scheduler runs once a minute; by then the meeting is active and a tap can start sharing. */
const SCHEDULER_DELAY_MS = MINUTE_MS;

/** The local notifications that one meeting needs. Times are in server time. */
function getReminders(
  meeting: Meeting,
  estimate: TravelEstimate | undefined,
  now: number,
): Reminder[] {
  const reminders: Reminder[] = [];
  if (getMeetingStatus(meeting, now) === 'scheduled') {
    const triggerAt = getSharingWindow(meeting, now).activatesAt + SCHEDULER_DELAY_MS;
    reminders.push({ ...createActivationNotification(meeting), triggerAt });
  }
  if (isMeetingOpen(meeting, now) && estimate?.placeId === meeting.place.providerId) {
    const triggerAt = getLeaveByTime(meeting.startAt, estimate.etaSeconds, now);
    const body = `Time to leave for ${meeting.place.name}.`;
    if (triggerAt) reminders.push({ ...createNotification('leave', meeting, body), triggerAt });
  }
  return reminders;
}

export function scheduleReminders(
  { accountPreferences, clock, device }: Services,
  meetings: Meeting[],
): Promise<void> {
  const estimates = accountPreferences.state.travelEstimateByMeetingId;
  return device.notifications.replaceReminders(
    meetings
      .flatMap((meeting) => getReminders(meeting, estimates[meeting.id], clock.getNow()))
      .map((reminder) => ({ ...reminder, triggerAt: clock.toDeviceTime(reminder.triggerAt) })),
  );
}

/** In the background no listener runs, so a push is the only sign of an edit or a cancellation. */
export async function refreshRemindersAfterPush(services: Services): Promise<void> {
  const { backend, clock, session, status } = services;
  await services.restored;
  if (status.getState().isForeground || session.state.isSignOutPending) return;
  const meetings = await applyTimeout(backend.fetchOpenMeetings(clock.getNow())).catch(
    () => undefined,
  );
  if (meetings) await scheduleReminders(services, meetings);
}
