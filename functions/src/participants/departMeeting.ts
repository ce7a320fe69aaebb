import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { isMeetingOpen } from '../../../domain/meeting';
import { closeMeeting } from '../meetings/closeMeeting';
import type { MeetingRecord } from '../meetings/meetingRecord';
import { getInvites, getMeetings } from '../shared/collections';
import { updateDocument } from '../shared/database';
import { replaceShare } from '../sharing/shares';

/** Matches no uid, so nobody can read the invites of a meeting that has it. */
const NO_ORGANIZER_ID = 'no-organizer';

/** Ends the user's access to the meeting and purges their position. */
export function revokeAccess(transaction: Transaction, meetingId: string, userId: string): void {
  replaceShare(transaction, meetingId, userId, undefined);
  updateDocument(transaction, getMeetings().doc(meetingId), {
    joinedUserIds: FieldValue.arrayRemove(userId),
  });
}

/**
 * Takes the user out of the meeting. In an open meeting, an organizer's role and invites pass to
 * the longest-joined participant; without one, it closes and its record is returned.
 */
export function departMeeting(
  transaction: Transaction,
  record: MeetingRecord,
  userId: string,
  now: number,
): MeetingRecord | undefined {
  const { meeting, invites } = record;
  revokeAccess(transaction, meeting.id, userId);
  if (meeting.organizerId !== userId) return undefined;

  const isOpen = isMeetingOpen(meeting, now);
  const successorId = isOpen ? meeting.joinedUserIds.find((id) => id !== userId) : undefined;
  const organizerId = successorId ?? NO_ORGANIZER_ID;
  updateDocument(transaction, getMeetings().doc(meeting.id), { organizerId });
  for (const invite of invites) {
    // Labels come from the departing organizer's address book.
    updateDocument(transaction, getInvites().doc(invite.token), {
      inviterId: organizerId,
      label: undefined,
    });
  }
  if (!isOpen || successorId) return undefined;
  return closeMeeting(
    transaction,
    record,
    meeting.status === 'active' ? 'ended' : 'cancelled',
    now,
  );
}
