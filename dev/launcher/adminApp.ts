import '../functions/disableMetadataProbe';

import { getApps, initializeApp } from 'firebase-admin/app';

import { getEmulatorProjectUrl, LOOPBACK_HOST, PROJECT_ID, type Ports } from '../emulatorSettings';

/** Points the Admin SDK of this process at the emulators. */
export function connectAdminApp(ports: Ports, projectId = PROJECT_ID): void {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.GCLOUD_PROJECT = projectId;
  if (getApps().length === 0) initializeApp({ projectId });
}

export async function clearDatabase(ports: Ports, projectId = PROJECT_ID): Promise<void> {
  const projectUrl = getEmulatorProjectUrl(ports, projectId);
  await fetch(`${projectUrl}/databases/(default)/documents`, { method: 'DELETE' });
}
