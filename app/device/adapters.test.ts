import * as Contacts from 'expo-contacts';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoContacts } from './expoContacts';
import { expoLinks } from './expoLinks';
import { expoNotifications } from './expoNotifications';
import { createActivationNotification } from '../../domain/notification';
import { CAFE, createMeeting } from '../../tests/support/fixtures';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  getPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking');

test('directions keep a venue name from changing the URL', async () => {
  await expoLinks.openDirections({ ...CAFE, name: 'Bar (&q=0,0)' }, 'walk');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=-34.90567,-56.20469&dirflg=w',
      android: 'geo:0,0?q=-34.90567,-56.20469(Bar%20%26q%3D0%2C0)',
    }),
  );
});

test("the location settings open in the platform's own way", async () => {
  await expoLinks.openLocationSettings();

  expect(Platform.OS === 'ios' ? Linking.openSettings : startActivityAsync).toHaveBeenCalled();
});

test('limited contact access is told apart from full access', async () => {
  jest
    .mocked(Contacts.getPermissionsAsync)
    .mockResolvedValue({ granted: true, accessPrivileges: 'limited' } as never);

  expect(await expoContacts.getPermission()).toBe('limited');
});

test('missing contact fields become empty text', async () => {
  jest
    .mocked(Contacts.Contact.getAllDetails)
    .mockResolvedValue([{ id: '1', fullName: null, phones: [{ number: '202' }] }] as never);

  expect(await expoContacts.listContacts()).toEqual([
    { id: '1', name: '', phoneNumbers: [{ number: '202', label: '' }] },
  ]);
});

test.each([
  ['ios', 'apns:abc'],
  ['android', 'fcm:abc'],
] as const)('a push token from %s names its service', async (type, expected) => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockResolvedValue({ type, data: 'abc' });

  expect(await expoNotifications.getPushToken()).toBe(expected);
});

test('a build without push configuration has no token', async () => {
  jest
    .mocked(Notifications.getDevicePushTokenAsync)
    .mockRejectedValue(new Error('no Firebase app'));

  expect(await expoNotifications.getPushToken()).toBeUndefined();
});

test('a reminder is scheduled under the id that its push would have', async () => {
  await expoNotifications.replaceReminders([
    { ...createActivationNotification(createMeeting()), triggerAt: 5 },
  ]);

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: 'active-meeting-1', trigger: { date: 5 } }],
  ]);
});

test('the notification that launched the app is reported', () => {
  const response = { notification: { request: { content: { data: { meetingId: 'meeting-1' } } } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response as never);
  const listener = jest.fn();

  expoNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('meeting-1');
});
