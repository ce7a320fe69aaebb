import { createPhone, expectText, launchApp } from '../../tests/support/screens';

// What version 1 stores. The cached documents have the fields of their Firestore originals.
// These values never change: a later format needs a migration that keeps these tests passing.
const PLACE = {
  providerId: 'node/1',
  name: 'Café Brasilero',
  address: 'Ituzaingó 1447',
  lat: -34.9,
  lon: -56.2,
};
const EXPIRES_AT = 1_804_284_000_000;
const STORED_VALUES = {
  session: { userId: 'sam', isSignOutPending: false },
  clock: { offsetMs: -12 },
  devicePreferences: {
    appearance: 'dark',
    hasSeenBackgroundPrompt: true,
    hasRequestedNotifications: true,
    hasDismissedNotificationBanner: false,
  },
  accountPreferences: {
    recentPlaces: [PLACE],
    travelEstimateByMeetingId: { m: { placeId: 'node/1', mode: 'walk', etaSeconds: 60 } },
  },
  errorReport: { pendingReport: { message: 'Error: crash' } },
  sharing: {
    requestedMeetingIds: [],
    shares: [
      {
        meetingId: 'm',
        status: 'active',
        expiresAt: EXPIRES_AT,
        destination: { lat: -34.9, lon: -56.2 },
        intent: 'share',
        isSynced: true,
        shareId: 's',
        changedAt: 1,
        startedAt: 1,
      },
    ],
  },
  'cache/user/sam': [
    {
      id: 'sam',
      phone: '+12025550101',
      displayName: 'Sam',
      avatarColor: '#1A6FE0',
      invitedMeetingIds: [],
      createdAt: 1,
    },
  ],
  'cache/meetings/sam': [
    {
      id: 'm',
      organizerId: 'sam',
      place: PLACE,
      startAt: 1,
      timeZone: 'UTC',
      status: 'active',
      activatedAt: 1,
      expiresAt: EXPIRES_AT,
      createdAt: 1,
      joinedUserIds: ['sam'],
      shareIdByUserId: { sam: 's' },
    },
  ],
  'cache/participants/m': [
    {
      id: 'p',
      meetingId: 'm',
      userId: 'sam',
      state: 'joined',
      travelMode: 'drive',
      sharing: true,
      isPaused: false,
      arrived: false,
      invitedAt: 1,
    },
  ],
};

test('data stored in format version 1 is restored without loss', async () => {
  const entries = Object.entries(STORED_VALUES).map(
    ([key, value]) => [`nearly/v1/${key}`, JSON.stringify(value)] as const,
  );
  const phone = createPhone();
  phone.storedValues = new Map(entries);
  phone.setStatus({ isOnline: false });

  await launchApp(phone);

  expectText('Sharing with Café Brasilero');
  expect([...phone.storedValues.values()].map((json) => JSON.parse(json))).toMatchObject(
    Object.values(STORED_VALUES),
  );
});
