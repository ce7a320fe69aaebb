import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Region } from '../domain/region';
import { Session } from './auth/Session';
import type { Backend } from './backend/backend';
import { LiveData } from './backend/LiveData';
import { ServerClock } from './backend/ServerClock';
import { connectServices } from './connectServices';
import type { Device, DeviceStatus } from './device/device';
import { ErrorReporter } from './errors/ErrorReporter';
import { LocationPublisher } from './sharing/LocationPublisher';
import { LocationTracker } from './sharing/LocationTracker';
import { ShareStore } from './sharing/ShareStore';
import type { PersistedStore } from './storage/PersistedStore';
import {
  createAccountPreferences,
  createDevicePreferences,
  type AccountPreferences,
  type DevicePreferences,
} from './storage/preferences';

/** What an entry point hands in. */
interface Environment {
  device: Device;
  backend: Backend;
  region: Region;
  /** The https origin of invite links. */
  linkOrigin: string;
}

export interface Services extends Environment {
  status: StoreApi<DeviceStatus>;
  clock: ServerClock;
  liveData: LiveData;
  shareStore: ShareStore;
  publisher: LocationPublisher;
  tracker: LocationTracker;
  session: Session;
  errorReporter: ErrorReporter;
  devicePreferences: PersistedStore<DevicePreferences>;
  accountPreferences: PersistedStore<AccountPreferences>;
  /** Resolves when all stored state has been read. It needs no connection. */
  restored: Promise<unknown>;
}

export function createServices(environment: Environment): Services {
  const { device, backend } = environment;
  const { storage } = device;

  const status = createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: false }));
  const clock = new ServerClock(storage, backend);
  const liveData = new LiveData(storage, backend);
  const shareStore = new ShareStore(device, clock);
  const publisher = new LocationPublisher(backend, clock, shareStore);
  const tracker = new LocationTracker(device.location, status, shareStore);
  const devicePreferences = createDevicePreferences(storage);
  const accountPreferences = createAccountPreferences(storage);
  const errorReporter = new ErrorReporter(storage, backend, {
    platform: Platform.OS,
    appVersion: Constants.expoConfig?.version,
  });
  const session = new Session({
    storage,
    backend,
    shareStore,
    publisher,
    eraseAccountData: () =>
      Promise.all([
        liveData.eraseResults(() => true),
        accountPreferences.resetState(),
        errorReporter.resetState(),
        device.notifications.replaceReminders([]),
      ]),
  });

  const stores = {
    clock,
    shareStore,
    session,
    errorReporter,
    devicePreferences,
    accountPreferences,
  };
  const restored = Promise.all(Object.values(stores).map((store) => store.restored));
  const services = { ...environment, ...stores, status, liveData, publisher, tracker, restored };
  void connectServices(services);
  return services;
}
