import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Device } from './device';
import { expoContacts } from './expoContacts';
import { expoLinks } from './expoLinks';
import { expoLocation } from './expoLocation';
import { expoNotifications } from './expoNotifications';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { phoneStatus } from './phoneStatus';
import { WebViewMapHost } from './WebViewMapHost';

export function createPhoneDevice(): Device {
  return {
    storage: AsyncStorage,
    status: phoneStatus,
    location: expoLocation,
    contacts: expoContacts,
    notifications: expoNotifications,
    links: expoLinks,
    generateId: randomUUID,
    DateTimePicker: NativeDateTimePicker,
    MapHost: WebViewMapHost,
  };
}
