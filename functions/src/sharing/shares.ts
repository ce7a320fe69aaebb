import type { Transaction } from 'firebase-admin/firestore';

import { getEtas, getFixes, getMeetings } from '../shared/collections';
import { updateDocument } from '../shared/database';

/** Deletes the user's fix and ETA; the route in an ETA reveals the position too. */
export function deletePosition(transaction: Transaction, meetingId: string, userId: string): void {
  transaction.delete(getFixes(meetingId).doc(userId));
  transaction.delete(getEtas(meetingId).doc(userId));
}

/** Ends the user's current share, with its position, and starts `shareId` if there is one. */
export function replaceShare(
  transaction: Transaction,
  meetingId: string,
  userId: string,
  shareId: string | undefined,
): void {
  deletePosition(transaction, meetingId, userId);
  updateDocument(transaction, getMeetings().doc(meetingId), {
    [`shareIdByUserId.${userId}`]: shareId,
  });
}
