import { readOwnInvite } from './inviteLookup';
import type { Invitation } from '../../../domain/invite';
import { isMeetingOpen, type Meeting } from '../../../domain/meeting';
import { getRemainingCapacity, isAttending, type Participant } from '../../../domain/participant';
import { createNotJoinedRefusal } from '../meetings/access';
import { readMeeting } from '../meetings/meetingRecord';
import type { UserCall } from '../shared/callable';
import { getParticipants } from '../shared/collections';
import { readDocuments } from '../shared/database';

function getInvitationStatus(
  meeting: Meeting,
  participants: Participant[],
  ownParticipant: Participant,
  now: number,
): Invitation['status'] {
  if (meeting.status === 'cancelled') return 'cancelled';
  if (!isMeetingOpen(meeting, now)) return 'expired';
  if (!isAttending(ownParticipant) && getRemainingCapacity(participants) === 0) return 'full';
  return ownParticipant.state;
}

export async function getInvite({ user, input, now }: UserCall<'getInvite'>): Promise<Invitation> {
  const { meetingId, participantId } = await readOwnInvite(user, input);
  const [meeting, participants] = await Promise.all([
    readMeeting(meetingId),
    readDocuments(getParticipants(meetingId).orderBy('invitedAt')),
  ]);
  const ownParticipant = participants.find(({ id }) => id === participantId);
  if (!ownParticipant) throw createNotJoinedRefusal(meetingId);

  const { title, place, startAt, endAt, activatedAt, timeZone } = meeting;
  const listedParticipants = isMeetingOpen(meeting, now) ? participants.filter(isAttending) : [];
  return {
    meetingId,
    status: getInvitationStatus(meeting, participants, ownParticipant, now),
    title,
    place,
    startAt,
    endAt,
    activatedAt,
    timeZone,
    participants: listedParticipants.map(
      ({ id, userId, state, displayName, avatarColor, phoneSuffix }) => ({
        id,
        state,
        displayName,
        avatarColor,
        phoneSuffix,
        isOrganizer: userId === meeting.organizerId,
        isSelf: id === participantId,
      }),
    ),
  };
}
