import type { Transaction } from 'firebase-admin/firestore';

import { writeMeetingChanges, type MeetingRecord } from './meetingRecord';
import { notifyGuests } from './notifyGuests';
import { createNotification } from '../../../domain/notification';
import { createCancellationSms } from '../../../domain/smsText';
import { removeInvitedMeeting } from '../accounts/users';
import { sendPush, sendSms } from '../messaging/delivery';
import { updateParticipant } from '../participants/participantRecord';
import { getUsers } from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { runTransaction } from '../shared/database';
import { processInPages } from '../shared/paging';
import { deletePosition } from '../sharing/shares';

/** Closes the meeting and purges every position. Pass the result to `announceClosure`. */
export function closeMeeting(
  transaction: Transaction,
  record: MeetingRecord,
  status: 'ended' | 'cancelled',
  now: number,
): MeetingRecord {
  const { meeting, participants } = record;
  const endedAt = Math.min(now, meeting.expiresAt);
  const changes = { status, endedAt, expiresAt: endedAt, shareIdByUserId: {} };
  writeMeetingChanges(transaction, record, changes);

  // Writing every row orders this transaction against those of changeParticipant.
  for (const participant of participants) {
    updateParticipant(transaction, participant, { sharing: false });
    if (participant.userId) deletePosition(transaction, meeting.id, participant.userId);
  }
  return { ...record, meeting: { ...meeting, ...changes } };
}

/** Withdraws the open invitations and, after a cancellation, tells the guests. */
export async function announceClosure(
  context: ServerContext,
  record: MeetingRecord,
  organizerName?: string,
): Promise<void> {
  const { meeting } = record;
  await processInPages(
    getUsers().where('invitedMeetingIds', 'array-contains', meeting.id),
    (user) =>
      runTransaction(async (transaction) => removeInvitedMeeting(transaction, user.id, meeting.id)),
  );
  if (meeting.status !== 'cancelled') return;

  const payload = createNotification('cancelled', meeting, 'This meeting was cancelled.');
  const smsText = createCancellationSms(organizerName, meeting);
  await notifyGuests(record, async ({ invite, user }) => {
    if (user?.pushToken) await sendPush(context, user, payload);
    // Only a number that received the invitation, so the invitation limits bound these too.
    else if (invite.sentAt !== undefined) await sendSms(context, invite.phone, smsText);
  });
}
