import { getAuth } from 'firebase-admin/auth';

import { DAY_MS } from '../../domain/time';
import { readMeeting } from '../../functions/src/meetings/meetingRecord';
import { sweepExpiredData } from '../../functions/src/schedule/sweepExpiredData';
import {
  getDeletionRequests,
  getGroups,
  getParticipants,
  getUsers,
} from '../../functions/src/shared/collections';
import { readDocument, readDocuments } from '../../functions/src/shared/database';
import { createGroup, PHONE } from '../support/fixtures';
import {
  addGuest,
  createAccount,
  invitePhones,
  listPositionOwners,
  organizeMeeting,
  readInvite,
  readUser,
  setUpEmptyMeeting,
  setUpMeeting,
  sharePosition,
  signIn,
} from './support/scenarios';
import { callFunction, findDocumentPaths, server } from './support/server';

/** Gives Zelda a row in every possible state, a position, a group, a contact label and a log. */
async function setUpAccountInEveryState() {
  const zelda = await createAccount('Zelda', { id: 'deleted-user', pushToken: 'device-token' });
  const olga = await createAccount('Olga');
  const meetingIds = [];
  for (const outcome of ['invited', 'declined', 'sharing', 'left', 'ended', 'removed']) {
    const meetingId = await organizeMeeting(olga);
    meetingIds.push(meetingId);
    await callFunction(olga, 'createInvites', {
      meetingId,
      invitees: [{ phone: zelda.phone, label: 'Zelda' }],
    });
    if (outcome !== 'invited') {
      await callFunction(zelda, outcome === 'declined' ? 'declineInvite' : 'joinMeeting', {
        meetingId,
      });
    }
    if (outcome === 'sharing') await sharePosition(zelda, meetingId);
    if (outcome === 'left') await callFunction(zelda, 'leaveMeeting', { meetingId });
    if (outcome === 'ended') await callFunction(olga, 'endMeeting', { meetingId });
    if (outcome === 'removed')
      await callFunction(olga, 'removeParticipant', await readInvite(meetingId, zelda.phone));
  }
  await invitePhones(zelda, await organizeMeeting(zelda), ['+12025550143']);
  await getGroups()
    .doc('own')
    .set(createGroup({ ownerId: zelda.id, name: 'Zelda’s friends' }));
  await getGroups()
    .doc('of-olga')
    .set(createGroup({ ownerId: olga.id, members: [{ phone: zelda.phone, label: 'Zelda' }] }));
  await callFunction(zelda, 'reportError', { message: 'Zelda crashed' });
  return { zelda, meetingIds };
}

describe('deleteAccount', () => {
  test("leaves the name and number only in other people's groups", async () => {
    const { zelda } = await setUpAccountInEveryState();

    await callFunction(zelda, 'deleteAccount');

    expect(await findDocumentPaths('Zelda')).toEqual(['groups/of-olga']);
    expect(await findDocumentPaths(zelda.phone)).toEqual(['groups/of-olga']);
  });

  test.each(['Contact label', 'device-token', '/fixes/', '/etas/'])(
    'leaves no document containing %s',
    async (text) => {
      const { zelda } = await setUpAccountInEveryState();

      await callFunction(zelda, 'deleteAccount');

      expect(await findDocumentPaths(text)).toEqual([]);
    },
  );

  test('turns every row into an anonymous former member', async () => {
    const { zelda, meetingIds } = await setUpAccountInEveryState();

    await callFunction(zelda, 'deleteAccount');

    const rows = (
      await Promise.all(meetingIds.map((id) => readDocuments(getParticipants(id))))
    ).flat();
    const identities = rows
      .filter(({ userId }) => userId !== 'olga')
      .map(({ displayName, userId, phoneSuffix }) => ({ displayName, userId, phoneSuffix }));
    expect(identities).toEqual(Array(5).fill({ displayName: 'Former member' }));
  });

  test('transfers an open meeting to the longest-joined guest', async () => {
    const { organizer, meetingId } = await setUpMeeting();
    await addGuest(organizer, meetingId, 'Abe');

    await callFunction(organizer, 'deleteAccount');

    expect(await readMeeting(meetingId)).toMatchObject({ organizerId: 'gabe', status: 'active' });
  });

  test("gives no guest the numbers of the organizer's past meeting", async () => {
    const { organizer, invitee, meetingId } = await setUpMeeting();
    await callFunction(organizer, 'endMeeting', { meetingId });

    await callFunction(organizer, 'deleteAccount');

    expect((await readInvite(meetingId, invitee.phone)).inviterId).toBe('no-organizer');
  });

  test('leaves the uid only in the deletion request', async () => {
    const { zelda } = await setUpAccountInEveryState();

    await callFunction(zelda, 'deleteAccount');

    expect(await findDocumentPaths(zelda.id)).toEqual([`deletionRequests/${zelda.id}`]);
  });

  test('a meeting that nobody else joined is swept after seven days', async () => {
    const { organizer, meetingId } = await setUpEmptyMeeting();
    await invitePhones(organizer, meetingId, [PHONE]);
    await callFunction(organizer, 'deleteAccount');

    await sweepExpiredData(server.context, server.now + 7 * DAY_MS);

    expect(await findDocumentPaths(meetingId)).toEqual([]);
  });

  test("a past meeting stays in a guest's history", async () => {
    const { organizer, meetingId } = await setUpMeeting();
    await callFunction(organizer, 'endMeeting', { meetingId });
    await callFunction(organizer, 'deleteAccount');

    await sweepExpiredData(server.context, server.now + 7 * DAY_MS);

    expect((await readMeeting(meetingId)).joinedUserIds).toEqual(['gabe']);
  });

  test('deletes the Auth user and marks the request done', async () => {
    const user = await createAccount('Ada');
    await getAuth().createUser({ uid: user.id });

    await callFunction(user, 'deleteAccount');

    await expect(getAuth().getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(await readDocument(getDeletionRequests().doc(user.id))).toMatchObject({
      status: 'done',
    });
  });

  test('revokes access even when the clean-up fails', async () => {
    const { guest, meetingId } = await setUpMeeting();
    await sharePosition(guest, meetingId);
    await getParticipants(meetingId).withConverter(null).doc('corrupt').set({});

    await callFunction(guest, 'deleteAccount');

    expect(await readDocument(getDeletionRequests().doc(guest.id))).toMatchObject({
      status: 'pending',
    });
    expect((await readMeeting(meetingId)).joinedUserIds).toEqual(['olga']);
    expect(await listPositionOwners(meetingId)).toEqual([]);
  });
});

describe('after an interrupted deletion', () => {
  async function interruptDeletion() {
    const { guest } = await setUpMeeting();
    await getDeletionRequests()
      .doc(guest.id)
      .set({ userId: guest.id, phone: guest.phone, requestedAt: server.now, status: 'pending' });
    await getUsers().doc(guest.id).delete();
    return guest;
  }

  test('the sweep finishes it', async () => {
    const guest = await interruptDeletion();

    await sweepExpiredData(server.context, server.now);

    expect([
      ...(await findDocumentPaths('Gabe')),
      ...(await findDocumentPaths(guest.phone)),
    ]).toEqual([]);
  });

  test('the number signs up as a new person without the old meetings', async () => {
    const guest = await interruptDeletion();

    const newUser = await signIn(guest.phone);

    expect(await findDocumentPaths(newUser.id)).toEqual([`users/${newUser.id}`]);
    expect((await readUser(newUser))?.invitedMeetingIds).toEqual([]);
  });
});

describe('setPushToken', () => {
  test('takes the token from its previous account', async () => {
    const [olga, gabe] = [await createAccount('Olga'), await createAccount('Gabe')];

    await callFunction(gabe, 'setPushToken', { pushToken: olga.pushToken });

    expect([(await readUser(olga))?.pushToken, (await readUser(gabe))?.pushToken]).toEqual([
      undefined,
      olga.pushToken,
    ]);
  });

  test('null removes the token', async () => {
    const user = await createAccount('Olga');

    await callFunction(user, 'setPushToken', { pushToken: null });

    expect((await readUser(user))?.pushToken).toBeUndefined();
  });
});
