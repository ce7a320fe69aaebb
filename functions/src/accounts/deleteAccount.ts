import { getAuth } from 'firebase-admin/auth';

import type { Invite } from '../../../domain/invite';
import { FORMER_MEMBER_NAME } from '../../../domain/participant';
import { DAY_MS } from '../../../domain/time';
import { announceClosure } from '../meetings/closeMeeting';
import { changeMeeting } from '../meetings/meetingRecord';
import { departMeeting, revokeAccess } from '../participants/departMeeting';
import { updateParticipant } from '../participants/participantRecord';
import type { UserCall } from '../shared/callable';
import {
  getDeletionRequests,
  getErrorLogs,
  getGroups,
  getInvites,
  getMeetings,
  getUsers,
  type DeletionRequest,
} from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { runTransaction } from '../shared/database';
import { logFailure } from '../shared/logging';
import { deleteInPages, processInPages } from '../shared/paging';

const DONE_REQUEST_RETENTION_MS = 30 * DAY_MS;

async function anonymizeParticipant(
  context: ServerContext,
  userId: string,
  { meetingId, participantId, token }: Invite,
  now: number,
): Promise<void> {
  const closedRecord = await changeMeeting(meetingId, (transaction, record) => {
    const closedRecord = departMeeting(transaction, record, userId, now);
    // The row is missing if the organizer removed the participant.
    const participant = record.participants.find(({ id }) => id === participantId);
    if (participant) {
      updateParticipant(transaction, participant, {
        state: 'left',
        sharing: false,
        displayName: FORMER_MEMBER_NAME,
        userId: undefined,
        avatarColor: undefined,
        phoneSuffix: undefined,
      });
    }
    transaction.delete(getInvites().doc(token));
    return closedRecord;
  });
  if (closedRecord) await announceClosure(context, closedRecord);
}

/** Every step is idempotent, so the sweep can repeat an interrupted run. */
export async function completeDeletion(
  context: ServerContext,
  { userId, phone, requestedAt }: DeletionRequest,
  now: number,
): Promise<void> {
  const failureCounts = await Promise.all([
    // Each participant row has an invite with the participant's number.
    processInPages(getInvites().where('phone', '==', phone), (snapshot) =>
      anonymizeParticipant(context, userId, snapshot.data(), now),
    ),
    deleteInPages(getGroups().where('ownerId', '==', userId)),
    deleteInPages(getErrorLogs().where('userId', '==', userId)),
    // Unlike deleteUser, deleteUsers succeeds when the user does not exist.
    getAuth()
      .deleteUsers([userId])
      .then(({ failureCount }) => failureCount),
  ]);
  if (failureCounts.some((failureCount) => failureCount > 0)) {
    throw new Error(`deletion is incomplete; failureCounts is [${failureCounts.join(', ')}]`);
  }
  await getDeletionRequests()
    .doc(userId)
    .set({ userId, requestedAt, status: 'done', expiresAt: now + DONE_REQUEST_RETENTION_MS });
}

export async function deleteAccount(call: UserCall<'deleteAccount'>): Promise<void> {
  const { context, user, now } = call;
  const request: DeletionRequest = {
    userId: user.id,
    phone: user.phone,
    requestedAt: now,
    status: 'pending',
  };
  const meetings = await getMeetings().where('joinedUserIds', 'array-contains', user.id).get();

  await runTransaction(async (transaction) => {
    transaction.set(getDeletionRequests().doc(user.id), request);
    transaction.delete(getUsers().doc(user.id));
    for (const meeting of meetings.docs) revokeAccess(transaction, meeting.id, user.id);
  });

  // Access is revoked and the request is stored, so the sweep finishes what fails here.
  await completeDeletion(context, request, now).catch((error: unknown) =>
    logFailure('completeDeletion', error),
  );
}
