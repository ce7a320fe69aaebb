import { randomUUID } from 'expo-crypto';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { IframeMapHost } from './IframeMapHost';
import { createSampleContacts } from './sampleContacts';
import { simulation } from './simulation';
import { subscribeToSystemEvent } from './systemEvents';
import type {
  Device,
  KeyValueStorage,
  LinkService,
  LocationService,
} from '../../app/device/device';
import { canPrompt } from '../../app/device/permission';
import type { Position } from '../../domain/fix';
import { SECOND_MS } from '../../domain/time';

type PermissionName = 'locationAccess' | `${'background' | 'contacts' | 'notification'}Permission`;

const { getState, setState } = simulation;

async function answerPrompt(name: PermissionName): Promise<void> {
  if (canPrompt(getState()[name])) setState({ [name]: getState().promptResult });
}

async function openTarget(openedTarget: string): Promise<void> {
  setState({ openedTarget });
}

function readPosition(): Position {
  const { position, accuracyM } = getState();
  return { ...position, accuracyM, recordedAt: Date.now() };
}

const storage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

const location: LocationService = {
  getAccess: async () => getState().locationAccess,
  requestPermission: () => answerPrompt('locationAccess'),
  getBackgroundPermission: async () => getState().backgroundPermission,
  requestBackgroundPermission: () => answerPrompt('backgroundPermission'),
  setTrackingHandler(handlePositions) {
    setInterval(() => {
      const { isTracking, isDeliveringPositions, locationAccess } = getState();
      const [position, ...waypoints] = getState().waypoints;
      if (position) setState({ position, waypoints });
      if (isTracking && isDeliveringPositions && locationAccess === 'granted')
        void handlePositions([readPosition()]);
    }, SECOND_MS);
  },
  startTracking: async () => void setState({ isTracking: true }),
  stopTracking: async () => void setState({ isTracking: false }),
  isTracking: async () => getState().isTracking,
  getCurrentPosition: async () => readPosition(),
  watchPosition(listener) {
    const timer = setInterval(() => listener(readPosition()), SECOND_MS);
    return () => clearInterval(timer);
  },
};

const links: LinkService = {
  subscribeToUrls(listener) {
    // Opening /invite/TOKEN in the browser is a cold start from that link.
    listener(window.location.href);
    window.history.replaceState(null, '', '/');
    return subscribeToSystemEvent('open-url', listener);
  },
  openUrl: openTarget,
  openDirections: (place, mode) => openTarget(`Directions to ${place.name} (${mode})`),
  openAppSettings: () => openTarget('App settings'),
  openLocationSettings: () => openTarget('Location settings'),
};

export function createBrowserDevice(): Device {
  return {
    storage,
    location,
    links,
    status: {
      observeStatus(listener) {
        function reportStatus(): void {
          listener({ isOnline: getState().isOnline, isForeground: getState().isForeground });
        }
        reportStatus();
        simulation.subscribe(reportStatus);
      },
    },
    contacts: {
      getPermission: async () => getState().contactsPermission,
      requestPermission: () => answerPrompt('contactsPermission'),
      extendLimitedAccess: async () => void setState({ contactsPermission: 'granted' }),
      async listContacts() {
        const { contactsPermission, contactCount } = getState();
        return createSampleContacts(contactsPermission === 'limited' ? 0 : contactCount);
      },
    },
    notifications: {
      getPermission: async () => getState().notificationPermission,
      requestPermission: () => answerPrompt('notificationPermission'),
      getPushToken: async () => getState().pushToken,
      replaceReminders: async (reminders) => void setState({ reminders }),
      // The browser receives no pushes; the dev panel lists them instead.
      setPushHandler: () => undefined,
      subscribeToTaps: (listener) => subscribeToSystemEvent('tap-notification', listener),
    },
    generateId: randomUUID,
    DateTimePicker: BrowserDateTimePicker,
    MapHost: IframeMapHost,
  };
}
