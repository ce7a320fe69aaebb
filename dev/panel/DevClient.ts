import { initializeApp } from 'firebase/app';
import {
  addDoc,
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  type Firestore,
} from 'firebase/firestore/lite';

import { etaSchema, type Eta } from '../../domain/eta';
import type { NotificationPayload } from '../../domain/notification';
import { PROJECT_ID, type EmulatorAddress } from '../emulatorSettings';

const INBOX_MESSAGE_COUNT = 12;
const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 240;

export type InboxMessage = { id: string; sentAt: number } & (
  { phone: string; text: string } | { token: string; payload: NotificationPayload }
);

/** The dev panel's access to the Firestore emulator, whose `owner` token bypasses the rules. */
export class DevClient {
  private readonly firestore: Firestore;

  constructor(readonly address: EmulatorAddress) {
    this.firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'dev-panel'));
    connectFirestoreEmulator(this.firestore, address.host, address.ports.firestore, {
      mockUserToken: 'owner',
    });
  }

  /** The latest SMS and pushes to anyone, newest first. */
  async listMessages(): Promise<InboxMessage[]> {
    const snapshots = await Promise.all(
      ['devSmsOutbox', 'devPushOutbox'].map((name) =>
        getDocs(
          query(
            collection(this.firestore, name),
            orderBy('sentAt', 'desc'),
            limit(INBOX_MESSAGE_COUNT),
          ),
        ),
      ),
    );
    return snapshots
      .flatMap((snapshot) => snapshot.docs)
      .map(
        (message) =>
          ({
            ...message.data(),
            id: message.id,
            sentAt: message.get('sentAt').toMillis(),
          }) as InboxMessage,
      )
      .sort((first, second) => second.sentAt - first.sentAt);
  }

  async readEta(meetingId: string, userId: string): Promise<Eta | undefined> {
    const snapshot = await getDoc(doc(this.firestore, 'meetings', meetingId, 'etas', userId));
    return etaSchema.optional().parse(snapshot.data());
  }

  /** Asks `npm run dev` for its live demo meeting and returns the meeting's id. */
  async requestDemo(shouldRestart: boolean): Promise<string> {
    const request = await addDoc(collection(this.firestore, 'devDemoRequests'), { shouldRestart });
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      const meetingId = (await getDoc(request)).get('meetingId');
      if (meetingId) return meetingId;
    }
    throw new Error('the demo did not answer; check the output of npm run dev');
  }
}
