import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../domain/time';
import type { FakePhone } from '../../tests/support/FakePhone';
import { createScheduledMeeting, MEETING_ID, PARK } from '../../tests/support/fixtures';
import { createLivePhone, openLiveMap } from '../../tests/support/liveMeeting';
import { expectText, pressControls, runAndSettle } from '../../tests/support/screens';

function listReminders(phone: FakePhone) {
  return phone.reminders.map(
    ({ kind, triggerAt }) => `${kind} ${new Date(triggerAt).toISOString().slice(11, 16)}`,
  );
}

/** The meeting starts at 22:00 and is a 15-minute drive away. */
async function planDeparture() {
  const phone = await openLiveMap(createLivePhone(createScheduledMeeting()));
  phone.backend.handlers.estimateTravelTime = () => ({
    etaSeconds: 900,
    distanceM: 7_000,
    mode: 'drive',
  });
  await pressControls('When should I leave?');
  return phone;
}

test('a scheduled meeting gets the "Tap to start sharing" reminder', async () => {
  const phone = await openLiveMap(createLivePhone(createScheduledMeeting()));

  expect(phone.reminders).toMatchObject([
    { meetingId: MEETING_ID, body: expect.stringContaining('Tap to start sharing') },
  ]);
});

test('"When should I leave?" answers and sets a reminder', async () => {
  const phone = await planDeparture();

  expectText('Leave by 9:40 PM · 15 min drive · Reminder set');
  expect(listReminders(phone)).toEqual(['active 21:01', 'leave 21:40']);
});

describe.each([
  ['a new start', () => ({ startAt: Date.now() + 4 * HOUR_MS }), ['active 22:01', 'leave 22:40']],
  ['a new place', () => ({ place: PARK }), ['active 21:01']],
  [
    'an early start',
    () => ({ status: 'active' as const, activatedAt: Date.now() }),
    ['leave 21:40'],
  ],
  ['a cancellation', () => ({ status: 'cancelled' as const }), []],
])('reminders follow %s', (_description, getChanges, expectedReminders) => {
  test('while the app is open', async () => {
    const phone = await planDeparture();

    await runAndSettle(() => phone.backend.updateMeeting(MEETING_ID, getChanges()));

    expect(listReminders(phone)).toEqual(expectedReminders);
  });

  test('when its push wakes the closed app', async () => {
    const phone = await planDeparture();
    await screen.unmount();
    phone.setStatus({ isForeground: false });
    phone.backend.updateMeeting(MEETING_ID, getChanges());

    phone.startProcess();
    await phone.deliverPush();

    expect(listReminders(phone)).toEqual(expectedReminders);
  });
});

test('changing the travel mode cancels the reminder to leave', async () => {
  const phone = await planDeparture();

  await pressControls('Travel mode: Driving', 'Walking');

  expect(listReminders(phone)).toEqual(['active 21:01']);
});

test('signing out cancels the reminders', async () => {
  const phone = await planDeparture();

  await pressControls('Back', 'Settings', 'Sign out', 'Sign out');

  expect(phone.reminders).toEqual([]);
});
