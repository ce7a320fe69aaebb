import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import {
  CAFE,
  createInvite,
  createMeeting,
  createParticipant,
  MEETING_ID,
  NOW,
} from '../../tests/support/fixtures';
import { openLiveMap } from '../../tests/support/liveMeeting';
import {
  advanceTime,
  createPhone,
  expectText,
  launchApp,
  pressControls,
  runAndSettle,
  typeText,
} from '../../tests/support/screens';

function createOrganizerPhone(documents?: Parameters<typeof createPhone>[0]) {
  const phone = createPhone({ participants: [createParticipant()], ...documents });
  const { backend } = phone;
  backend.handlers.reverseGeocode = () => ({ place: CAFE });
  backend.handlers.createMeeting = ({ meetingId }) =>
    backend.setDocuments({ meetings: [createMeeting({ id: meetingId })] });
  return phone;
}

async function openFilledForm() {
  const phone = await launchApp(createOrganizerPhone());
  await pressControls('Create', /^Choose a place/, 'My current location');
  return phone;
}

async function pickTime(field: RegExp, phone: ReturnType<typeof createPhone>, time: number) {
  phone.pickedTime = time;
  await pressControls(field);
  await fireEvent.press(screen.getByText(/Pick time/i));
}

test.each([
  ['a trimmed title', { title: 'Lunch' }],
  ['the chosen place', { place: CAFE }],
  ['the quick start', { startAt: NOW }],
  ['an end after three hours', { endAt: NOW + 3 * HOUR_MS }],
  ["the phone's time zone", { timeZone: 'UTC' }],
])('a new meeting has %s', async (_description, expectedFields) => {
  const { backend } = await openFilledForm();
  await typeText('Title (optional)', '  Lunch ');

  await pressControls('Now', 'Create meeting');

  expect(backend.getInputs('createMeeting')).toMatchObject([expectedFields]);
});

test('creating a meeting turns sharing on for the organizer', async () => {
  const phone = await openFilledForm();

  await pressControls('Create meeting');

  expect(phone.isTracking).toBe(true);
});

test('the organizer gets the location prompt on the map', async () => {
  const phone = await openFilledForm();
  phone.permissions.location = 'undetermined';
  await runAndSettle(() => phone.services.tracker.refreshAccess());

  await pressControls('Create meeting', 'Invite later');

  expect(phone.systemCalls).toEqual(['prompt location', 'start tracking']);
});

test('without an end time the form shows the 12-hour limit', async () => {
  await openFilledForm();

  await pressControls('In 3 hours', 'Remove end time');

  expectText(/from 9:00 PM until 9:00 AM tomorrow/);
});

test('a place is required', async () => {
  await launchApp();

  await pressControls('Create', 'Create meeting');

  expectText('Choose where to meet.');
});

test('a title over 60 characters is refused and kept', async () => {
  await openFilledForm();
  await typeText('Title (optional)', 'x'.repeat(61));

  await pressControls('Create meeting');

  expectText('Titles can have up to 60 characters.');
  expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue('x'.repeat(61));
});

test.each([
  [/^Starts/, -6 * MINUTE_MS, 'That start time has passed.'],
  [/^Ends/, 10 * MINUTE_MS, 'End time must be after the start.'],
])('%s at an offset of %d ms is refused', async (field, offsetMs, message) => {
  await pickTime(field, await openFilledForm(), NOW + offsetMs);

  expectText(message);
  expect(screen.getByLabelText('Create meeting')).toBeDisabled();
});

describe('after a lost response', () => {
  async function loseResponse() {
    const { backend } = await openFilledForm();
    backend.network = 'lossy';
    await pressControls('Create meeting');
    await runAndSettle(() => backend.reconnectNetwork());
    return backend;
  }

  test('a retry a minute later reuses the id', async () => {
    const backend = await loseResponse();
    await advanceTime(MINUTE_MS + 5_000);

    await pressControls('Create meeting');

    expect(backend.getInputs('createMeeting')).toMatchObject([
      { meetingId: 'id-1' },
      { meetingId: 'id-1' },
    ]);
  });

  test('an edit replaces the meeting that the server created', async () => {
    const backend = await loseResponse();

    await pressControls('In 3 hours', 'Create meeting');

    expect(backend.getInputs('leaveMeeting')).toEqual([{ meetingId: 'id-1' }]);
    expect(backend.getInputs('createMeeting').at(-1)).toMatchObject({ meetingId: 'id-2' });
  });
});

test('the form cannot be discarded while it is being saved', async () => {
  const { backend } = await openFilledForm();
  backend.network = 'stalled';

  await pressControls('Create meeting', 'Back');

  ['New meeting', /^Still saving/].forEach(expectText);
});

test('a screen reader announces a field error', async () => {
  await launchApp();

  await pressControls('Create', 'Create meeting');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Choose where to meet.',
  );
});

test('going back asks before discarding input', async () => {
  await openFilledForm();

  await pressControls('Back', 'Keep editing');

  expectText('Café Brasilero');
});

describe('editing', () => {
  async function openEditForm() {
    const phone = await openLiveMap(
      createOrganizerPhone({ meetings: [createMeeting({ startAt: NOW - HOUR_MS })] }),
    );
    await pressControls('Meeting options', 'Edit meeting');
    return phone;
  }

  test('keeps a start that has passed', async () => {
    const { backend } = await openEditForm();
    await typeText('Title (optional)', 'Renamed');

    await pressControls('Save changes');

    expect(backend.getInputs('updateMeeting')).toMatchObject([
      { meetingId: MEETING_ID, title: 'Renamed', startAt: NOW - HOUR_MS },
    ]);
  });

  test("the meeting's notification returns to the map, and Back then leads to Home", async () => {
    const phone = await openEditForm();
    await runAndSettle(() => phone.tapNotification(MEETING_ID));

    await pressControls('Back');

    expectText('Active');
  });

  test('offers a new meeting for a start past the 12-hour limit', async () => {
    await pickTime(/^Starts/, await openEditForm(), NOW + DAY_MS);

    await pressControls('Plan a new meeting');

    expectText('New meeting');
    expectText('Tomorrow, 7:00 PM');
  });
});

test('"Meet again" carries the place and the people into a new meeting', async () => {
  const meetings = [createMeeting({ status: 'ended', expiresAt: NOW })];
  await openLiveMap(
    createOrganizerPhone({ meetings, invites: [createInvite({ label: 'Ana Ruiz' })] }),
  );

  await pressControls('Meet again', 'Create meeting');

  expect(screen.getByLabelText('Remove Ana Ruiz')).toBeOnTheScreen();
});
