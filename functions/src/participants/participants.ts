import { randomBytes } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '../../../domain/errors';
import type { Invite } from '../../../domain/invite';
import { MAX_PARTICIPANT_COUNT } from '../../../domain/limits';
import type { Meeting } from '../../../domain/meeting';
import { getRemainingCapacity, type Participant } from '../../../domain/participant';
import { getPhoneSuffix } from '../../../domain/phoneNumber';
import { normalizeText } from '../../../domain/text';
import type { User } from '../../../domain/user';
import { createNotJoinedRefusal } from '../meetings/access';
import { readMeeting } from '../meetings/meetingRecord';
import { getInvites, getParticipants } from '../shared/collections';
import {
  readDocument,
  readDocuments,
  runTransaction,
  updateDocument,
  type Changes,
} from '../shared/database';

const INVITE_TOKEN_BYTE_COUNT = 12;

export function getPublicProfile(user: User): Pick<Participant, 'displayName' | 'avatarColor'> {
  return {
    displayName: user.displayName && normalizeText(user.displayName),
    avatarColor: user.avatarColor,
  };
}

export function getJoinedFields(user: User): Partial<Participant> {
  return { state: 'joined', userId: user.id, ...getPublicProfile(user) };
}

export function assertCapacity(participants: Participant[], additionalCount: number): void {
  const remainingCapacity = getRemainingCapacity(participants);
  if (additionalCount > remainingCapacity) {
    throw new RefusalError(
      'meeting-full',
      `additionalCount (${additionalCount}) exceeds remainingCapacity (${remainingCapacity}); ` +
        `a meeting has at most ${MAX_PARTICIPANT_COUNT} participants`,
    );
  }
}

/** Creates a participant row with its invite. The row reveals nothing about an existing account. */
export function addParticipant(
  transaction: Transaction,
  meeting: Meeting,
  { phone, label }: Pick<Invite, 'phone' | 'label'>,
  now: number,
  fields: Partial<Participant> = {},
): Invite {
  const reference = getParticipants(meeting.id).doc();
  transaction.create(reference, {
    id: reference.id,
    meetingId: meeting.id,
    state: 'invited',
    phoneSuffix: getPhoneSuffix(phone),
    travelMode: 'drive',
    sharing: false,
    isPaused: false,
    arrived: false,
    invitedAt: now,
    ...fields,
  });

  const invite: Invite = {
    token: randomBytes(INVITE_TOKEN_BYTE_COUNT).toString('hex'),
    meetingId: meeting.id,
    participantId: reference.id,
    inviterId: meeting.organizerId,
    phone,
    label,
    expiresAt: meeting.expiresAt,
  };
  transaction.create(getInvites().doc(invite.token), invite);
  return invite;
}

export async function readJoinedParticipant(
  meetingId: string,
  userId: string,
): Promise<Participant> {
  const query = getParticipants(meetingId).where('userId', '==', userId).limit(1);
  const [participant] = await readDocuments(query);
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
