import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationService } from './device';
import { toPermissionState } from './permission';
import { toPosition } from './toPosition';
import { BRAND_COLORS } from '../../domain/brand';

const TASK_NAME = 'share-location';
const UPDATE_INTERVAL_MS = 2_000;

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: UPDATE_INTERVAL_MS,
  // A distance filter would suppress the updates of someone who stands still.
  distanceInterval: 0,
  // Android's dialog backgrounds the app, and each return would request a position again.
  mayShowUserSettingsDialog: false,
};

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  ...UPDATE_OPTIONS,
  // iOS does not resume paused updates while the app is in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your location',
    notificationBody: 'People in your meeting can see where you are. Tap to open Nearly and pause.',
    notificationColor: BRAND_COLORS.action,
  },
};

export const expoLocation: LocationService = {
  async getAccess() {
    // With location services off, iOS reports the app's permission as denied.
    if (!(await Location.hasServicesEnabledAsync())) return 'services-off';
    const permission = await Location.getForegroundPermissionsAsync();
    const isApproximate =
      permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
    return permission.granted && isApproximate ? 'approximate' : toPermissionState(permission);
  },

  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async getBackgroundPermission() {
    return toPermissionState(await Location.getBackgroundPermissionsAsync());
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  setTrackingHandler(handlePositions) {
    // A call that reports an error has no locations; the handler still checks for expiry.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      TASK_NAME,
      ({ data }) => handlePositions((data?.locations ?? []).map(toPosition)),
    );
  },

  startTracking: () => Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS),
  stopTracking: () => Location.stopLocationUpdatesAsync(TASK_NAME),
  isTracking: () => Location.hasStartedLocationUpdatesAsync(TASK_NAME),

  async getCurrentPosition() {
    return toPosition(await Location.getCurrentPositionAsync(UPDATE_OPTIONS));
  },

  watchPosition(listener) {
    const subscription = Location.watchPositionAsync(
      UPDATE_OPTIONS,
      (location) => listener(toPosition(location)),
      // It rejects when access was just revoked, which a banner reports.
    ).catch(() => undefined);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
