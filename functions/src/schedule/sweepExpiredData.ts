import { getFirestore } from 'firebase-admin/firestore';

import { fixSchema } from '../../../domain/fix';
import { FIX_RETENTION_MS } from '../../../domain/limits';
import { DAY_MS } from '../../../domain/time';
import { completeDeletion } from '../accounts/deleteAccount';
import {
  getDeletionRequests,
  getErrorLogs,
  getRateCounters,
  getVerificationCodes,
} from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { runTransaction } from '../shared/database';
import { deleteInPages, processInPages } from '../shared/paging';
import { deletePosition } from '../sharing/shares';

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

/** Deletes old positions, codes, counters and logs, and finishes interrupted account deletions. */
export async function sweepExpiredData(context: ServerContext, now: number): Promise<void> {
  await sweepPositions(now);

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
