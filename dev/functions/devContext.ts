import { getFirestore } from 'firebase-admin/firestore';

import type { Settings } from '../../functions/src/config';
import type { ServerContext } from '../../functions/src/shared/context';
import { createRegionLoaders } from '../../functions/src/shared/regionLoaders';
import { LINK_ORIGIN } from '../emulatorSettings';

const DEV_SETTINGS: Settings = {
  HASH_SECRET: 'a-development-secret-that-protects-nothing',
  LINK_ORIGIN,
  APP_ID: 'app.nearly.mobile',
  APPLE_TEAM_ID: 'DEVTEAM000',
  APP_STORE_URL: 'https://store.example/nearly',
  ANDROID_CERT_FINGERPRINTS: [Array(32).fill('00').join(':')],
  SUPPORT_EMAIL: 'support@nearly.example',
  DAILY_CODE_LIMIT: 5_000,
  DAILY_INVITATION_LIMIT: 10_000,
};

async function addToOutbox(collectionName: string, message: object): Promise<void> {
  await getFirestore()
    .collection(collectionName)
    .add({ ...message, sentAt: new Date() });
}

/** The senders write to collections that the dev panel shows as an inbox. */
export function createDevContext(regionDirectory: string): ServerContext {
  return {
    settings: DEV_SETTINGS,
    smsSender: { send: (phone, text) => addToOutbox('devSmsOutbox', { phone, text }) },
    pushSender: { send: (token, payload) => addToOutbox('devPushOutbox', { token, payload }) },
    getNow: Date.now,
    ...createRegionLoaders(regionDirectory),
  };
}
