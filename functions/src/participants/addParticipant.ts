import { randomBytes } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '../../../domain/errors';
import type { Invite } from '../../../domain/invite';
import { MAX_PARTICIPANT_COUNT } from '../../../domain/limits';
import type { Meeting } from '../../../domain/meeting';
import { type Participant, getRemainingCapacity } from '../../../domain/participant';
import { getPhoneSuffix } from '../../../domain/phoneNumber';
import { getParticipants, getInvites } from '../shared/collections';

const INVITE_TOKEN_BYTE_COUNT = 12;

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
