import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { MINUTE_MS } from '../../domain/time';
import {
  createEta,
  createFix,
  createInvite,
  createInvitee,
  createParticipant,
  createPosition,
  createScheduledMeeting,
  MEETING_ID,
  OUTSIDE_REGION,
  PARK,
} from '../../tests/support/fixtures';
import {
  createAna,
  createLivePhone,
  getArrivalFields,
  openLiveMap,
  shareFromMap,
} from '../../tests/support/liveMeeting';
import {
  advanceTime,
  expectNoText,
  expectText,
  pressControls,
  runAndSettle,
} from '../../tests/support/screens';
import { lightTheme } from '../theme/palettes';

jest.mock('expo-haptics');

async function openMapWithDocuments(
  documents: Parameters<ReturnType<typeof createLivePhone>['backend']['setDocuments']>[0],
) {
  const phone = await openLiveMap();
  await runAndSettle(() => phone.backend.setDocuments(documents));
  return phone;
}

describe('the headline', () => {
  test('names the last arrival and who is late', async () => {
    await openLiveMap();

    ['Everyone there by 7:38 PM', '0 of 2 arrived · Ana is running late'].forEach(expectText);
  });

  test('says when everyone can make it', async () => {
    await openMapWithDocuments({ etas: [createEta(), createEta({ userId: 'ana' })] });

    expectText('Everyone can make it on time');
  });

  test('says when everyone is here', async () => {
    await openMapWithDocuments({
      participants: [createParticipant(getArrivalFields()), createAna(getArrivalFields())],
    });

    expectText('Everyone’s here');
  });

  test('is partial while someone has no estimate', async () => {
    await openMapWithDocuments({ etas: [createEta()] });

    ['1 of 2 there by 7:10 PM', /No estimate for Ana/].forEach(expectText);
  });
});

describe('a row', () => {
  test('has the status, the arrival time, the lateness and the distance', async () => {
    await openLiveMap();

    expect(
      screen.getByLabelText('Ana Ruiz · Sharing · 7:38 PM · 8 min late · 3.4 km'),
    ).toBeOnTheScreen();
  });

  test.each([0, 3, -3])(
    "S8: has the right age with the viewer's clock %d minutes off",
    async (offsetMinutes) => {
      const phone = createLivePhone();
      jest.setSystemTime(Date.now() + offsetMinutes * MINUTE_MS);
      phone.backend.clockOffsetMs = -offsetMinutes * MINUTE_MS;
      await openLiveMap(phone);

      await advanceTime(9_000);

      expectText(/updated 9 s ago/);
    },
  );

  test('reads "last seen" after two minutes, and its estimate is no longer current', async () => {
    await openLiveMap();

    await advanceTime(2 * MINUTE_MS + 5_000);

    expectText(/last seen 2 min ago/);
    expectNoText('8 min late');
  });

  test('greys the last value when routing fails', async () => {
    await openMapWithDocuments({ etas: [createEta({ isAvailable: false })] });

    expectText('estimate unavailable');
    expect(screen.getByText('7:10 PM')).toHaveStyle({ color: lightTheme.colors.secondaryText });
  });

  test('has only the straight-line distance outside the region', async () => {
    await openMapWithDocuments({
      fixes: [createFix(OUTSIDE_REGION)],
      etas: [createEta({ isAvailable: false, etaSeconds: undefined })],
    });

    expect(
      screen.getByLabelText('You · Sharing · – · estimate unavailable · 203 km away'),
    ).toBeOnTheScreen();
  });

  test('stops reading "Arrived" when the place changes', async () => {
    const { backend } = await openMapWithDocuments({
      participants: [createParticipant(), createAna(getArrivalFields())],
    });
    expectText('Arrived');

    await runAndSettle(() => backend.updateMeeting(MEETING_ID, { place: PARK }));

    expectNoText('Arrived');
  });

  test.each([
    [[], '•• 0187'],
    [[createInvite({ label: 'Uncle Bob' })], 'Uncle Bob'],
  ])('of an invitee uses the label when there is one (%#)', async (invites, name) => {
    await openMapWithDocuments({ participants: [createParticipant(), createInvitee()], invites });

    expectText(name);
  });
});

test('an arrival gives one haptic', async () => {
  jest.mocked(notificationAsync).mockClear();

  await openMapWithDocuments({
    participants: [createParticipant(), createAna(getArrivalFields())],
  });

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('the user is told when to leave before the leave-by time', async () => {
  await openLiveMap();

  expectText('Leave by 7:15 PM to be on time');
});

test('someone who arrived and moved away can "Stop sharing"', async () => {
  const phone = await shareFromMap();
  const { backend } = phone;
  await runAndSettle(() => phone.deliverPositions([createPosition({ offsetNorthM: 3_000 })]));
  const participants = [createParticipant(getArrivalFields())];
  await runAndSettle(() => backend.setDocuments({ participants, fixes: backend.storedFixes }));

  await pressControls('Stop sharing');

  expect(phone.isTracking).toBe(false);
});

test('the travel mode can be changed', async () => {
  const { backend } = await openLiveMap();

  await pressControls('Travel mode: Driving', 'Cycling');

  expect(backend.getInputs('setTravelMode')).toEqual([{ meetingId: MEETING_ID, mode: 'bicycle' }]);
});

test('"Directions" opens the maps app', async () => {
  const phone = await openLiveMap();

  await pressControls('Directions');

  expect(phone.systemCalls).toEqual(['drive to Café Brasilero']);
});

test('a scheduled meeting says when sharing begins', async () => {
  await openLiveMap(createLivePhone(createScheduledMeeting()));

  expectText('Sharing begins at 9:00 PM');
});

test.each([
  ['End meeting', 'endMeeting', () => ({})],
  ['Start now', 'startMeeting', createScheduledMeeting],
  ['Cancel meeting', 'cancelMeeting', createScheduledMeeting],
])('the organizer confirms "%s"', async (label, callableName, getFields) => {
  const { backend } = await openLiveMap(createLivePhone(getFields()));

  await pressControls('Meeting options', label, label);

  expect(backend.getInputs(callableName)).toEqual([{ meetingId: MEETING_ID }]);
});

test('a confirmed action cannot be cancelled while its request is pending', async () => {
  const { backend } = await openLiveMap();
  backend.network = 'stalled';

  await pressControls('Meeting options', 'End meeting', 'End meeting');

  expect(screen.getByLabelText('Cancel')).toBeDisabled();
});

test('the organizer can remove a guest', async () => {
  const { backend } = await openLiveMap();

  await pressControls(
    'Meeting options',
    'Manage guests',
    /^Ana Ruiz/,
    'Remove from meeting',
    'Remove',
  );

  expect(backend.getInputs('removeParticipant')).toEqual([
    { meetingId: MEETING_ID, participantId: 'participant-ana' },
  ]);
});

test("a guest's menu has no organizer actions", async () => {
  await openLiveMap(createLivePhone({ organizerId: 'ana' }));

  await pressControls('Meeting options');

  expectText('Leave meeting');
  expectNoText(/End meeting|Edit meeting|Invite people|Manage guests/);
});

test('a past meeting is read-only and shows who arrived when', async () => {
  const { backend } = await openMapWithDocuments({
    participants: [createParticipant(), createAna(getArrivalFields())],
  });

  await runAndSettle(() => backend.endMeeting(MEETING_ID));

  ['Meeting ended', 'Arrived', '7:00 PM'].forEach(expectText);
  expect(screen.queryAllByLabelText(/Meeting options|sharing$|Share location/)).toEqual([]);
});
