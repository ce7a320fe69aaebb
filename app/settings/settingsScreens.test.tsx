import { screen } from '@testing-library/react-native';

import { AVATAR_COLORS } from '../../domain/user';
import { createMeeting } from '../../tests/support/fixtures';
import {
  createPhone,
  expectText,
  launchApp,
  pressControls,
  relaunchApp,
  typeText,
} from '../../tests/support/screens';
import { darkTheme } from '../theme/palettes';

async function openSettings() {
  const phone = await launchApp(createPhone({ meetings: [createMeeting()] }));
  await pressControls('Settings');
  return phone;
}

test('the name and the colour can be changed', async () => {
  const { backend } = await openSettings();
  await pressControls(/^Sam Rivera/);
  await typeText('Your name', ' Samantha ');

  await pressControls('Teal', 'Save');

  expect(backend.getInputs('updateProfile')).toEqual([
    { displayName: 'Samantha', avatarColor: AVATAR_COLORS.Teal },
  ]);
});

test('the location status links to the system settings', async () => {
  const phone = await openSettings();

  await pressControls('Location, Allowed all the time');

  expect(phone.systemCalls).toEqual(['open app settings']);
});

test('the dark appearance survives a restart', async () => {
  const phone = await openSettings();
  await pressControls('Dark');

  await relaunchApp(phone);

  expect(screen.getByText('Friday dinner')).toHaveStyle({ color: darkTheme.colors.text });
});

test('the data page says what is collected, who sees it and for how long', async () => {
  await openSettings();

  await pressControls('Your data');

  ['What Nearly collects', 'Who sees it', 'How long it is kept'].forEach(expectText);
});

test('the map credits link to the OpenStreetMap licence', async () => {
  const phone = await openSettings();

  await pressControls('Map credits', /OpenStreetMap contributors/);

  expect(phone.systemCalls).toEqual(['open https://www.openstreetmap.org/copyright']);
});

test('signing out removes the push token', async () => {
  const { backend } = await openSettings();

  await pressControls('Sign out', 'Sign out');

  expect(backend.getInputs('setPushToken')).toEqual([
    { pushToken: 'fcm:token' },
    { pushToken: null },
  ]);
});

test.each(['Sign out', 'Delete account'])(
  '"%s" leaves nothing of the account on the phone',
  async (label) => {
    const phone = await openSettings();

    await pressControls(label, label);

    expectText('Send code');
    expect([...phone.storedValues].join()).not.toMatch(/sam|Brasilero/i);
  },
);

test('a deletion that fails says so and keeps the user signed in', async () => {
  const { backend } = await openSettings();
  backend.network = 'offline';

  await pressControls('Delete account', 'Delete account');

  expectText(/Can’t reach Nearly/);
  expect(backend.userId).toBe('sam');
});
