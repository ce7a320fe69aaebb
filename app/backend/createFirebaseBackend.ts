import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type DocumentSnapshot,
} from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

import type { Backend } from './backend';
import type { FirebaseClients } from './firebaseClients';
import { subscribeToQuery } from './firestoreQueries';
import { toRefusalError } from './requestErrors';
import { callableSchemas, type CallableOutput } from '../../domain/callables';
import { meetingSchema, type Meeting } from '../../domain/meeting';
import { SECOND_MS } from '../../domain/time';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

function parseMeeting(snapshot: DocumentSnapshot): Meeting {
  return meetingSchema.parse({ ...snapshot.data(), id: snapshot.id });
}

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  const { auth, functions, firestore, liteFirestore } = clients;

  async function restoreUserId(): Promise<string | undefined> {
    await auth.authStateReady();
    return auth.currentUser?.uid;
  }

  async function sendRequest<Result>(
    performRequest: (userId: string | undefined) => Promise<Result>,
  ): Promise<Result> {
    try {
      const request = restoreUserId().then(performRequest);
      return await pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
    } catch (error) {
      throw toRefusalError(error);
    }
  }

  return {
    restoreUserId,
    subscribeToUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid)),
    async signIn(customToken) {
      await sendRequest(() => signInWithCustomToken(auth, customToken));
    },
    signOut: () => signOut(auth),

    async callFunction(name, input) {
      const { data } = await sendRequest(() => httpsCallable(functions, name)(input));
      return callableSchemas[name].output.parse(data) as CallableOutput<typeof name>;
    },

    subscribeToQuery: (name, scopeId, observer) =>
      subscribeToQuery(clients, name, scopeId, observer),
    setListening: (isListening) =>
      isListening ? enableNetwork(firestore) : disableNetwork(firestore),

    async fetchMeeting(meetingId) {
      return parseMeeting(
        await sendRequest(() => getDoc(doc(liteFirestore, 'meetings', meetingId))),
      );
    },
    async fetchOpenMeetings(now) {
      const { docs: snapshots } = await sendRequest((userId) =>
        getDocs(
          query(
            collection(liteFirestore, 'meetings'),
            where('joinedUserIds', 'array-contains', userId),
            where('expiresAt', '>', new Date(now)),
            orderBy('expiresAt', 'desc'),
          ),
        ),
      );
      return snapshots.map(parseMeeting);
    },
    writeFix: (fix) =>
      sendRequest(() =>
        setDoc(doc(liteFirestore, 'meetings', fix.meetingId, 'fixes', fix.userId), {
          ...fix,
          recordedAt: new Date(fix.recordedAt),
        }),
      ),
    updateProfile: (profile) =>
      sendRequest((userId) => updateDoc(doc(liteFirestore, `users/${userId}`), profile)),
    saveGroup: (id, group) =>
      sendRequest((ownerId) =>
        setDoc(doc(liteFirestore, 'groups', id), {
          ...group,
          id,
          ownerId,
          updatedAt: serverTimestamp(),
        }),
      ),
    deleteGroup: (id) => sendRequest(() => deleteDoc(doc(liteFirestore, 'groups', id))),
  };
}
