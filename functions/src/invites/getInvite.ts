import { readOwnInvite } from './inviteLookup';
import { RefusalError } from '../../../domain/errors';
import type { Invitation } from '../../../domain/invite';
import { getMeetingStatus, isMeetingOpen, type Meeting } from '../../../domain/meeting';
import { getRemainingCapacity, isAttending, type Participant } from '../../../domain/participant';
import { createNotJoinedRefusal } from '../meetings/access';
import { readMeeting } from '../meetings/meetingRecord';
import type { UserCall } from '../shared/callable';
import { getParticipants } from '../shared/collections';
import { readDocuments } from '../shared/database';

function assertInviteValid(meeting: Meeting, now: number): void {
  if (isMeetingOpen(meeting, now)) return;
  throw new RefusalError(
    meeting.status === 'cancelled' ? 'invite-cancelled' : 'invite-expired',
    `status (${getMeetingStatus(meeting, now)}) must be scheduled or active`,
  );
}

function getInvitationStatus(
  participants: Participant[],
  ownParticipant: Participant,
): Invitation['status'] {
  if (!isAttending(ownParticipant) && getRemainingCapacity(participants) === 0) return 'full';
  return ownParticipant.state;
}

export async function getInvite({ user, input, now }: UserCall<'getInvite'>): Promise<Invitation> {
  const { meetingId, participantId } = await readOwnInvite(user, input);
  const [meeting, participants] = await Promise.all([
    readMeeting(meetingId),
    readDocuments(getParticipants(meetingId).orderBy('invitedAt')),
  ]);
  assertInviteValid(meeting, now);
  const ownParticipant = participants.find(({ id }) => id === participantId);
  if (!ownParticipant) throw createNotJoinedRefusal(meetingId);

  const { title, place, startAt, endAt, activatedAt, timeZone } = meeting;
  return {
    meetingId,
    status: getInvitationStatus(participants, ownParticipant),
    title,
    place,
    startAt,
    endAt,
    activatedAt,
    timeZone,
    participants: participants
      .filter(isAttending)
      .map(({ id, userId, state, displayName, avatarColor, phoneSuffix }) => ({
        id,
        state,
        displayName,
        avatarColor,
        phoneSuffix,
        isOrganizer: userId === meeting.organizerId,
        isSelf: id === participantId,
      })),
  };
}
