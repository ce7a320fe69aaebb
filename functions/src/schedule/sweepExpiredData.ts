import { getFirestore } from 'firebase-admin/firestore';

import { fixSchema } from '../../../domain/fix';
import { FIX_RETENTION_MS } from '../../../domain/limits';
import { DAY_MS } from '../../../domain/time';
import { completeDeletion } from '../accounts/deleteAccount';
import { changeMeeting } from '../meetings/meetingRecord';
import {
  getDeletionRequests,
  getErrorLogs,
  getInvites,
  getMeetings,
  getParticipants,
  getRateCounters,
  getVerificationCodes,
} from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { runTransaction } from '../shared/database';
import { deleteInPages, processInPages } from '../shared/paging';
import { deletePosition } from '../sharing/shares';

/** Until then, the meeting's links say that it is over rather than unknown. */
const ORPHANED_MEETING_RETENTION_MS = 7 * DAY_MS;

async function sweepPositions(now: number): Promise<void> {
  const oldFixes = getFirestore()
    .collectionGroup('fixes')
    .where('recordedAt', '<', new Date(now - FIX_RETENTION_MS))
    .orderBy('recordedAt');
  await processInPages(oldFixes, (snapshot) =>
    runTransaction(async (transaction) => {
      const { updateTime } = await transaction.get(snapshot.ref);
      const { meetingId, userId } = fixSchema.parse(snapshot.data());
      if (updateTime?.isEqual(snapshot.updateTime)) deletePosition(transaction, meetingId, userId);
    }),
  );

  // A backstop for an ETA that has outlived its fix.
  await deleteInPages(
    getFirestore()
      .collectionGroup('etas')
      .where('computedAt', '<', new Date(now - DAY_MS))
      .orderBy('computedAt'),
  );
}

/** Deletes closed meetings that nobody can read, because everyone left or deleted their account. */
async function sweepOrphanedMeetings(now: number): Promise<void> {
  const orphanedMeetings = getMeetings()
    .where('joinedUserIds', '==', [])
    .where('expiresAt', '<=', new Date(now - ORPHANED_MEETING_RETENTION_MS))
    .orderBy('expiresAt');
  await processInPages(orphanedMeetings, ({ id, ref }) =>
    changeMeeting(id, (transaction, { participants, invites }) => {
      for (const { token } of invites) transaction.delete(getInvites().doc(token));
      for (const participant of participants)
        transaction.delete(getParticipants(id).doc(participant.id));
      transaction.delete(ref);
    }),
  );
}

/** Deletes data past its retention time, and finishes interrupted account deletions. */
export async function sweepExpiredData(context: ServerContext, now: number): Promise<void> {
  await sweepPositions(now);
  await sweepOrphanedMeetings(now);

  await processInPages(getDeletionRequests().where('status', '==', 'pending'), (snapshot) =>
    completeDeletion(context, snapshot.data(), now),
  );

  const expiringCollections = [
    getVerificationCodes(),
    getRateCounters(),
    getErrorLogs(),
    getDeletionRequests(),
  ];
  for (const collection of expiringCollections) {
    await deleteInPages(collection.where('expiresAt', '<=', new Date(now)).orderBy('expiresAt'));
  }
}
