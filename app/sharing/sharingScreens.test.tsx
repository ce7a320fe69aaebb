import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import {
  createMeeting,
  createPosition,
  createScheduledMeeting,
  MEETING_ID,
  NOW,
  USER_ID,
} from '../../tests/support/fixtures';
import { createMeetingPhone, openLiveMap, shareFromMap } from '../../tests/support/liveMeeting';
import {
  advanceTime,
  expectNoText,
  expectText,
  launchApp,
  pressControls,
  relaunchApp,
  runAndSettle,
} from '../../tests/support/screens';

test.each([
  ['undetermined', /needs your permission/, 'Allow', 'prompt location'],
  ['denied', /permission was denied/, 'Allow', 'prompt location'],
  ['blocked', /blocked for Nearly/, 'Open Settings', 'open app settings'],
  ['approximate', /Turn on Precise Location/, 'Open Settings', 'open app settings'],
  ['services-off', /services are turned off/, 'Turn on', 'open location settings'],
] as const)(
  'with location %s, a banner names the cause and offers the recovery action',
  async (access, cause, recoveryAction, systemCall) => {
    const phone = createMeetingPhone();
    phone.permissions.location = access;
    await openLiveMap(phone);
    expectText(cause);

    await pressControls(recoveryAction);

    expect(phone.systemCalls).toContain(systemCall);
  },
);

test('permission revoked while sharing stops tracking and says so', async () => {
  const phone = await shareFromMap();
  phone.permissions.location = 'blocked';

  await advanceTime(5_000);

  expect(phone.isTracking).toBe(false);
  expectText(/^Sharing stopped/);
});

test('30 s of inaccurate positions show the weak-signal banner', async () => {
  const phone = await shareFromMap();
  await advanceTime(30_000);

  await runAndSettle(() => phone.deliverPositions([createPosition({ accuracyM: 900 })]));

  expectText(/Weak GPS signal/);
});

test('S11: tracking that stays silent shows a warning', async () => {
  await shareFromMap();

  await advanceTime(2 * MINUTE_MS + 5_000);

  expectText(/isn’t giving Nearly your location/);
});

test('a refused write shows an error', async () => {
  const phone = await shareFromMap();
  phone.backend.clockOffsetMs = -5 * MINUTE_MS;

  await runAndSettle(() => phone.deliverPositions([createPosition()]));

  expectText(/position was refused/);
});

test('refused notifications show a banner that leads to the settings', async () => {
  const phone = createMeetingPhone();
  phone.permissions.notifications = 'blocked';
  await openLiveMap(phone);
  expectText(/Notifications are off/);

  await pressControls('Turn on');

  expect(phone.systemCalls).toEqual(['open app settings']);
});

test('allowing notifications while sharing restarts tracking, so that its notification shows', async () => {
  const phone = createMeetingPhone();
  phone.permissions.notifications = 'blocked';
  await shareFromMap(phone);
  await runAndSettle(() => phone.setStatus({ isForeground: false }));
  phone.permissions.notifications = 'granted';

  await runAndSettle(() => phone.setStatus({ isForeground: true }));

  expect(phone.systemCalls).toEqual(['start tracking', 'start tracking']);
});

describe('background permission', () => {
  function shareWithoutBackgroundPermission(meeting = createMeeting()) {
    const phone = createMeetingPhone(meeting);
    phone.permissions.background = 'undetermined';
    phone.promptResult = 'blocked';
    return shareFromMap(phone);
  }

  test('is explained before it is requested', async () => {
    const phone = await shareWithoutBackgroundPermission();

    expectText('Only people who joined Friday dinner');
    expectText('10:00 PM at the latest, or until you pause');
    expect(phone.systemCalls).not.toContain('prompt background');
  });

  test('can be refused without stopping sharing', async () => {
    const phone = await shareWithoutBackgroundPermission();

    await pressControls('Continue');

    expect([phone.permissions.background, phone.isTracking]).toEqual(['blocked', true]);
  });

  test('is not mentioned before the meeting is active', async () => {
    await shareWithoutBackgroundPermission(createScheduledMeeting());

    expectNoText('Put your phone away');
  });
});

test('S9: a meeting that activates in the background starts sharing on the next foreground', async () => {
  const phone = await shareFromMap(createMeetingPhone(createScheduledMeeting()));
  await runAndSettle(() => phone.setStatus({ isForeground: false }));
  await runAndSettle(() =>
    phone.backend.updateMeeting(MEETING_ID, { status: 'active', activatedAt: Date.now() }),
  );
  await runAndSettle(() =>
    phone.services.publisher.applyMeetings(phone.backend.documents.meetings, USER_ID),
  );
  expect(phone.services.tracker.store.getState()).toMatchObject({
    isTracking: false,
    signal: 'good',
  });

  await runAndSettle(() => phone.setStatus({ isForeground: true }));

  expect(phone.isTracking).toBe(true);
});

test.each([
  ['postponed', createScheduledMeeting],
  ['extended', createMeeting],
])(
  'sharing continues in a meeting that was %s while the app was closed',
  async (_change, createOriginal) => {
    const phone = await shareFromMap(createMeetingPhone(createOriginal()));
    await screen.unmount();
    jest.setSystemTime(NOW + 7 * HOUR_MS);
    phone.backend.updateMeeting(MEETING_ID, { status: 'active', expiresAt: NOW + 9 * HOUR_MS });
    await launchApp(phone);

    await runAndSettle(() => phone.deliverPositions([createPosition()]));

    expect(phone.backend.storedFixes).toHaveLength(1);
  },
);

test('a share is forgotten once the server confirms that its meeting expired', async () => {
  const phone = await shareFromMap();
  jest.setSystemTime(NOW + 7 * HOUR_MS);

  await runAndSettle(() => phone.backend.endMeeting(MEETING_ID));

  expect(phone.services.shareStore.state.shares).toEqual([]);
});

describe('sharing that waits for permission', () => {
  async function requestWithoutPermission() {
    const phone = createMeetingPhone();
    phone.permissions.location = 'blocked';
    await shareFromMap(phone);
    await pressControls('Back');
    return phone;
  }

  test('is shown on Home with its cause', async () => {
    await requestWithoutPermission();

    ['Waiting to share with Friday dinner', /Location is blocked/].forEach(expectText);
  });

  test('does not hide that another phone shares', async () => {
    const { backend } = await requestWithoutPermission();

    await runAndSettle(() =>
      backend.updateMeeting(MEETING_ID, { shareIdByUserId: { sam: 'other-phone' } }),
    );

    expectText('Another phone is sharing with Friday dinner');
  });

  test('can be withdrawn before permission is granted', async () => {
    const phone = await requestWithoutPermission();
    await pressControls('Pause');

    phone.permissions.location = 'granted';
    await advanceTime(5_000);

    expect(phone.isTracking).toBe(false);
  });
});

test.each(['Meetings', 'Groups', 'Settings'])(
  'the %s tab names the receiving meeting and pauses it',
  async (tab) => {
    const phone = await shareFromMap();
    await pressControls('Back', tab);
    expectText('Sharing with Friday dinner');

    await pressControls('Pause');

    expect(phone.isTracking).toBe(false);
  },
);

test('an offline pause shows as pending', async () => {
  const phone = await shareFromMap();
  await runAndSettle(() => phone.setStatus({ isOnline: false }));

  await pressControls('Pause sharing');

  expectText(/Paused on this phone/);
});

test('a second phone publishes only after "Share from this phone"', async () => {
  const phone = await openLiveMap(
    createMeetingPhone(createMeeting({ shareIdByUserId: { sam: 'first-phone' } })),
  );
  expect(phone.isTracking).toBe(false);

  await pressControls('Share from this phone');

  expect(phone.isTracking).toBe(true);
});

describe.each([
  {
    action: 'leaving',
    labels: ['Meeting options', 'Leave meeting', 'Leave meeting'],
    text: 'Leaving…',
    requestNames: ['leaveMeeting'],
  },
  {
    action: 'signing out',
    labels: ['Back', 'Settings', 'Sign out', 'Sign out'],
    text: 'Send code',
    requestNames: ['setSharing', 'setPushToken'],
  },
])('$action while offline', ({ labels, text, requestNames }) => {
  async function performActionOffline() {
    const phone = await shareFromMap();
    await runAndSettle(() => phone.setStatus({ isOnline: false }));
    await pressControls(...labels);
    phone.backend.requests = [];
    return phone;
  }

  test('stops tracking at the tap', async () => {
    expect((await performActionOffline()).isTracking).toBe(false);
  });

  test('survives a restart', async () => {
    await relaunchApp(await performActionOffline());

    expectText(text);
  });

  test('reaches the server on reconnection', async () => {
    const phone = await performActionOffline();
    await relaunchApp(phone);

    await runAndSettle(() => phone.setStatus({ isOnline: true }));

    expect(phone.backend.requests.map(({ name }) => name)).toEqual(
      expect.arrayContaining(requestNames),
    );
    expect(
      phone.backend.documents.meetings.filter(({ shareIdByUserId }) => shareIdByUserId.sam),
    ).toEqual([]);
  });
});
