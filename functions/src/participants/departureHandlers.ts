import { departMeeting, revokeAccess } from './departMeeting';
import { updateParticipant } from './participantRecord';
import { RefusalError } from '../../../domain/errors';
import { findUserByPhone, removeInvitedMeeting } from '../accounts/users';
import { getParticipantInvite } from '../invites/inviteLookup';
import { assertOpen, assertOrganizer, createNotJoinedRefusal } from '../meetings/access';
import { announceClosure } from '../meetings/closeMeeting';
import { changeMeeting } from '../meetings/meetingRecord';
import type { UserCall } from '../shared/callable';
import { getInvites, getParticipants } from '../shared/collections';
import { runTransaction, updateDocument } from '../shared/database';

export async function leaveMeeting(call: UserCall<'leaveMeeting'>): Promise<void> {
  const { context, user, input, now } = call;
  const closedRecord = await changeMeeting(input.meetingId, (transaction, record) => {
    const participant = record.participants.find(({ userId }) => userId === user.id);
    if (participant?.state === 'left') return undefined;
    if (participant?.state !== 'joined') throw createNotJoinedRefusal(input.meetingId);
    assertOpen(record.meeting, now);

    updateParticipant(transaction, participant, { state: 'left', sharing: false });
    return departMeeting(transaction, record, user.id, now);
  });
  if (closedRecord) await announceClosure(context, closedRecord, user.displayName);
}

export async function removeParticipant(call: UserCall<'removeParticipant'>): Promise<void> {
  const { user, now } = call;
  const { meetingId, participantId } = call.input;

  const { phone } = await changeMeeting(meetingId, (transaction, record) => {
    assertOrganizer(record.meeting, user.id);
    assertOpen(record.meeting, now);
    const invite = getParticipantInvite(record, participantId);
    if (invite.phone === user.phone) {
      throw new RefusalError('invalid-input', 'participantId is the caller; call leaveMeeting');
    }

    const userId = record.participants.find(({ id }) => id === participantId)?.userId;
    if (userId) revokeAccess(transaction, meetingId, userId);
    transaction.delete(getParticipants(meetingId).doc(participantId));
    updateDocument(transaction, getInvites().doc(invite.token), { isRemoved: true });
    return invite;
  });

  await runTransaction(async (transaction) => {
    const removedUser = await findUserByPhone(phone, transaction);
    if (removedUser) removeInvitedMeeting(transaction, removedUser.id, meetingId);
  });
}
