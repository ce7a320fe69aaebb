import { randomInt } from 'node:crypto';

import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';

import { BROWSER_OPTIONS, TEST_ADDRESS } from './browser';
import { connectAdminApp } from '../../../dev/launcher/adminApp';
import type { Waypoint } from '../../../dev/simulation/routeTravel';
import { SimulatedPhone } from '../../../dev/simulation/SimulatedPhone';
import type { TestLogin } from '../../../dev/testLogins';
import type { MeetingInput } from '../../../domain/meeting';
import { getPhoneCountry, normalizePhoneNumber } from '../../../domain/phoneNumber';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { pickAvatarColor } from '../../../domain/user';
import { CAFE } from '../../support/fixtures';

connectAdminApp(TEST_ADDRESS.ports);

/** A fictional number that no other test has used, so that tests can share the emulators. */
export async function reservePhone(): Promise<string> {
  const phone = `+1${randomInt(201, 990)}5550${randomInt(120, 200)}`;
  if (!normalizePhoneNumber(phone).isValid || getPhoneCountry(phone) !== 'US')
    return reservePhone();
  return getFirestore()
    .doc(`devReservedPhones/${phone}`)
    .create({})
    .then(
      () => phone,
      (error) =>
        error.code === GrpcStatus.ALREADY_EXISTS ? reservePhone() : Promise.reject(error),
    );
}

export async function createLogin(
  displayName: string,
  avatarColor = pickAvatarColor(displayName),
): Promise<TestLogin> {
  return { phone: await reservePhone(), displayName, avatarColor };
}

/** A new account, with a phone that has no screen. */
export async function createPerson(displayName: string, avatarColor?: string) {
  return SimulatedPhone.signIn(TEST_ADDRESS, await createLogin(displayName, avatarColor));
}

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

export async function shareFrom(person: SimulatedPhone, meetingId: string, position: Waypoint) {
  await person.backend.callFunction('joinMeeting', { meetingId });
  await person.changeIntent(meetingId, 'share');
  await person.reportPosition(position);
}

export async function readSmsTexts(phone: string): Promise<string[]> {
  const snapshot = await getFirestore()
    .collection('devSmsOutbox')
    .where('phone', '==', phone)
    .orderBy('sentAt')
    .get();
  return snapshot.docs.map((message) => message.get('text'));
}

export async function readInviteUrl(phone: string) {
  const text = (await readSmsTexts(phone)).findLast((candidate) => candidate.includes('https:'));
  return new URL(/https:\S+/.exec(text ?? '')![0]);
}

export async function listFixOwners(meetingId: string) {
  return (await getFirestore().collection(`meetings/${meetingId}/fixes`).get()).docs.map(
    ({ id }) => id,
  );
}
