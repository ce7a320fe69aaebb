import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { DeviceStatus, LocationAccess, Reminder } from '../../app/device/device';
import type { PermissionState } from '../../app/device/permission';
import region from '../../region/dist/region.json';
import { offsetCoordinates } from '../simulation/offsetCoordinates';
import type { Waypoint } from '../simulation/routeTravel';

export interface Simulation extends DeviceStatus {
  locationAccess: LocationAccess;
  backgroundPermission: PermissionState;
  contactsPermission: PermissionState | 'limited';
  notificationPermission: PermissionState;
  /** How the simulated user answers each system prompt. */
  promptResult: PermissionState;
  position: Waypoint;
  accuracyM: number;
  /** False imitates a battery saver that suspends the location task. */
  isDeliveringPositions: boolean;
  /** Consumed one per second. */
  waypoints: Waypoint[];
  contactCount: number;
  isTracking: boolean;
  reminders: Reminder[];
  pushToken: string;
  /** The last thing that the app asked the system to open. */
  openedTarget?: string;
}

/** The state of the simulated phone. Session storage makes each browser tab its own phone. */
export const simulation = createStore<Simulation>()(
  persist(
    (): Simulation => ({
      isOnline: true,
      isForeground: true,
      locationAccess: 'granted',
      backgroundPermission: 'granted',
      contactsPermission: 'granted',
      notificationPermission: 'granted',
      promptResult: 'granted',
      position: offsetCoordinates(region.center, { northM: 1_800, eastM: 1_900 }),
      accuracyM: 10,
      isDeliveringPositions: true,
      waypoints: [],
      contactCount: 40,
      isTracking: false,
      reminders: [],
      pushToken: `browser:${Math.random().toString(36).slice(2)}`,
    }),
    { name: 'simulation', storage: createJSONStorage(() => sessionStorage) },
  ),
);
