import type { Transaction } from 'firebase-admin/firestore';

import type { Meeting } from '../../../domain/meeting';
import type { Participant } from '../../../domain/participant';
import { createNotJoinedRefusal } from '../meetings/access';
import { readMeeting } from '../meetings/meetingRecord';
import { getParticipants } from '../shared/collections';
import {
  readDocument,
  readDocuments,
  runTransaction,
  updateDocument,
  type Changes,
} from '../shared/database';

export async function findParticipant(
  meetingId: string,
  userId: string,
): Promise<Participant | undefined> {
  const query = getParticipants(meetingId).where('userId', '==', userId).limit(1);
  const [participant] = await readDocuments(query);
  return participant;
}

export async function readJoinedParticipant(
  meetingId: string,
  userId: string,
): Promise<Participant> {
  const participant = await findParticipant(meetingId, userId);
  if (participant?.state !== 'joined') throw createNotJoinedRefusal(meetingId);
  return participant;
}

/**
 * Runs `applyChange` in a transaction that locks one participant row and not the meeting, so
 * that 20 people can act at once. The meeting is read after the lock is taken; since closing a
 * meeting writes every row, it cannot close unnoticed before this transaction commits.
 */
export function changeParticipant<Result>(
  meetingId: string,
  participantId: string,
  applyChange: (transaction: Transaction, participant: Participant, meeting: Meeting) => Result,
): Promise<Result> {
  return runTransaction(async (transaction) => {
    const reference = getParticipants(meetingId).doc(participantId);
    const participant = await readDocument(reference, transaction);
    if (!participant) throw createNotJoinedRefusal(meetingId);
    return applyChange(transaction, participant, await readMeeting(meetingId));
  });
}

export function updateParticipant(
  transaction: Transaction,
  { meetingId, id }: Participant,
  changes: Changes<Participant>,
): void {
  updateDocument(transaction, getParticipants(meetingId).doc(id), changes);
}
