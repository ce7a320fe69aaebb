import type { Transaction } from 'firebase-admin/firestore';

import { createNotJoinedRefusal } from './access';
import type { Invite } from '../../../domain/invite';
import type { Meeting } from '../../../domain/meeting';
import type { Participant } from '../../../domain/participant';
import { getInvites, getMeetings, getParticipants } from '../shared/collections';
import {
  readDocument,
  readDocuments,
  runTransaction,
  updateDocument,
  type Changes,
} from '../shared/database';

export interface MeetingRecord {
  meeting: Meeting;
  participants: Participant[];
  invites: Invite[];
}

/** An unknown meeting is refused like someone else's, so that ids cannot be probed. */
export async function readMeeting(meetingId: string, transaction?: Transaction): Promise<Meeting> {
  const meeting = await readDocument(getMeetings().doc(meetingId), transaction);
  if (!meeting) throw createNotJoinedRefusal(meetingId);
  return meeting;
}

/** Runs `applyChange` in a transaction that has read the meeting, its participants and invites. */
export function changeMeeting<Result>(
  meetingId: string,
  applyChange: (transaction: Transaction, record: MeetingRecord) => Result,
): Promise<Result> {
  return runTransaction(async (transaction) => {
    const meeting = await readMeeting(meetingId, transaction);
    const [participants, invites] = await Promise.all([
      readDocuments(getParticipants(meetingId), transaction),
      readDocuments(getInvites().where('meetingId', '==', meetingId), transaction),
    ]);
    return applyChange(transaction, { meeting, participants, invites });
  });
}

/** Updates the meeting and keeps the expiry of its invite links equal to its own. */
export function writeMeetingChanges(
  transaction: Transaction,
  { meeting, invites }: MeetingRecord,
  changes: Changes<Meeting> & { expiresAt: number },
): void {
  updateDocument(transaction, getMeetings().doc(meeting.id), changes);
  if (changes.expiresAt === meeting.expiresAt) return;
  for (const invite of invites) {
    updateDocument(transaction, getInvites().doc(invite.token), { expiresAt: changes.expiresAt });
  }
}
