import { screen } from '@testing-library/react-native';
import isEqual from 'fast-deep-equal';

import { MINUTE_MS } from '../../domain/time';
import { throwRefusal } from '../../tests/support/FakeBackend';
import { createInvitation, createUser } from '../../tests/support/fixtures';
import {
  advanceTime,
  createPhone,
  expectText,
  launchApp,
  pressControls,
  runAndSettle,
  typeText,
} from '../../tests/support/screens';

function createSignedOutPhone() {
  const phone = createPhone({ user: [createUser({ displayName: undefined })] });
  phone.backend.userId = undefined;
  phone.backend.handlers.verifyCode = ({ code }) =>
    code === '123456' ? { customToken: 'token' } : throwRefusal('code-incorrect');
  return phone;
}

async function submitNumber(text = '2025550143') {
  await typeText('Phone number', text);
  await pressControls('Send code');
}

async function signInWithName(name: string) {
  await submitNumber();
  await typeText('6-digit code', '123 456');
  await typeText('Your name', name);
  await pressControls('Continue');
}

test('number, code and name lead to Home', async () => {
  await launchApp(createSignedOutPhone());

  await signInWithName('Sam');

  expectText('No meetings yet');
});

test('an invite link that launched the app opens after sign-in', async () => {
  const phone = createSignedOutPhone();
  phone.launchUrl = 'https://nearly.example/invite/abc123';
  phone.backend.handlers.getInvite = (input) =>
    isEqual(input, { inviteToken: 'abc123' }) ? createInvitation() : throwRefusal('invite-unknown');
  await launchApp(phone);

  await signInWithName('Sam');

  expectText('Sunday brunch');
});

test('the mask formats the number as it is typed', async () => {
  await launchApp(createSignedOutPhone());

  await typeText('Phone number', '2025550143');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('(202) 555-0143');
});

test.each([
  ['\u202A+61 491\u00A0570 006\u202C', '+61491570006'],
  ['٢٠٢٥٥٥٠١٤٣', '+12025550143'],
  ['1-202-555-0143', '+12025550143'],
])('the pasted number %s is sent as %s', async (text, expectedPhone) => {
  const { backend } = await launchApp(createSignedOutPhone());

  await submitNumber(text);

  expect(backend.getInputs('requestCode')).toEqual([{ phone: expectedPhone }]);
});

test('a national number takes the picked country', async () => {
  const { backend } = await launchApp(createSignedOutPhone());
  await pressControls(/^Country/);
  await typeText('Search countries', 'austral');
  await pressControls('Australia');

  await submitNumber('0491 570 006');

  expect(backend.getInputs('requestCode')).toEqual([{ phone: '+61491570006' }]);
});

test('an invalid number is refused with its reason', async () => {
  await launchApp(createSignedOutPhone());

  await submitNumber('123');

  expectText(/too short/);
});

test('an unreachable service offers a retry', async () => {
  const { backend } = await launchApp(createSignedOutPhone());
  backend.network = 'offline';
  await submitNumber();
  backend.network = 'online';

  await pressControls('Try again');

  expectText('Enter your code');
});

test('a rate limit says how long to wait', async () => {
  const { backend } = await launchApp(createSignedOutPhone());
  backend.handlers.requestCode = () => throwRefusal('rate-limited', 40 * MINUTE_MS);

  await submitNumber();

  expectText(/Try again in 40 min/);
});

test('a wrong code is refused with a message', async () => {
  await launchApp(createSignedOutPhone());
  await submitNumber();

  await typeText('6-digit code', '000000');

  expectText(/code isn’t right/);
});

test('the code can be requested again after the countdown', async () => {
  const { backend } = await launchApp(createSignedOutPhone());
  await submitNumber();
  expect(screen.getByLabelText('Resend code in 30 s')).toBeDisabled();

  await advanceTime(31_000);
  await pressControls('Resend code');

  expect(backend.getInputs('requestCode')).toHaveLength(2);
});

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(41), 'Names can have up to 40 characters.'],
])('the name "%s" is refused', async (name, message) => {
  await launchApp(createSignedOutPhone());

  await signInWithName(name);

  expectText(message);
});

test('an account deleted on another phone signs this one out', async () => {
  const { backend } = await launchApp();

  await runAndSettle(() => backend.setDocuments({ user: [] }));

  expectText('Send code');
});
