import type { DocumentData } from 'firebase-admin/firestore';

import { getPublicProfile } from '../participants/profileFields';
import { getMeetings, getParticipants, getUsers } from '../shared/collections';
import { readDocument, runTransaction, updateDocument } from '../shared/database';
import { processInPages } from '../shared/paging';

export function hasProfileChanged(before: DocumentData, after: DocumentData): boolean {
  return before.displayName !== after.displayName || before.avatarColor !== after.avatarColor;
}

/** Copies the user's name and colour to their rows in open meetings. */
export async function propagateProfile(userId: string, now: number): Promise<void> {
  const openMeetings = getMeetings()
    .where('joinedUserIds', 'array-contains', userId)
    .where('expiresAt', '>', new Date(now))
    .orderBy('expiresAt', 'desc');

  const failureCount = await processInPages(openMeetings, (meeting) =>
    // Events arrive out of order, or after a deletion, so the profile is read again.
    runTransaction(async (transaction) => {
      const user = await readDocument(getUsers().doc(userId), transaction);
      const rows = await transaction.get(getParticipants(meeting.id).where('userId', '==', userId));
      if (!user) return;
      for (const row of rows.docs) updateDocument(transaction, row.ref, getPublicProfile(user));
    }),
  );
  // The trigger is retried only if it throws.
  if (failureCount > 0) throw new Error(`failureCount (${failureCount}) must be 0`);
}
