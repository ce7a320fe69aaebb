import { propagateProfile } from '../../functions/src/accounts/propagateProfile';
import { readMeeting } from '../../functions/src/meetings/meetingRecord';
import { getUsers } from '../../functions/src/shared/collections';
import { createPhoneNumbers } from '../support/fixtures';
import {
  addGuest,
  createAccount,
  getScheduledFields,
  invitePhones,
  listPositionOwners,
  readInvite,
  readParticipant,
  readUser,
  setUpEmptyMeeting,
  setUpMeeting,
  sharePosition,
} from './support/scenarios';
import { callFunction, getRefusal, server } from './support/server';

describe('joinMeeting', () => {
  async function joinAsInvitee() {
    const { invitee, meetingId } = await setUpMeeting();
    await callFunction(invitee, 'joinMeeting', { meetingId });
    return { invitee, participant: await readParticipant(meetingId, invitee.phone) };
  }

  test('publishes the name', async () => {
    expect((await joinAsInvitee()).participant).toMatchObject({
      state: 'joined',
      displayName: 'Ivy',
    });
  });

  test('leaves sharing off until the phone turns it on', async () => {
    expect((await joinAsInvitee()).participant?.sharing).toBe(false);
  });

  test('takes the invitation off Home', async () => {
    const { invitee } = await joinAsInvitee();

    expect((await readUser(invitee))?.invitedMeetingIds).toEqual([]);
  });
});

test('19 people can join at once', async () => {
  const { organizer, meetingId } = await setUpEmptyMeeting();
  const guests = await Promise.all(
    Array.from({ length: 19 }, (_, index) => createAccount(`Guest${index}`)),
  );
  await invitePhones(
    organizer,
    meetingId,
    guests.map(({ phone }) => phone),
  );

  await Promise.all(guests.map((guest) => callFunction(guest, 'joinMeeting', { meetingId })));

  expect((await readMeeting(meetingId)).joinedUserIds).toHaveLength(20);
});

test('declining can be undone', async () => {
  const { invitee, meetingId } = await setUpMeeting();
  await callFunction(invitee, 'declineInvite', { meetingId });

  await callFunction(invitee, 'joinMeeting', { meetingId });

  expect((await readMeeting(meetingId)).joinedUserIds).toEqual(['olga', 'gabe', 'ivy']);
});

test('someone who left cannot return to a meeting that has filled up', async () => {
  const { organizer, guest, meetingId } = await setUpMeeting();
  await callFunction(guest, 'leaveMeeting', { meetingId });
  await invitePhones(organizer, meetingId, createPhoneNumbers(18));

  expect((await callFunction(guest, 'getInvite', { meetingId })).status).toBe('full');
  expect(await getRefusal(callFunction(guest, 'joinMeeting', { meetingId }))).toBe('meeting-full');
});

test("leaving purges only that person's position", async () => {
  const { organizer, guest, meetingId } = await setUpMeeting();
  await sharePosition(organizer, meetingId);
  await sharePosition(guest, meetingId);

  await callFunction(guest, 'leaveMeeting', { meetingId });

  expect(await listPositionOwners(meetingId)).toEqual(['olga', 'olga']);
});

describe('when the organizer leaves', () => {
  test('the longest-joined participant becomes the organizer', async () => {
    const { organizer, meetingId } = await setUpMeeting();
    await addGuest(organizer, meetingId, 'Abe');

    await callFunction(organizer, 'leaveMeeting', { meetingId });

    expect(await readMeeting(meetingId)).toMatchObject({
      organizerId: 'gabe',
      joinedUserIds: ['gabe', 'abe'],
    });
  });

  test('the invites are transferred without their labels', async () => {
    const { organizer, invitee, meetingId } = await setUpMeeting();

    await callFunction(organizer, 'leaveMeeting', { meetingId });

    const { inviterId, label } = await readInvite(meetingId, invitee.phone);
    expect({ inviterId, label }).toEqual({ inviterId: 'gabe', label: undefined });
  });

  test.each([
    ['ended', () => ({})],
    ['cancelled', getScheduledFields],
  ])('with nobody else joined the meeting is %s', async (status, getFields) => {
    const { organizer, meetingId } = await setUpEmptyMeeting(getFields());

    await callFunction(organizer, 'leaveMeeting', { meetingId });

    expect((await readMeeting(meetingId)).status).toBe(status);
  });
});

describe('removeParticipant', () => {
  test('ends access and purges the position', async () => {
    const { organizer, guest, meetingId } = await setUpMeeting();
    await sharePosition(guest, meetingId);

    await callFunction(organizer, 'removeParticipant', await readInvite(meetingId, guest.phone));

    expect((await readMeeting(meetingId)).joinedUserIds).toEqual(['olga']);
    expect(await listPositionOwners(meetingId)).toEqual([]);
  });

  test('takes the invitation off Home', async () => {
    const { organizer, invitee, meetingId } = await setUpMeeting();

    await callFunction(organizer, 'removeParticipant', await readInvite(meetingId, invitee.phone));

    expect((await readUser(invitee))?.invitedMeetingIds).toEqual([]);
  });

  test('the old link remains invalid when the number is invited again', async () => {
    const { organizer, invitee, meetingId } = await setUpMeeting();
    const oldInvite = await readInvite(meetingId, invitee.phone);
    await callFunction(organizer, 'removeParticipant', oldInvite);

    expect(await invitePhones(organizer, meetingId, [invitee.phone])).toMatchObject([
      { status: 'sent' },
    ]);
    expect(
      await getRefusal(callFunction(invitee, 'getInvite', { inviteToken: oldInvite.token })),
    ).toBe('invite-unknown');
  });
});

test.each([
  ['an open', false, 'Gabriel'],
  ['an ended', true, 'Gabe'],
])(
  'after a rename, %s meeting has the expected name',
  async (_description, shouldEnd, expectedName) => {
    const { organizer, guest, meetingId } = await setUpMeeting();
    if (shouldEnd) await callFunction(organizer, 'endMeeting', { meetingId });
    await getUsers().doc(guest.id).update({ displayName: 'Gabriel' });

    await propagateProfile(guest.id, server.now);

    expect((await readParticipant(meetingId, guest.phone))?.displayName).toBe(expectedName);
  },
);
