import { FieldValue } from 'firebase-admin/firestore';

import { deliverInvite } from './deliverInvite';
import { getParticipantInvite } from './inviteLookup';
import { RefusalError } from '../../../domain/errors';
import { MINUTE_MS } from '../../../domain/time';
import { assertOpen, assertOrganizer } from '../meetings/access';
import { changeMeeting } from '../meetings/meetingRecord';
import type { UserCall } from '../shared/callable';
import { getInvites } from '../shared/collections';
import { updateDocument } from '../shared/database';

/** A second call within this time is taken as a retry of the first. */
const RETRY_WINDOW_MS = MINUTE_MS;

export async function resendInvite(call: UserCall<'resendInvite'>): Promise<void> {
  const { context, user, now } = call;
  const { meetingId, participantId } = call.input;

  const delivery = await changeMeeting(meetingId, (transaction, record) => {
    const { meeting, participants } = record;
    assertOrganizer(meeting, user.id);
    assertOpen(meeting, now);
    const invite = getParticipantInvite(record, participantId);
    const state = participants.find(({ id }) => id === participantId)?.state;
    if (state !== 'invited') {
      throw new RefusalError('invite-answered', `state (${state}) must be invited`);
    }
    if (invite.resentAt !== undefined && now - invite.resentAt < RETRY_WINDOW_MS) return undefined;
    updateDocument(transaction, getInvites().doc(invite.token), { resentAt: now });
    return { meeting, invite };
  });
  if (!delivery) return;

  try {
    await deliverInvite(context, user, delivery.meeting, delivery.invite);
  } catch (error) {
    await getInvites().doc(delivery.invite.token).update({ resentAt: FieldValue.delete() });
    throw error;
  }
}
