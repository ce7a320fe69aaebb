import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { expoLocation } from './expoLocation';

jest.mock('expo-location');
jest.mock('expo-task-manager');

test.each([
  ['granted', true, { granted: true, ios: { accuracy: 'full' } }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['undetermined', true, { status: 'undetermined', canAskAgain: true }],
  ['denied', true, { status: 'denied', canAskAgain: true }],
  ['blocked', true, { status: 'denied', canAskAgain: false }],
  ['services-off', false, { status: 'denied', canAskAgain: false }],
])(
  'access is %s with services enabled %s and permission %j',
  async (expected, isEnabled, permission) => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
    jest
      .mocked(Location.getForegroundPermissionsAsync)
      .mockResolvedValue(permission as Location.LocationPermissionResponse);

    expect(await expoLocation.getAccess()).toBe(expected);
  },
);

test('tracking reports a stationary phone and is visible to the user', async () => {
  await expoLocation.startTracking();

  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Sharing your location' },
  });
});

async function runTask(data: unknown) {
  const handlePositions = jest.fn();
  expoLocation.setTrackingHandler(handlePositions);
  await jest
    .mocked(defineTask)
    .mock.lastCall?.[1]({ data, error: null, executionInfo: { eventId: '', taskName: '' } });
  return handlePositions.mock.lastCall[0];
}

test.each([
  ['a moving phone has a heading', { heading: 90, speed: 5 }, { heading: 90 }],
  ["Android's heading of 0 at rest is omitted", { heading: 0, speed: 0 }, {}],
  ['a negative accuracy is unusable', { heading: -1, accuracy: -1 }, { accuracyM: Infinity }],
])('%s', async (_description, coords, expectedFields) => {
  const positions = await runTask({
    locations: [{ timestamp: 7.4, coords: { latitude: 1, longitude: 2, accuracy: 3, ...coords } }],
  });

  expect(positions).toStrictEqual([
    { lat: 1, lon: 2, accuracyM: 3, recordedAt: 7, ...expectedFields },
  ]);
});

test('a task call without data still runs the handler', async () => {
  expect(await runTask(null)).toEqual([]);
});
