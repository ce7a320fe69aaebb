import type { MeetingRecord } from './meetingRecord';
import type { Invite } from '../../../domain/invite';
import { isAttending } from '../../../domain/participant';
import type { User } from '../../../domain/user';
import { findUserByPhone } from '../accounts/users';

interface Guest {
  invite: Invite;
  /** Absent when the invited number has no account. */
  user?: User;
}

/** Calls `notifyGuest` for everyone who is invited or joined, except the organizer. */
export async function notifyGuests(
  { meeting, participants, invites }: MeetingRecord,
  notifyGuest: (guest: Guest) => Promise<unknown>,
): Promise<void> {
  const guestIds = participants
    .filter((participant) => isAttending(participant) && participant.userId !== meeting.organizerId)
    .map((participant) => participant.id);
  await Promise.allSettled(
    invites
      .filter((invite) => guestIds.includes(invite.participantId))
      .map(async (invite) => notifyGuest({ invite, user: await findUserByPhone(invite.phone) })),
  );
}
