import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { PROJECT_ID, type EmulatorAddress } from './emulatorSettings';
import { createFirebaseClients, type FirebaseClients } from '../app/backend/firebaseClients';

export function createEmulatorClients(
  { host, ports }: EmulatorAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const clients = createFirebaseClients(
    { projectId: PROJECT_ID, apiKey: 'unused' },
    persistence,
    appName,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  lite.connectFirestoreEmulator(clients.liteFirestore, host, ports.firestore);
  return clients;
}
