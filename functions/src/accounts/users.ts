import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '../../../domain/errors';
import type { User } from '../../../domain/user';
import { getUsers } from '../shared/collections';
import { readDocuments, updateDocument } from '../shared/database';

/** An ID token outlives its account by up to an hour. */
export function requireUser(user: User | undefined): User {
  if (!user) throw new RefusalError('account-deleted', 'the account of the ID token was deleted');
  return user;
}

export async function findUserByPhone(
  phone: string,
  transaction?: Transaction,
): Promise<User | undefined> {
  const [user] = await readDocuments(getUsers().where('phone', '==', phone).limit(1), transaction);
  return user;
}

/** Shows the meeting among the invitations on the user's Home. */
export async function addInvitedMeeting(userId: string, meetingId: string): Promise<void> {
  await getUsers()
    .doc(userId)
    .update({ invitedMeetingIds: FieldValue.arrayUnion(meetingId) });
}

export function removeInvitedMeeting(
  transaction: Transaction,
  userId: string,
  meetingId: string,
): void {
  updateDocument(transaction, getUsers().doc(userId), {
    invitedMeetingIds: FieldValue.arrayRemove(meetingId),
  });
}
