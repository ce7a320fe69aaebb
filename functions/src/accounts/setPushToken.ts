import type { UserCall } from '../shared/callable';
import { getUsers } from '../shared/collections';
import { readDocuments, runTransaction, updateDocument } from '../shared/database';

/** A token belongs to one account at a time; `null` removes the caller's. */
export async function setPushToken({ user, input }: UserCall<'setPushToken'>): Promise<void> {
  const pushToken = input.pushToken ?? undefined;
  if (pushToken === user.pushToken) return;

  await runTransaction(async (transaction) => {
    const previousOwners = pushToken
      ? await readDocuments(getUsers().where('pushToken', '==', pushToken), transaction)
      : [];
    for (const owner of previousOwners) {
      updateDocument(transaction, getUsers().doc(owner.id), { pushToken: undefined });
    }
    updateDocument(transaction, getUsers().doc(user.id), { pushToken });
  });
}
