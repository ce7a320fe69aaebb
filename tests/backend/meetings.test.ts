import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { readMeeting } from '../../functions/src/meetings/meetingRecord';
import { getParticipants } from '../../functions/src/shared/collections';
import { readDocuments } from '../../functions/src/shared/database';
import { getPointAt, PARK, PHONE } from '../support/fixtures';
import {
  createAccount,
  createMeetingInput,
  getScheduledFields,
  invitePhones,
  listPositionOwners,
  listPushes,
  readEta,
  readInvite,
  readParticipant,
  readUser,
  setUpEmptyMeeting,
  setUpMeeting,
  sharePosition,
} from './support/scenarios';
import { callFunction, clearMessages, getRefusal, server } from './support/server';

describe('createMeeting', () => {
  test.each([
    [HOUR_MS, 'active'],
    [HOUR_MS + 1, 'scheduled'],
  ])('with a start in %d ms the meeting is %s', async (delayMs, status) => {
    const { meetingId } = await setUpEmptyMeeting({ startAt: server.now + delayMs });

    expect(await readMeeting(meetingId)).toMatchObject({
      status,
      organizerId: 'olga',
      joinedUserIds: ['olga'],
    });
  });

  test('a retry adds no second participant', async () => {
    const { organizer, input, meetingId } = await setUpEmptyMeeting();

    await callFunction(organizer, 'createMeeting', input);

    expect(await readDocuments(getParticipants(meetingId))).toMatchObject([
      { displayName: 'Olga' },
    ]);
  });

  test("someone else's meeting id is refused", async () => {
    const { input } = await setUpEmptyMeeting();

    expect(
      await getRefusal(callFunction(await createAccount('Stan'), 'createMeeting', input)),
    ).toBe('meeting-id-taken');
  });

  test('server fields in the input are ignored', async () => {
    const { meetingId } = await setUpEmptyMeeting({
      organizerId: 'stan',
      joinedUserIds: ['stan'],
      activatedAt: 9e12,
    });

    expect(await readMeeting(meetingId)).toMatchObject({
      organizerId: 'olga',
      joinedUserIds: ['olga'],
      activatedAt: server.now,
    });
  });

  test('null optional fields, as the SDK sends them, are absent', async () => {
    const { meetingId } = await setUpEmptyMeeting({
      title: null,
      endAt: null,
      place: { ...PARK, category: null },
    });

    const { title, endAt, place } = await readMeeting(meetingId);
    expect([title, endAt, place.category]).toEqual([undefined, undefined, undefined]);
  });

  test.each([
    ['title-too-long', () => ({ title: 'x'.repeat(61) })],
    ['start-in-past', () => ({ startAt: server.now - 6 * MINUTE_MS })],
    ['end-before-start', () => ({ endAt: server.now + MINUTE_MS })],
    ['invalid-input', () => ({ timeZone: 'Mars/Olympus' })],
  ])('refuses with %s', async (reason, getFields) => {
    const request = callFunction(
      await createAccount('Olga'),
      'createMeeting',
      createMeetingInput(getFields()),
    );

    expect(await getRefusal(request)).toBe(reason);
  });
});

describe('updateMeeting', () => {
  test('a new place reroutes everyone who shares', async () => {
    const { organizer, guest, input, meetingId } = await setUpMeeting();
    for (const user of [organizer, guest]) await sharePosition(user, meetingId);

    await callFunction(organizer, 'updateMeeting', { ...input, place: PARK });

    for (const user of [organizer, guest]) {
      expect((await readEta(meetingId, user))?.distanceM).toBeLessThan(4_000);
    }
  });

  test('a new place leaves an arrival at the old one recorded', async () => {
    const { organizer, guest, input, meetingId } = await setUpMeeting();
    await sharePosition(guest, meetingId, getPointAt(50));

    await callFunction(organizer, 'updateMeeting', { ...input, place: PARK });

    expect(await readParticipant(meetingId, guest.phone)).toMatchObject({
      arrived: true,
      arrivedPlaceId: input.place.providerId,
    });
  });

  test('guests are told of a change once', async () => {
    const { organizer, input } = await setUpMeeting();

    await callFunction(organizer, 'updateMeeting', { ...input, place: PARK });
    await callFunction(organizer, 'updateMeeting', { ...input, place: PARK });

    expect(listPushes()).toEqual(['changed to gabe', 'changed to ivy']);
  });

  test('a new end moves the expiry of the links', async () => {
    const { organizer, invitee, input, meetingId } = await setUpMeeting();
    const endAt = server.now + 2 * HOUR_MS;

    await callFunction(organizer, 'updateMeeting', { ...input, endAt });

    expect((await readInvite(meetingId, invitee.phone)).expiresAt).toBe(endAt);
  });

  test('an omitted title is removed', async () => {
    const { organizer, input, meetingId } = await setUpEmptyMeeting();

    await callFunction(organizer, 'updateMeeting', { ...input, title: undefined });

    expect((await readMeeting(meetingId)).title).toBeUndefined();
  });

  test('moving the start to within 60 minutes activates the meeting', async () => {
    const { organizer, input, meetingId } = await setUpMeeting(getScheduledFields());

    await callFunction(organizer, 'updateMeeting', { ...input, startAt: server.now + HOUR_MS });

    expect((await readMeeting(meetingId)).status).toBe('active');
  });

  test('an active meeting cannot be moved past its 12-hour limit', async () => {
    const { organizer, input } = await setUpEmptyMeeting();

    const request = callFunction(organizer, 'updateMeeting', {
      ...input,
      startAt: server.now + 12 * HOUR_MS,
    });

    expect(await getRefusal(request)).toBe('start-after-expiry');
  });
});

describe('startMeeting', () => {
  test('activates the meeting for 12 hours from now', async () => {
    const { organizer, meetingId } = await setUpMeeting(getScheduledFields());

    await callFunction(organizer, 'startMeeting', { meetingId });

    expect(await readMeeting(meetingId)).toMatchObject({
      status: 'active',
      expiresAt: server.now + 12 * HOUR_MS,
    });
  });

  test('tells the joined guests once', async () => {
    const { organizer, meetingId } = await setUpMeeting(getScheduledFields());

    await callFunction(organizer, 'startMeeting', { meetingId });
    await callFunction(organizer, 'startMeeting', { meetingId });

    expect(listPushes()).toEqual(['active to gabe']);
  });

  test('succeeds when the push fails', async () => {
    const { organizer, meetingId } = await setUpMeeting(getScheduledFields());
    server.context.pushSender = {
      send: () => Promise.reject(new Error('push gateway is unreachable')),
    };

    expect(
      await getRefusal(callFunction(organizer, 'startMeeting', { meetingId })),
    ).toBeUndefined();
  });
});

describe('endMeeting', () => {
  test('purges every share, fix and ETA', async () => {
    const { organizer, guest, meetingId } = await setUpMeeting();
    await sharePosition(organizer, meetingId);
    await sharePosition(guest, meetingId);

    await callFunction(organizer, 'endMeeting', { meetingId });

    expect(await listPositionOwners(meetingId)).toEqual([]);
    expect((await readMeeting(meetingId)).shareIdByUserId).toEqual({});
  });

  test('withdraws open invitations from Home', async () => {
    const { organizer, invitee, meetingId } = await setUpMeeting();

    await callFunction(organizer, 'endMeeting', { meetingId });

    expect((await readUser(invitee))?.invitedMeetingIds).toEqual([]);
  });

  test('is refused for a scheduled meeting', async () => {
    const { organizer, meetingId } = await setUpEmptyMeeting(getScheduledFields());

    expect(await getRefusal(callFunction(organizer, 'endMeeting', { meetingId }))).toBe(
      'meeting-not-active',
    );
  });
});

describe('cancelMeeting', () => {
  async function cancelWithGuests() {
    const { organizer, meetingId } = await setUpMeeting(getScheduledFields());
    await invitePhones(organizer, meetingId, [PHONE]);
    clearMessages();
    await callFunction(organizer, 'cancelMeeting', { meetingId });
    return { organizer, meetingId };
  }

  test('pushes to guests with the app', async () => {
    await cancelWithGuests();

    expect(listPushes()).toEqual(['cancelled to gabe', 'cancelled to ivy']);
  });

  test('texts guests without the app', async () => {
    await cancelWithGuests();

    expect(server.smsMessages).toEqual([
      { phone: PHONE, text: expect.stringContaining('Olga cancelled "Dinner"') },
    ]);
  });

  test('a retry sends nothing', async () => {
    const { organizer, meetingId } = await cancelWithGuests();
    clearMessages();

    await callFunction(organizer, 'cancelMeeting', { meetingId });

    expect([...server.pushes, ...server.smsMessages]).toEqual([]);
  });

  test('is refused for an active meeting', async () => {
    const { organizer, meetingId } = await setUpEmptyMeeting();

    expect(await getRefusal(callFunction(organizer, 'cancelMeeting', { meetingId }))).toBe(
      'meeting-already-active',
    );
  });
});
