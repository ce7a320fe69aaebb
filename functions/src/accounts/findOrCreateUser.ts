import { completeDeletion } from './deleteAccount';
import { addInvitedMeeting, findUserByPhone } from './users';
import type { Invite } from '../../../domain/invite';
import { pickAvatarColor, type User } from '../../../domain/user';
import { getDeletionRequests, getInvites, getParticipants, getUsers } from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { readDocument, readDocuments, runTransaction, updateDocument } from '../shared/database';
import { processInPages } from '../shared/paging';

async function linkParticipant(userId: string, invite: Invite, now: number): Promise<void> {
  if (now >= invite.expiresAt) return;
  const reference = getParticipants(invite.meetingId).doc(invite.participantId);
  const isLinked = await runTransaction(async (transaction) => {
    const participant = await readDocument(reference, transaction);
    if (participant) updateDocument(transaction, reference, { userId });
    return participant !== undefined;
  });
  if (isLinked) await addInvitedMeeting(userId, invite.meetingId);
}

function createUser(phone: string, now: number): Promise<User> {
  return runTransaction(async (transaction) => {
    const concurrentlyCreatedUser = await findUserByPhone(phone, transaction);
    if (concurrentlyCreatedUser) return concurrentlyCreatedUser;

    const reference = getUsers().doc();
    const user: User = {
      id: reference.id,
      phone,
      avatarColor: pickAvatarColor(reference.id),
      invitedMeetingIds: [],
      createdAt: now,
    };
    transaction.create(reference, user);
    return user;
  });
}

/** Returns the account of `phone`. A new one is linked to the invitations sent to that number. */
export async function findOrCreateUser(
  context: ServerContext,
  phone: string,
  now: number,
): Promise<User> {
  const existingUser = await findUserByPhone(phone);
  if (existingUser) return existingUser;

  // An unfinished deletion would hand the previous account's meetings to the new one.
  for (const request of await readDocuments(getDeletionRequests().where('phone', '==', phone))) {
    await completeDeletion(context, request, now);
  }

  const user = await createUser(phone, now);
  await processInPages(getInvites().where('phone', '==', phone), (snapshot) =>
    linkParticipant(user.id, snapshot.data(), now),
  );
  return user;
}
