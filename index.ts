import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './app/App';
import { createFirebaseBackend } from './app/backend/createFirebaseBackend';
import { createFirebaseClients } from './app/backend/firebaseClients';
import { createPhonePersistence } from './app/backend/phonePersistence';
import { parseAppConfig } from './app/config';
import { createServices } from './app/createServices';
import { createPhoneDevice } from './app/device/createPhoneDevice';
import { reportUncaughtErrors } from './app/errors/reportUncaughtErrors';
import region from './region/dist/region.json';

const config = parseAppConfig(Constants.expoConfig?.extra?.settings);
const device = createPhoneDevice();
const firebaseClients = createFirebaseClients(
  {
    projectId: config.FIREBASE_PROJECT_ID,
    apiKey: config.FIREBASE_API_KEY,
    appId: config.FIREBASE_APP_ID,
  },
  createPhonePersistence(device.storage),
);

// This defines the location task, which the system may run without ever mounting <App>.
const services = createServices({
  device,
  backend: createFirebaseBackend(firebaseClients),
  region,
  linkOrigin: config.LINK_ORIGIN,
});
reportUncaughtErrors(services.errorReporter);

registerRootComponent(() => createElement(App, { services }));
