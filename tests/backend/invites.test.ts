import { HOUR_MS } from '../../domain/time';
import { getParticipants } from '../../functions/src/shared/collections';
import { readDocuments } from '../../functions/src/shared/database';
import { createPhoneNumbers, PHONE } from '../support/fixtures';
import {
  getScheduledFields,
  invitePhones,
  listPushes,
  createAccount,
  readInvite,
  readParticipant,
  readUser,
  setUpEmptyMeeting,
  setUpMeeting,
} from './support/scenarios';
import { callFunction, getRefusal, server } from './support/server';

async function countParticipants(meetingId: string) {
  return (await readDocuments(getParticipants(meetingId))).length;
}

describe('createInvites', () => {
  test('texts an https link with the invite token', async () => {
    const { organizer, meetingId } = await setUpEmptyMeeting();

    await invitePhones(organizer, meetingId, [PHONE]);

    const { token } = await readInvite(meetingId, PHONE);
    expect(server.smsMessages).toEqual([
      { phone: PHONE, text: expect.stringContaining(`https://nearly.example/invite/${token}`) },
    ]);
  });

  test('lists and pushes the invitation for a number with an account', async () => {
    const { organizer, meetingId } = await setUpEmptyMeeting();
    const invitee = await createAccount('Ivy');

    await invitePhones(organizer, meetingId, [invitee.phone]);

    expect((await readUser(invitee))?.invitedMeetingIds).toEqual([meetingId]);
    expect(listPushes()).toEqual(['invited to ivy']);
  });

  test("the row reveals neither the invitee's name, account nor full number", async () => {
    const { invitee, meetingId } = await setUpMeeting();

    const rowJson = JSON.stringify(await readParticipant(meetingId, invitee.phone));

    expect(rowJson).not.toMatch(/"ivy"|212555|avatarColor/i);
  });

  test('spellings of one number merge into one participant', async () => {
    const { organizer, meetingId } = await setUpEmptyMeeting();

    const results = await invitePhones(organizer, meetingId, [
      PHONE,
      '+1 (202) 555-0143',
      '+1.202.555.0143',
    ]);

    expect(results).toMatchObject([{ phone: PHONE, status: 'sent' }]);
    expect(await countParticipants(meetingId)).toBe(2);
  });

  test('a number that is in the meeting gets no second SMS', async () => {
    const { organizer, invitee, meetingId } = await setUpMeeting();

    const results = await invitePhones(organizer, meetingId, [invitee.phone, organizer.phone]);

    expect(results).toMatchObject([{ status: 'duplicate' }, { status: 'duplicate' }]);
    expect(server.smsMessages).toEqual([]);
  });

  test('an invalid number refuses the call before anything is sent', async () => {
    const { organizer, meetingId } = await setUpEmptyMeeting();

    expect(await getRefusal(invitePhones(organizer, meetingId, [PHONE, '+1 123']))).toBe(
      'phone-too-short',
    );
    expect(server.smsMessages).toEqual([]);
  });

  test.each([
    [19, undefined, 20],
    [20, 'meeting-full', 1],
  ])('inviting %d people has the refusal %s', async (inviteeCount, reason, participantCount) => {
    const { organizer, meetingId } = await setUpEmptyMeeting();

    expect(
      await getRefusal(invitePhones(organizer, meetingId, createPhoneNumbers(inviteeCount))),
    ).toBe(reason);
    expect(await countParticipants(meetingId)).toBe(participantCount);
  });

  test('two parallel calls cannot exceed 20 participants', async () => {
    const { organizer, meetingId } = await setUpEmptyMeeting();
    const phones = createPhoneNumbers(24);

    const refusals = await Promise.all(
      [phones.slice(0, 12), phones.slice(12)].map((batch) =>
        getRefusal(invitePhones(organizer, meetingId, batch)),
      ),
    );

    expect(refusals.sort()).toEqual(['meeting-full', undefined]);
    expect(await countParticipants(meetingId)).toBe(13);
  });

  test('two parallel calls cannot duplicate a person', async () => {
    const { organizer, meetingId } = await setUpEmptyMeeting();

    await Promise.all([
      invitePhones(organizer, meetingId, [PHONE]),
      invitePhones(organizer, meetingId, [PHONE]),
    ]);

    expect(await countParticipants(meetingId)).toBe(2);
    expect(server.smsMessages).toHaveLength(1);
  });

  test('one failed SMS is reported and the others go out', async () => {
    const { organizer, meetingId } = await setUpEmptyMeeting();
    server.failingPhones = [PHONE];

    const results = await invitePhones(organizer, meetingId, [PHONE, '+12025550144']);

    expect(results).toMatchObject([{ status: 'failed' }, { status: 'sent' }]);
  });
});

describe('resendInvite', () => {
  test('a retried call sends one SMS', async () => {
    const { organizer, invitee, meetingId } = await setUpMeeting();
    const invite = await readInvite(meetingId, invitee.phone);

    await callFunction(organizer, 'resendInvite', invite);
    await callFunction(organizer, 'resendInvite', invite);

    expect(server.smsMessages).toMatchObject([{ phone: invitee.phone }]);
  });

  test('can be repeated at once after a failure', async () => {
    const { organizer, invitee, meetingId } = await setUpMeeting();
    const invite = await readInvite(meetingId, invitee.phone);
    server.failingPhones = [invitee.phone];
    await getRefusal(callFunction(organizer, 'resendInvite', invite));
    server.failingPhones = [];

    await callFunction(organizer, 'resendInvite', invite);

    expect(server.smsMessages).toHaveLength(1);
  });

  test('is refused for someone who declined', async () => {
    const { organizer, invitee, meetingId } = await setUpMeeting();
    await callFunction(invitee, 'declineInvite', { meetingId });

    const request = callFunction(
      organizer,
      'resendInvite',
      await readInvite(meetingId, invitee.phone),
    );

    expect(await getRefusal(request)).toBe('invite-answered');
  });
});

describe('getInvite', () => {
  test('shows the meeting and its people to the invited number', async () => {
    const { invitee, input, meetingId } = await setUpMeeting();
    const { token } = await readInvite(meetingId, invitee.phone);

    const invitation = await callFunction(invitee, 'getInvite', { inviteToken: token });

    expect(invitation).toMatchObject({ ...input, status: 'invited', participants: { length: 3 } });
    expect(invitation.participants.find(({ isOrganizer }) => isOrganizer)?.displayName).toBe(
      'Olga',
    );
  });

  test('a forwarded link is refused', async () => {
    const { guest, invitee, meetingId } = await setUpMeeting();
    const { token } = await readInvite(meetingId, invitee.phone);

    expect(await getRefusal(callFunction(guest, 'getInvite', { inviteToken: token }))).toBe(
      'invite-other-number',
    );
  });

  test('the link expires with the meeting, before the scheduler runs', async () => {
    const { invitee, meetingId } = await setUpMeeting();
    const { token } = await readInvite(meetingId, invitee.phone);
    server.now += 12 * HOUR_MS;

    expect(await getRefusal(callFunction(invitee, 'getInvite', { inviteToken: token }))).toBe(
      'invite-expired',
    );
  });

  test('reports a cancellation', async () => {
    const { organizer, invitee, meetingId } = await setUpMeeting(getScheduledFields());
    await callFunction(organizer, 'cancelMeeting', { meetingId });

    expect(await getRefusal(callFunction(invitee, 'getInvite', { meetingId }))).toBe(
      'invite-cancelled',
    );
  });
});
