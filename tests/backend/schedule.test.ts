import { getFirestore } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { readMeeting } from '../../functions/src/meetings/meetingRecord';
import { advanceMeetings } from '../../functions/src/schedule/advanceMeetings';
import { sweepExpiredData } from '../../functions/src/schedule/sweepExpiredData';
import { getMeetings } from '../../functions/src/shared/collections';
import { PAGE_SIZE } from '../../functions/src/shared/paging';
import { createScheduledMeeting } from '../support/fixtures';
import { listRequiredIndexes } from '../support/indexes';
import {
  createAccount,
  getScheduledFields,
  listPositionOwners,
  listPushes,
  requestCode,
  setUpEmptyMeeting,
  setUpMeeting,
  sharePosition,
} from './support/scenarios';
import { BACKEND_PROJECT_ID, callFunction, server } from './support/server';

describe('advanceMeetings', () => {
  test.each([
    [2 * HOUR_MS - 1, 'scheduled'],
    [2 * HOUR_MS, 'active'],
    [14 * HOUR_MS - 1, 'active'],
    [14 * HOUR_MS, 'ended'],
  ])('after %d ms, a meeting that starts in three hours is %s', async (elapsedMs, status) => {
    const { meetingId } = await setUpEmptyMeeting(getScheduledFields());

    await advanceMeetings(server.context, server.now + elapsedMs);

    expect((await readMeeting(meetingId)).status).toBe(status);
  });

  test('ends a meeting at endAt and purges its positions', async () => {
    const endAt = server.now + HOUR_MS;
    const { guest, meetingId } = await setUpMeeting({ endAt });
    await sharePosition(guest, meetingId);

    await advanceMeetings(server.context, endAt + MINUTE_MS);

    expect(await readMeeting(meetingId)).toMatchObject({ status: 'ended', endedAt: endAt });
    expect(await listPositionOwners(meetingId)).toEqual([]);
  });

  test('sends no push that would duplicate the reminder on the phones', async () => {
    const { input } = await setUpMeeting(getScheduledFields());

    await advanceMeetings(server.context, input.startAt);

    expect(listPushes()).toEqual([]);
  });

  test('pushes the activation of a rescheduled meeting', async () => {
    const { organizer, input } = await setUpMeeting(getScheduledFields());
    await callFunction(organizer, 'updateMeeting', { ...input, startAt: input.startAt - HOUR_MS });

    await advanceMeetings(server.context, input.startAt);

    expect(listPushes()).toEqual(expect.arrayContaining(['active to gabe', 'active to olga']));
  });

  test('activates several pages of meetings behind a page of corrupt ones', async () => {
    const batch = getFirestore().batch();
    for (let index = 0; index < PAGE_SIZE; index += 1) {
      batch.set(getFirestore().doc(`meetings/corrupt-${index}`), {
        status: 'scheduled',
        startAt: new Date(0),
      });
    }
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      batch.set(
        getMeetings().doc(`valid-${index}`),
        createScheduledMeeting({ startAt: server.now }),
      );
    }
    await batch.commit();

    await advanceMeetings(server.context, server.now);

    expect((await getMeetings().where('status', '==', 'active').get()).size).toBe(PAGE_SIZE + 1);
  });
});

describe('sweepExpiredData', () => {
  test.each([
    [30 * MINUTE_MS, ['gabe', 'gabe']],
    [30 * MINUTE_MS + 1, []],
  ])('%d ms after a fix, the position owners are %j', async (elapsedMs, owners) => {
    const { guest, meetingId } = await setUpMeeting();
    await sharePosition(guest, meetingId);

    await sweepExpiredData(server.context, server.now + elapsedMs);

    expect(await listPositionOwners(meetingId)).toEqual(owners);
  });

  test('deletes an ETA without a fix after 24 hours', async () => {
    const { guest, meetingId } = await setUpMeeting();
    await sharePosition(guest, meetingId);
    await getFirestore().doc(`meetings/${meetingId}/fixes/gabe`).delete();

    await sweepExpiredData(server.context, server.now + DAY_MS + 1);

    expect(await listPositionOwners(meetingId)).toEqual([]);
  });

  test.each([
    [0, ['errorLogs', 'rateLimits', 'users', 'verificationCodes']],
    [DAY_MS, ['errorLogs', 'users']],
    [30 * DAY_MS, ['users']],
  ])('after %d ms the remaining collections are %j', async (elapsedMs, expectedIds) => {
    await requestCode('+12025550143');
    await callFunction(await createAccount('Olga'), 'reportError', { message: 'crash' });

    await sweepExpiredData(server.context, server.now + elapsedMs);

    expect((await getFirestore().listCollections()).map(({ id }) => id)).toEqual(expectedIds);
  });
});

test('the index check that ends each suite sees the queries that ran', async () => {
  await advanceMeetings(server.context, server.now);

  expect(await listRequiredIndexes(BACKEND_PROJECT_ID)).toContain(
    'meetings (COLLECTION): status ASCENDING, startAt ASCENDING',
  );
});
