import { MINUTE_MS } from '../../domain/time';
import { readMeeting } from '../../functions/src/meetings/meetingRecord';
import { getPointAt, OUTSIDE_REGION, PARK } from '../support/fixtures';
import {
  changeSharing,
  getScheduledFields,
  listPositionOwners,
  listPushes,
  readEta,
  readParticipant,
  setUpMeeting,
  sharePosition,
  storeFix,
} from './support/scenarios';
import { callFunction, findDocumentPaths, getRefusal, server } from './support/server';

/** Runs `interruptRouting` after the next computeEta has read its inputs and before it commits. */
function interruptNextRoute(interruptRouting: () => Promise<unknown>) {
  const { getRouter } = server.context;
  server.context.getRouter = async () => {
    server.context.getRouter = getRouter;
    await interruptRouting();
    return getRouter();
  };
}

describe('setSharing', () => {
  test("a pause purges only the caller's position", async () => {
    const { organizer, guest, meetingId } = await setUpMeeting();
    await sharePosition(organizer, meetingId);
    await sharePosition(guest, meetingId);

    await changeSharing(guest, meetingId, null);

    expect(await listPositionOwners(meetingId)).toEqual(['olga', 'olga']);
    expect(await readParticipant(meetingId, guest.phone)).toMatchObject({
      sharing: false,
      isPaused: true,
    });
  });

  test.each([-1, 0])('a start at %d ms from the last pause is ignored', async (offsetMs) => {
    const { guest, meetingId } = await setUpMeeting();
    await changeSharing(guest, meetingId, null);

    await callFunction(guest, 'setSharing', {
      meetingId,
      shareId: 'late',
      changedAt: server.now + offsetMs,
    });

    expect((await readMeeting(meetingId)).shareIdByUserId).toEqual({});
  });

  test('a retry keeps the position', async () => {
    const { guest, meetingId } = await setUpMeeting();
    await sharePosition(guest, meetingId);

    await changeSharing(guest, meetingId, 'share-gabe');

    expect(await listPositionOwners(meetingId)).toEqual(['gabe', 'gabe']);
  });

  test('a changedAt far in the future does not block a pause a minute later', async () => {
    const { guest, meetingId } = await setUpMeeting();
    await callFunction(guest, 'setSharing', {
      meetingId,
      shareId: 'early',
      changedAt: server.now * 2,
    });
    server.now += MINUTE_MS;

    await changeSharing(guest, meetingId, null);

    expect((await readMeeting(meetingId)).shareIdByUserId).toEqual({});
  });
});

describe('computeEta', () => {
  test('stores a road route that is longer than the straight line', async () => {
    const { guest, meetingId } = await setUpMeeting();

    await sharePosition(guest, meetingId, getPointAt(5_000));

    const eta = await readEta(meetingId, guest);
    expect(eta).toMatchObject({ isAvailable: true, mode: 'drive', computedAt: server.now });
    expect(eta?.distanceM).toBeGreaterThan(5_100);
  });

  test.each([
    [99, true],
    [101, false],
  ])('at %d m from the place, arrived is %s', async (distanceM, arrived) => {
    const { guest, meetingId } = await setUpMeeting();

    await sharePosition(guest, meetingId, getPointAt(distanceM));

    expect(await readParticipant(meetingId, guest.phone)).toMatchObject({ arrived });
  });

  test('an arrival is announced once, to the others who joined', async () => {
    const { guest, meetingId } = await setUpMeeting();

    await sharePosition(guest, meetingId, getPointAt(80));
    await sharePosition(guest, meetingId, getPointAt(20));

    expect(listPushes()).toEqual(['arrived to olga']);
  });

  test('moving away does not clear the arrival', async () => {
    const { guest, meetingId } = await setUpMeeting();
    await sharePosition(guest, meetingId, getPointAt(80));

    await sharePosition(guest, meetingId, getPointAt(2_000));

    expect(await readParticipant(meetingId, guest.phone)).toMatchObject({ arrived: true });
  });

  test('a routing failure keeps the last value as unavailable', async () => {
    const { guest, meetingId } = await setUpMeeting();
    await sharePosition(guest, meetingId);
    const lastEta = await readEta(meetingId, guest);
    server.context.getRouter = () => Promise.reject(new Error('tiles are missing'));

    await sharePosition(guest, meetingId, getPointAt(4_000));

    expect(await readEta(meetingId, guest)).toEqual({ ...lastEta, isAvailable: false });
  });

  test('outside the region etaSeconds is undefined', async () => {
    const { guest, meetingId } = await setUpMeeting();

    await sharePosition(guest, meetingId, OUTSIDE_REGION);

    const eta = await readEta(meetingId, guest);
    expect([eta?.isAvailable, eta?.etaSeconds]).toEqual([false, undefined]);
  });

  test('a stale fix is not routed', async () => {
    const { guest, meetingId } = await setUpMeeting();
    await changeSharing(guest, meetingId, 'share-gabe');
    await storeFix(guest, meetingId, getPointAt(5_000));
    server.now += 2 * MINUTE_MS;

    await callFunction(guest, 'computeEta', { meetingId });

    expect(await readEta(meetingId, guest)).toBeUndefined();
  });

  test('a pause during routing leaves no ETA', async () => {
    const { guest, meetingId } = await setUpMeeting();
    interruptNextRoute(() => changeSharing(guest, meetingId, null));

    await sharePosition(guest, meetingId);

    expect(await listPositionOwners(meetingId)).toEqual([]);
  });

  test('a route for the previous travel mode does not overwrite the new one', async () => {
    const { guest, meetingId } = await setUpMeeting();
    interruptNextRoute(() => callFunction(guest, 'setTravelMode', { meetingId, mode: 'walk' }));

    await sharePosition(guest, meetingId);

    expect((await readEta(meetingId, guest))?.mode).toBe('walk');
  });

  test('a route to the previous place does not overwrite the new one', async () => {
    const { organizer, guest, input, meetingId } = await setUpMeeting();
    interruptNextRoute(() => callFunction(organizer, 'updateMeeting', { ...input, place: PARK }));

    await sharePosition(guest, meetingId, getPointAt(5_000));

    expect((await readEta(meetingId, guest))?.distanceM).toBeLessThan(4_000);
  });
});

test('setTravelMode reroutes, and walking takes longer than cycling', async () => {
  const { guest, meetingId } = await setUpMeeting();
  await sharePosition(guest, meetingId);
  await callFunction(guest, 'setTravelMode', { meetingId, mode: 'bicycle' });
  const bicycleEta = await readEta(meetingId, guest);

  await callFunction(guest, 'setTravelMode', { meetingId, mode: 'walk' });

  expect((await readEta(meetingId, guest))?.etaSeconds).toBeGreaterThan(
    2 * bicycleEta!.etaSeconds!,
  );
});

describe('estimateTravelTime', () => {
  test('answers before activation', async () => {
    const { guest, meetingId } = await setUpMeeting(getScheduledFields());

    const estimate = await callFunction(guest, 'estimateTravelTime', {
      meetingId,
      ...getPointAt(5_000),
    });

    expect(estimate.etaSeconds).toBeGreaterThan(300);
  });

  test('stores no position', async () => {
    const { guest, meetingId } = await setUpMeeting();
    const origin = getPointAt(5_000);

    await callFunction(guest, 'estimateTravelTime', { meetingId, ...origin });

    expect(await findDocumentPaths(String(origin.lon))).toEqual([]);
    expect(await listPositionOwners(meetingId)).toEqual([]);
  });

  test('is refused outside the region', async () => {
    const { guest, meetingId } = await setUpMeeting();

    expect(
      await getRefusal(callFunction(guest, 'estimateTravelTime', { meetingId, ...OUTSIDE_REGION })),
    ).toBe('route-unavailable');
  });
});
