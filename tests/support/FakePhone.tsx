import { useImperativeHandle, useLayoutEffect } from 'react';
import { Button } from 'react-native';

import { FakeBackend } from './FakeBackend';
import { createPosition, REGION } from './fixtures';
import { createServices, type Services } from '../../app/createServices';
import type {
  Device,
  DeviceContact,
  DeviceStatus,
  LocationAccess,
  MapHostProps,
  Reminder,
} from '../../app/device/device';
import { canPrompt, type PermissionState } from '../../app/device/permission';
import { createMemoryStorage } from '../../dev/simulation/memoryStorage';
import type { Position } from '../../domain/fix';
import type { AppMessage, PageMessage } from '../../map-page/protocol';

type PermissionName = 'location' | 'background' | 'contacts' | 'notifications';

/** A phone whose storage, permissions and tracking registration outlive the app's process. */
export class FakePhone {
  backend = new FakeBackend();
  services!: Services;
  storedValues = new Map<string, string>();
  status: DeviceStatus = { isOnline: true, isForeground: true };
  permissions = {
    location: 'granted' as LocationAccess,
    background: 'granted' as PermissionState,
    contacts: 'granted' as PermissionState | 'limited',
    notifications: 'granted' as PermissionState,
  };
  promptResult: PermissionState = 'granted';
  /** What the app asked of the system, such as `prompt location` or `start tracking`. */
  systemCalls: string[] = [];
  isTracking = false;
  /** The system may answer a one-off request with a position from its cache. */
  currentPositionAgeMs = 60_000;
  contacts: DeviceContact[] = [];
  reminders: Reminder[] = [];
  launchUrl?: string;
  /** What the date picker returns when "Pick time" is pressed. */
  pickedTime = 0;
  mapMessages: AppMessage[] = [];

  deliverPositions!: (positions: Position[]) => Promise<void>;
  deliverPush!: () => Promise<void>;
  openUrl!: (url: string) => void;
  tapNotification!: (meetingId: string) => void;
  sendFromMap!: (message: PageMessage) => void;
  private statusListener?: (status: DeviceStatus) => void;
  private idCount = 0;
  private processCount = 0;

  get mapScene() {
    return this.mapMessages.findLast((message) => message.type === 'scene')?.scene;
  }

  setStatus(changes: Partial<DeviceStatus>) {
    this.status = { ...this.status, ...changes };
    if (changes.isOnline !== undefined)
      this.backend.network = changes.isOnline ? 'online' : 'offline';
    this.statusListener?.(this.status);
  }

  /** Kills the previous process, if any, and starts a new one without UI. */
  startProcess(deviceOverrides: Partial<Device> = {}) {
    this.processCount += 1;
    const device = { ...this.createDevice(), ...deviceOverrides };
    this.services = createServices({
      device: {
        ...device,
        storage: this.bindToProcess(device.storage),
        location: this.bindToProcess(device.location),
      },
      backend: this.bindToProcess(this.backend),
      region: REGION,
      linkOrigin: 'https://nearly.example',
    });
    return this.services;
  }

  /** Calls from a killed process have no effect and never return. */
  private bindToProcess<Service extends object>(service: Service): Service {
    const processId = this.processCount;
    return new Proxy(service, {
      get: (target, key) =>
        processId === this.processCount
          ? Reflect.get(target, key)
          : () => new Promise(() => undefined),
    });
  }

  private async recordCall(description: string) {
    this.systemCalls.push(description);
  }

  private async showPrompt(name: PermissionName) {
    if (!canPrompt(this.permissions[name])) return;
    this.permissions[name] = this.promptResult;
    await this.recordCall(`prompt ${name}`);
  }

  private createDevice(): Device {
    return {
      storage: createMemoryStorage(this.storedValues),
      generateId: () => `id-${(this.idCount += 1)}`,
      status: {
        observeStatus: (listener) => {
          this.statusListener = listener;
          listener(this.status);
        },
      },
      location: {
        getAccess: async () => this.permissions.location,
        requestPermission: () => this.showPrompt('location'),
        getBackgroundPermission: async () => this.permissions.background,
        requestBackgroundPermission: () => this.showPrompt('background'),
        setTrackingHandler: (handler) => (this.deliverPositions = handler),
        startTracking: async () => {
          if (!this.status.isForeground) throw new Error('tracking cannot start in the background');
          this.isTracking = true;
          await this.recordCall('start tracking');
        },
        stopTracking: async () => void (this.isTracking = false),
        isTracking: async () => this.isTracking,
        getCurrentPosition: async () =>
          createPosition({
            offsetNorthM: 1_200,
            recordedAt: Date.now() - this.currentPositionAgeMs,
          }),
        watchPosition(listener) {
          listener(createPosition({ offsetNorthM: 1_200 }));
          return () => undefined;
        },
      },
      contacts: {
        getPermission: async () => this.permissions.contacts,
        requestPermission: () => this.showPrompt('contacts'),
        extendLimitedAccess: () => this.recordCall('extend contact access'),
        listContacts: async () => this.contacts,
      },
      notifications: {
        getPermission: async () => this.permissions.notifications,
        requestPermission: () => this.showPrompt('notifications'),
        getPushToken: async () => 'fcm:token',
        replaceReminders: async (reminders) => void (this.reminders = reminders),
        setPushHandler: (handler) => (this.deliverPush = handler),
        subscribeToTaps: (listener) => {
          this.tapNotification = listener;
          return () => undefined;
        },
      },
      links: {
        subscribeToUrls: (listener) => {
          this.openUrl = listener;
          if (this.launchUrl) listener(this.launchUrl);
          return () => undefined;
        },
        openUrl: (url) => this.recordCall(`open ${url}`),
        openDirections: ({ name }, mode) => this.recordCall(`${mode} to ${name}`),
        openAppSettings: () => this.recordCall('open app settings'),
        openLocationSettings: () => this.recordCall('open location settings'),
      },
      DateTimePicker: ({ onConfirm }) => (
        <Button title="Pick time" onPress={() => onConfirm(this.pickedTime)} />
      ),
      MapHost: (props) => (
        <FakeMapHost
          {...props}
          onAppMessage={(message) => this.mapMessages.push(message)}
          onConnect={(sendFromMap) => (this.sendFromMap = sendFromMap)}
        />
      ),
    };
  }
}

interface FakeMapHostProps extends MapHostProps {
  onAppMessage: (message: AppMessage) => void;
  onConnect: (sendFromMap: (message: PageMessage) => void) => void;
}

function FakeMapHost({ ref, onMessage, onAppMessage, onConnect }: FakeMapHostProps) {
  useImperativeHandle(ref, () => ({
    postMessage: (json) => onAppMessage(JSON.parse(json)),
    readArchive: async () => new Uint8Array(),
  }));
  useLayoutEffect(() => void onConnect((message) => onMessage(JSON.stringify(message))));
  return null;
}
