import { randomUUID } from 'node:crypto';

import { callFunction, clearMessages, server } from './server';
import type { Coordinates } from '../../../domain/geo';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { User } from '../../../domain/user';
import {
  getEtas,
  getFixes,
  getInvites,
  getParticipants,
  getUsers,
} from '../../../functions/src/shared/collections';
import { readDocument, readDocuments } from '../../../functions/src/shared/database';
import { CAFE, createFix, createUser, getPointAt } from '../../support/fixtures';

let accountCount = 0;

/** The account's push token is its id, which is its name in lower case. */
export async function createAccount(displayName: string, fields: Partial<User> = {}) {
  accountCount += 1;
  const id = displayName.toLowerCase();
  const phone = `+1212555${String(100 + (accountCount % 100)).padStart(4, '0')}`;
  const user = createUser({ id, displayName, phone, pushToken: id, ...fields });
  await getUsers().doc(user.id).set(user);
  return user;
}

export function createMeetingInput(fields: object = {}) {
  return {
    meetingId: randomUUID() as string,
    title: 'Dinner',
    place: CAFE,
    startAt: server.now + 30 * MINUTE_MS,
    timeZone: 'America/Montevideo',
    ...fields,
  };
}

export function getScheduledFields() {
  return { startAt: server.now + 3 * HOUR_MS };
}

export async function invitePhones(organizer: User, meetingId: string, phones: string[]) {
  const invitees = phones.map((phone) => ({ phone, label: 'Contact label' }));
  return (await callFunction(organizer, 'createInvites', { meetingId, invitees })).results;
}

export async function addGuest(organizer: User, meetingId: string, displayName: string) {
  const guest = await createAccount(displayName);
  await invitePhones(organizer, meetingId, [guest.phone]);
  await callFunction(guest, 'joinMeeting', { meetingId });
  return guest;
}

export async function organizeMeeting(organizer: User, input = createMeetingInput()) {
  await callFunction(organizer, 'createMeeting', input);
  return input.meetingId;
}

/** A meeting with only its organizer, Olga. It is active unless `fields` moves its start. */
export async function setUpEmptyMeeting(fields: object = {}) {
  const organizer = await createAccount('Olga');
  const input = createMeetingInput(fields);
  return { organizer, input, meetingId: await organizeMeeting(organizer, input) };
}

/** Adds Gabe, who has joined, and Ivy, who is invited. */
export async function setUpMeeting(fields: object = {}) {
  const { organizer, input, meetingId } = await setUpEmptyMeeting(fields);
  const guest = await addGuest(organizer, meetingId, 'Gabe');
  const invitee = await createAccount('Ivy');
  await invitePhones(organizer, meetingId, [invitee.phone]);
  clearMessages();
  return { organizer, guest, invitee, input, meetingId };
}

export async function changeSharing(user: User, meetingId: string, shareId: string | null) {
  server.now += 1;
  await callFunction(user, 'setSharing', { meetingId, shareId, changedAt: server.now });
}

export async function storeFix({ id: userId }: User, meetingId: string, point: Coordinates) {
  await getFixes(meetingId)
    .doc(userId)
    .set(createFix({ ...point, meetingId, userId, recordedAt: server.now }));
}

/** Turns sharing on, stores a fix and computes its ETA. */
export async function sharePosition(user: User, meetingId: string, point = getPointAt(5_000)) {
  await changeSharing(user, meetingId, `share-${user.id}`);
  await storeFix(user, meetingId, point);
  return callFunction(user, 'computeEta', { meetingId });
}

export async function readInvite(meetingId: string, phone: string) {
  const [invite] = await readDocuments(
    getInvites().where('meetingId', '==', meetingId).where('phone', '==', phone),
  );
  return invite!;
}

export async function readParticipant(meetingId: string, phone: string) {
  const { participantId } = await readInvite(meetingId, phone);
  return readDocument(getParticipants(meetingId).doc(participantId));
}

export function readUser({ id }: { id: string }) {
  return readDocument(getUsers().doc(id));
}

export function readEta(meetingId: string, { id }: User) {
  return readDocument(getEtas(meetingId).doc(id));
}

/** The owner of each fix, followed by the owner of each ETA. */
export async function listPositionOwners(meetingId: string) {
  const documents = [
    ...(await readDocuments(getFixes(meetingId))),
    ...(await readDocuments(getEtas(meetingId))),
  ];
  return documents.map(({ userId }) => userId);
}

/** Such as "active to gabe". */
export function listPushes() {
  return server.pushes.map(({ kind, token }) => `${kind} to ${token}`).sort();
}

export async function requestCode(phone: string) {
  await callFunction(undefined, 'requestCode', { phone });
  return server.smsMessages.at(-1)!.text.slice(0, 6);
}

export async function signIn(phone: string) {
  const { customToken } = await callFunction(undefined, 'verifyCode', {
    phone,
    code: await requestCode(phone),
  });
  return {
    id: JSON.parse(Buffer.from(customToken.split('.')[1]!, 'base64url').toString()).uid as string,
  };
}
