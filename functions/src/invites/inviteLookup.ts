import type { CallableInput } from '../../../domain/callables';
import { RefusalError } from '../../../domain/errors';
import type { Invite } from '../../../domain/invite';
import type { User } from '../../../domain/user';
import type { MeetingRecord } from '../meetings/meetingRecord';
import { getInvites } from '../shared/collections';
import { readDocument, readDocuments } from '../shared/database';

type InviteKey = CallableInput<'getInvite'>;

async function findInvite(phone: string, key: InviteKey): Promise<Invite | undefined> {
  if ('inviteToken' in key) return readDocument(getInvites().doc(key.inviteToken));
  const [invite] = await readDocuments(
    getInvites().where('meetingId', '==', key.meetingId).where('phone', '==', phone),
  );
  return invite;
}

/** A token alone grants nothing: the invite must be for the user's own number. */
export async function readOwnInvite(user: User, key: InviteKey): Promise<Invite> {
  const invite = await findInvite(user.phone, key);
  if (!invite) throw new RefusalError('invite-unknown', 'no invite matches the input');
  if (invite.phone !== user.phone) {
    throw new RefusalError('invite-other-number', "inviteToken is not for the caller's number");
  }
  if (invite.isRemoved) throw new RefusalError('invite-removed', 'the caller was removed');
  return invite;
}

export function getParticipantInvite({ invites }: MeetingRecord, participantId: string): Invite {
  const invite = invites.find((candidate) => candidate.participantId === participantId);
  if (!invite) {
    throw new RefusalError('participant-unknown', `participantId (${participantId}) has no invite`);
  }
  return invite;
}
