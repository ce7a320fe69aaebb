import { setUpTests } from 'react-native-reanimated';

import { NOW } from './fixtures';

setUpTests();
Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker: jest.fn() } });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro bundles this package's source; its CommonJS build does not load under Jest.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// The Android preset has no mock of these packages' native modules.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn() } },
);
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageTag: 'en-US', regionCode: 'US', measurementSystem: 'metric' }],
  useCalendars: () => [{ timeZone: 'UTC', uses24hourClock: false }],
}));

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});
