import type { ComponentType, Ref } from 'react';

import type { PermissionState } from './permission';
import type { TravelMode } from '../../domain/eta';
import type { Position } from '../../domain/fix';
import type { NotificationPayload } from '../../domain/notification';
import type { Place } from '../../domain/place';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Sharing needs `granted`; every other value names why it cannot work. */
export type LocationAccess = PermissionState | 'approximate' | 'services-off';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestPermission(): Promise<void>;
  getBackgroundPermission(): Promise<PermissionState>;
  requestBackgroundPermission(): Promise<void>;
  /** Must be called at start-up: the system may launch the app, without UI, for this handler. */
  setTrackingHandler(handlePositions: (positions: Position[]) => Promise<void>): void;
  /** Starts background updates and the tracking notification. Works only in the foreground. */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
  isTracking(): Promise<boolean>;
  getCurrentPosition(): Promise<Position>;
  /** Foreground updates, for display on this phone only. */
  watchPosition(listener: (position: Position) => void): Unsubscribe;
}

export interface DeviceContact {
  id: string;
  name: string;
  phoneNumbers: { number: string; label: string }[];
}

export interface ContactsService {
  /** `limited`: iOS shares only the contacts that the user picked. */
  getPermission(): Promise<PermissionState | 'limited'>;
  requestPermission(): Promise<void>;
  extendLimitedAccess(): Promise<void>;
  listContacts(): Promise<DeviceContact[]>;
}

export interface Reminder extends NotificationPayload {
  triggerAt: number;
}

export interface NotificationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<void>;
  /** `undefined` when this build or device cannot receive pushes. */
  getPushToken(): Promise<string | undefined>;
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Must be called at start-up: a push may launch the app, without UI, for this handler. */
  setPushHandler(handlePush: () => Promise<void>): void;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (meetingId: string) => void): Unsubscribe;
}

export interface LinkService {
  /** Also reports the URL that launched the app. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openDirections(place: Place, mode: TravelMode): Promise<void>;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export interface StatusService {
  /** Reports the current values and every change. */
  observeStatus(listener: (change: Partial<DeviceStatus>) => void): void;
}

export interface DateTimePickerProps {
  title: string;
  initialTime: number;
  onConfirm: (time: number) => void;
  onCancel: () => void;
}

export interface MapHostHandle {
  postMessage(message: string): void;
  /** Reads a byte range of the bundled tile archive. */
  readArchive(offset: number, length: number): Promise<Uint8Array>;
}

export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  onMessage: (message: string) => void;
  onError: () => void;
}

/** Everything that the app needs from the phone. */
export interface Device {
  storage: KeyValueStorage;
  status: StatusService;
  location: LocationService;
  contacts: ContactsService;
  notifications: NotificationService;
  links: LinkService;
  generateId: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapHost: ComponentType<MapHostProps>;
}
