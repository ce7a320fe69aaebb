import { BROWSER_OPTIONS } from './browser';
import { createPerson } from './people';
import type { Waypoint } from '../../../dev/simulation/routeTravel';
import type { SimulatedPhone } from '../../../dev/simulation/SimulatedPhone';
import type { TestLogin } from '../../../dev/testLogins';
import type { MeetingInput } from '../../../domain/meeting';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { CAFE } from '../../support/fixtures';

export function getScheduledDetails() {
  return { startAt: Date.now() + 3 * HOUR_MS };
}

export function organizeMeeting(
  organizer: SimulatedPhone,
  guests: TestLogin[],
  details: Partial<MeetingInput> = {},
) {
  const defaults = { title: 'Friday dinner', place: CAFE, startAt: Date.now() + 30 * MINUTE_MS };
  return organizer.organizeMeeting({ ...defaults, ...details }, guests, BROWSER_OPTIONS.timezoneId);
}

/** Sam organizes and Ana has joined. Neither shares yet. */
export async function setUpMeeting(details: Partial<MeetingInput> = {}) {
  const sam = await createPerson('Sam Rivera');
  const ana = await createPerson('Ana Ruiz');
  const meetingId = await organizeMeeting(sam, [ana.login], details);
  await ana.backend.callFunction('joinMeeting', { meetingId });
  return { sam, ana, meetingId };
}

/** An organizer and 19 invited guests, named Guest1 to Guest19. */
export async function setUpFullMeeting() {
  const organizer = await createPerson('Sam Rivera');
  const guests = [];
  for (let index = 1; index < 20; index += 1) guests.push(await createPerson(`Guest${index}`));
  const meetingId = await organizeMeeting(
    organizer,
    guests.map(({ login }) => login),
  );
  return { organizer, people: [organizer, ...guests], meetingId };
}

export async function sharePosition(person: SimulatedPhone, meetingId: string, position: Waypoint) {
  await person.backend.callFunction('joinMeeting', { meetingId });
  await person.changeIntent(meetingId, 'share');
  await person.reportPosition(position);
}
