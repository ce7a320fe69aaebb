import { initializeApp, setLogLevel, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  /** For listeners. */
  firestore: Firestore;
  /** For writes: the full SDK would replay every position that was recorded offline. */
  liteFirestore: lite.Firestore;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // The SDK's warning about a failed write contains the document, and so a position.
  setLogLevel('error');
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app),
    firestore: getFirestore(app),
    liteFirestore: lite.getFirestore(app),
  };
}
