import { APP_ENVIRONMENT } from '../tests/support/productionSettings';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-location');
jest.mock('expo-task-manager');
jest.mock('react-native-webview', () => ({}));

function loadEntry(settings: object) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { settings } } }));
  jest.requireActual('../index');
}

test('loading the entry defines the location task before any UI is mounted', () => {
  loadEntry(APP_ENVIRONMENT);

  expect(jest.requireMock('expo-task-manager').defineTask).toHaveBeenCalledWith(
    'share-location',
    expect.any(Function),
  );
});

test.each([
  [{ FIREBASE_API_KEY: undefined }, 'FIREBASE_API_KEY is missing'],
  [{ LINK_ORIGIN: 'http://nearly.example' }, 'LINK_ORIGIN: must be an https URL'],
])('the entry refuses %j with "%s"', (changes, expectedMessage) => {
  expect(() => loadEntry({ ...APP_ENVIRONMENT, ...changes })).toThrow(expectedMessage);
});
