import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { logFailure } from './logging';

export const PAGE_SIZE = 250;

/**
 * Calls `processDocument` for every match of `query`, one page at a time. A failure is logged
 * and does not stop the rest. Returns the number of failures.
 */
export async function processInPages<Model>(
  query: Query<Model>,
  processDocument: (snapshot: QueryDocumentSnapshot<Model>) => Promise<unknown>,
): Promise<number> {
  let failureCount = 0;
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs: snapshots } = await pageQuery.get();
    await Promise.all(
      snapshots.map(async (snapshot) => {
        try {
          await processDocument(snapshot);
        } catch (error) {
          failureCount += 1;
          logFailure(`processing a document in ${snapshot.ref.parent.id}`, error);
        }
      }),
    );
    if (snapshots.length < PAGE_SIZE) return failureCount;
    pageQuery = pageQuery.startAfter(snapshots.at(-1));
  }
}

/** Returns the number of documents that could not be deleted. */
export function deleteInPages(query: Query<unknown>): Promise<number> {
  // The precondition spares a document that was rewritten after the query matched it.
  return processInPages(query, ({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime }));
}
