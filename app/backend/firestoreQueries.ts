import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';

import {
  DOCUMENT_SCHEMAS,
  type DocumentByQuery,
  type QueryName,
  type QueryObserver,
} from './backend';
import type { FirebaseClients } from './firebaseClients';
import { toRefusalError } from './requestErrors';
import type { Unsubscribe } from '../device/device';

const MAX_LISTED_MEETING_COUNT = 200;

// Offline, the SDK reports its empty in-memory cache as a result. Those snapshots are skipped,
// and a metadata change signals that the server has confirmed one.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createQuery(
  { firestore, auth }: FirebaseClients,
  name: QueryName,
  scopeId: string,
): Query {
  switch (name) {
    case 'meetings':
      return query(
        collection(firestore, 'meetings'),
        where('joinedUserIds', 'array-contains', scopeId),
        orderBy('expiresAt', 'desc'),
        limit(MAX_LISTED_MEETING_COUNT),
      );
    case 'groups':
      return query(collection(firestore, 'groups'), where('ownerId', '==', scopeId));
    case 'invites':
      return query(
        collection(firestore, 'invites'),
        where('meetingId', '==', scopeId),
        where('inviterId', '==', auth.currentUser?.uid ?? null),
      );
    default:
      return collection(firestore, 'meetings', scopeId, name);
  }
}

/**
 * The SDK holds changes until the server marks a consistent point, which may not follow a change
 * that revokes a listener, such as the end of a meeting. Any new query produces that mark.
 */
function flushBufferedChanges(clients: FirebaseClients): void {
  const ownGroups = createQuery(clients, 'groups', clients.auth.currentUser?.uid ?? '');
  getDocsFromServer(query(ownGroups, limit(1))).catch(() => undefined);
}

export function subscribeToQuery<Name extends QueryName>(
  clients: FirebaseClients,
  name: Name,
  scopeId: string,
  observer: QueryObserver<DocumentByQuery[Name]>,
): Unsubscribe {
  function parseSnapshot(snapshot: DocumentSnapshot): DocumentByQuery[Name] {
    return DOCUMENT_SCHEMAS[name].parse({ ...snapshot.data(), id: snapshot.id });
  }

  function handleError(error: unknown): void {
    observer.onError(toRefusalError(error));
    flushBufferedChanges(clients);
  }

  if (name === 'user') {
    return onSnapshot(doc(clients.firestore, 'users', scopeId), LISTEN_OPTIONS, {
      next(snapshot) {
        if (snapshot.metadata.fromCache) return;
        observer.onDocuments(snapshot.exists() ? [parseSnapshot(snapshot)] : []);
      },
      error: handleError,
    });
  }

  const documentById = new Map<string, DocumentByQuery[Name]>();
  return onSnapshot(createQuery(clients, name, scopeId), LISTEN_OPTIONS, {
    next(snapshot) {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') documentById.delete(change.doc.id);
        else documentById.set(change.doc.id, parseSnapshot(change.doc));
      }
      if (!snapshot.metadata.fromCache) observer.onDocuments([...documentById.values()]);
    },
    error: handleError,
  });
}
