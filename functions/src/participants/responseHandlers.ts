import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { assertCapacity } from './addParticipant';
import { changeParticipant, updateParticipant } from './participantRecord';
import { getJoinedFields } from './profileFields';
import { RefusalError } from '../../../domain/errors';
import { isAttending, type Participant } from '../../../domain/participant';
import type { User } from '../../../domain/user';
import { removeInvitedMeeting } from '../accounts/users';
import { readOwnInvite } from '../invites/inviteLookup';
import { assertOpen, createNotJoinedRefusal } from '../meetings/access';
import { changeMeeting } from '../meetings/meetingRecord';
import type { UserCall } from '../shared/callable';
import { getMeetings } from '../shared/collections';
import { updateDocument } from '../shared/database';

function writeJoin(transaction: Transaction, participant: Participant, user: User): void {
  updateParticipant(transaction, participant, { ...getJoinedFields(user), isPaused: false });
  updateDocument(transaction, getMeetings().doc(participant.meetingId), {
    joinedUserIds: FieldValue.arrayUnion(user.id),
  });
  // This also fails the transaction if the account was deleted meanwhile.
  removeInvitedMeeting(transaction, user.id, participant.meetingId);
}

export async function joinMeeting({ user, input, now }: UserCall<'joinMeeting'>): Promise<void> {
  const { meetingId, participantId } = await readOwnInvite(user, input);

  const isCounted = await changeParticipant(
    meetingId,
    participantId,
    (transaction, participant, meeting) => {
      assertOpen(meeting, now);
      if (participant.state === 'invited') writeJoin(transaction, participant, user);
      return isAttending(participant);
    },
  );

  // Someone who declined or left no longer counts toward the limit, so it is checked again.
  if (!isCounted) {
    await changeMeeting(meetingId, (transaction, { meeting, participants }) => {
      assertOpen(meeting, now);
      const participant = participants.find(({ id }) => id === participantId);
      // A concurrent removal deletes the row.
      if (!participant) throw createNotJoinedRefusal(meetingId);
      if (participant.state === 'joined') return;
      assertCapacity(participants, 1);
      writeJoin(transaction, participant, user);
    });
  }
}

export async function declineInvite(call: UserCall<'declineInvite'>): Promise<void> {
  const { user, input, now } = call;
  const { meetingId, participantId } = await readOwnInvite(user, input);

  await changeParticipant(meetingId, participantId, (transaction, participant, meeting) => {
    assertOpen(meeting, now);
    if (participant.state === 'joined') {
      throw new RefusalError('already-joined', 'state is joined; call leaveMeeting instead');
    }
    if (participant.state === 'invited') {
      updateParticipant(transaction, participant, { state: 'declined' });
    }
    removeInvitedMeeting(transaction, user.id, meetingId);
  });
}
