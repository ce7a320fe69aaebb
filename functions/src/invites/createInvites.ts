import { deliverInvite } from './deliverInvite';
import type { CallableOutput } from '../../../domain/callables';
import { RefusalError } from '../../../domain/errors';
import { mergeByPhone } from '../../../domain/group';
import type { Invite, InviteResult } from '../../../domain/invite';
import type { Meeting } from '../../../domain/meeting';
import { assertCountryAllowed } from '../limits/allowedCountries';
import { assertOpen, assertOrganizer } from '../meetings/access';
import { changeMeeting } from '../meetings/meetingRecord';
import { addParticipant, assertCapacity } from '../participants/addParticipant';
import type { UserCall } from '../shared/callable';
import { getInvites } from '../shared/collections';
import { logFailure } from '../shared/logging';

interface StoredInvites {
  meeting: Meeting;
  entries: { invite: Invite; isNew: boolean }[];
}

function storeInvites({ user, input, now }: UserCall<'createInvites'>): Promise<StoredInvites> {
  return changeMeeting(input.meetingId, (transaction, { meeting, participants, invites }) => {
    assertOrganizer(meeting, user.id);
    assertOpen(meeting, now);

    const entries = mergeByPhone(input.invitees).map((invitee) => {
      const storedInvite = invites.find(({ phone }) => phone === invitee.phone);
      if (storedInvite && !storedInvite.isRemoved) return { invite: storedInvite, isNew: false };
      // Inviting a removed number again issues a new link; the old one remains invalid.
      if (storedInvite) transaction.delete(getInvites().doc(storedInvite.token));
      return { invite: addParticipant(transaction, meeting, invitee, now), isNew: true };
    });
    // Throwing discards the writes above.
    assertCapacity(participants, entries.filter(({ isNew }) => isNew).length);
    return { meeting, entries };
  });
}

function describeFailure(error: unknown): Pick<InviteResult, 'status' | 'retryAfterMs'> {
  if (!(error instanceof RefusalError)) logFailure('deliverInvite', error);
  return error instanceof RefusalError && error.reason === 'rate-limited'
    ? { status: 'limited', retryAfterMs: error.retryAfterMs }
    : { status: 'failed' };
}

export async function createInvites(
  call: UserCall<'createInvites'>,
): Promise<CallableOutput<'createInvites'>> {
  const { context, user, input } = call;
  for (const { phone } of input.invitees) assertCountryAllowed(context, phone);
  const { meeting, entries } = await storeInvites(call);

  const results = entries.map(async ({ invite, isNew }): Promise<InviteResult> => {
    const { phone, participantId } = invite;
    if (!isNew) return { phone, participantId, status: 'duplicate' };
    try {
      await deliverInvite(context, user, meeting, invite);
      return { phone, participantId, status: 'sent' };
    } catch (error) {
      return { phone, participantId, ...describeFailure(error) };
    }
  });
  return { results: await Promise.all(results) };
}
