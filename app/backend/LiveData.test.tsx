import { RefusalError } from '../../domain/errors';
import { HOUR_MS } from '../../domain/time';
import type { FakePhone } from '../../tests/support/FakePhone';
import { createFix, MEETING_ID } from '../../tests/support/fixtures';
import { openLiveMap } from '../../tests/support/liveMeeting';
import {
  advanceTime,
  expectNoText,
  expectText,
  openMap,
  pressControls,
  relaunchApp,
  runAndSettle,
} from '../../tests/support/screens';

function listPositionKeys(phone: FakePhone) {
  return [...phone.storedValues.keys()].filter((key) => /fixes|etas/.test(key));
}

function listPositionSubscriptions({ backend }: FakePhone) {
  return [...backend.subscriptions].filter(({ name }) => name === 'fixes' || name === 'etas');
}

async function restartOffline(phone: FakePhone) {
  await runAndSettle(() => phone.setStatus({ isOnline: false }));
  await relaunchApp(phone);
}

test('Home opens from the cache after a cold start offline', async () => {
  await restartOffline(await openLiveMap());

  ['Friday dinner', /You’re offline/].forEach(expectText);
});

test('the map opens from the cache after a cold start offline', async () => {
  const phone = await openLiveMap();
  await restartOffline(phone);
  phone.mapMessages = [];

  await openMap(phone);

  expect(phone.mapScene?.markers).toHaveLength(2);
  expectText(/You’re offline/);
});

test.each(['{"truncated', '[{"id":7}]'])('the corrupt cache %s is discarded', async (json) => {
  const phone = await openLiveMap();
  phone.storedValues.set('nearly/v1/cache/meetings/sam', json);

  await restartOffline(phone);

  expectText('No connection');
  expect(phone.storedValues.has('nearly/v1/cache/meetings/sam')).toBe(false);
});

test.each([
  [
    'the meeting ends',
    (phone: FakePhone) => runAndSettle(() => phone.backend.endMeeting(MEETING_ID)),
  ],
  [
    'the meeting expires',
    () => runAndSettle(() => jest.setSystemTime(Date.now() + 3 * HOUR_MS), 5_000),
  ],
  ['the user leaves', () => pressControls('Meeting options', 'Leave meeting', 'Leave meeting')],
  ['the user signs out', () => pressControls('Back', 'Settings', 'Sign out', 'Sign out')],
])('cached positions are erased when %s', async (_description, performAction) => {
  const phone = await openLiveMap();
  expect(listPositionKeys(phone)).toHaveLength(2);

  await performAction(phone);

  expect(listPositionKeys(phone)).toEqual([]);
});

test('a purged position does not stay in the cache', async () => {
  const phone = await openLiveMap();

  await runAndSettle(() => phone.backend.setDocuments({ fixes: [createFix()] }));

  expect([...phone.storedValues].join()).not.toContain('-56.15');
});

test.each([
  ['the map closes', () => pressControls('Back')],
  ['another screen covers the map', () => pressControls('Invite people')],
  [
    'the app goes to the background',
    (phone: FakePhone) => runAndSettle(() => phone.setStatus({ isForeground: false })),
  ],
])('position listeners detach when %s', async (_description, performAction) => {
  const phone = await openLiveMap();
  expect(listPositionSubscriptions(phone)).toHaveLength(2);

  await performAction(phone);

  expect(listPositionSubscriptions(phone)).toEqual([]);
});

test('a failed listener is reported and resubscribes by itself', async () => {
  const [subscription] = listPositionSubscriptions(await openLiveMap());
  await runAndSettle(() =>
    subscription?.observer.onError(new RefusalError('access-denied', 'denied')),
  );
  expectText(/Live updates stopped/);

  await advanceTime(1_000);

  expectNoText(/Live updates stopped/);
});
