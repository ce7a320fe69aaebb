import Constants from 'expo-constants';
import isEqual from 'fast-deep-equal';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Region } from '../domain/region';
import { Session } from './auth/Session';
import type { Backend } from './backend/backend';
import { holdsPositions, LiveData } from './backend/LiveData';
import { ServerClock } from './backend/ServerClock';
import type { Device, DeviceStatus } from './device/device';
import { ErrorReporter } from './errors/ErrorReporter';
import { refreshRemindersAfterPush } from './notifications/reminders';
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

/** Catches up after a start, a reconnection or a return to the foreground. */
async function applyDeviceStatus(services: Services): Promise<void> {
  const { backend, status, clock, publisher, tracker, session } = services;
  const { isOnline, isForeground } = status.getState();
  // Left alone, the SDK can take many seconds to notice that its connection is dead or back.
  void backend.setListening(isOnline && isForeground);
  void tracker.refreshAccess();
  if (!isOnline || !session.state.userId) return;
  await publisher.sendPending();
  await (session.state.isSignOutPending ? session.finishSignOut() : clock.measureOffset());
}

/** The task's first callback can take a whole update interval; whichever is first is sent. */
async function publishFirstPosition({ device, publisher, shareStore }: Services): Promise<void> {
  if (!shareStore.isAwaitingFirstPosition()) return;
  const position = await device.location.getCurrentPosition().catch(() => undefined);
  if (position && shareStore.isAwaitingFirstPosition())
    await publisher.publishPositions([position]);
}

/** Wires the parts that must work with no UI mounted. */
async function connectServices(services: Services): Promise<void> {
  const { device, backend, status, clock, liveData, shareStore, publisher, tracker } = services;

  device.location.setTrackingHandler(async (positions) => {
    tracker.observePositions(positions);
    await publisher.publishPositions(positions);
    await tracker.reconcileTracking();
  });
  device.notifications.setPushHandler(() => refreshRemindersAfterPush(services));
  device.status.observeStatus((change) => status.setState(change));
  await services.restored;

  shareStore.store.subscribe((_state, previousState) => {
    void tracker.reconcileTracking();
    // In the background, a dropped share is the only sign that a meeting is over.
    const droppedIds = previousState.shares
      .map(({ meetingId }) => meetingId)
      .filter((meetingId) => !shareStore.findShare(meetingId));
    if (droppedIds.length > 0 && !status.getState().isForeground) {
      void liveData.eraseResults((name, id) => holdsPositions(name) && droppedIds.includes(id));
    }
  });
  tracker.store.subscribe(({ isTracking }, previousState) => {
    if (isTracking && !previousState.isTracking) void publishFirstPosition(services);
  });
  backend.subscribeToUserId(async (userId) => {
    await services.session.applyUserId(userId);
    if (userId) await Promise.all([clock.measureOffset(), services.errorReporter.sendPending()]);
  });
  status.subscribe((current, previous) => {
    if (!isEqual(current, previous)) void applyDeviceStatus(services);
  });
  await shareStore.refreshShares();
  await applyDeviceStatus(services);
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
