import { MINUTE_MS } from '../../domain/time';
import {
  changeStatus,
  flushPromises,
  deliverPositionAt,
  startSharing,
} from '../../tests/support/sharing';

async function returnAfterSilence(silenceMs: number) {
  const phone = await startSharing();
  await deliverPositionAt(phone, 1_000);
  await changeStatus(phone, { isForeground: false });
  await jest.advanceTimersByTimeAsync(silenceMs);
  await changeStatus(phone, { isForeground: true });
  return phone;
}

test.each([
  [2 * MINUTE_MS - 1, 1],
  [2 * MINUTE_MS, 2],
])('S11: foregrounding after %d ms of silence leaves %d starts', async (silenceMs, startCount) => {
  const phone = await returnAfterSilence(silenceMs);

  expect(phone.systemCalls).toEqual(Array(startCount).fill('start tracking'));
});

test.each([
  [2 * MINUTE_MS - 1, 'good'],
  [2 * MINUTE_MS, 'none'],
])('S11: after %d ms of further silence the signal is %s', async (silenceMs, signal) => {
  const { tracker } = (await returnAfterSilence(2 * MINUTE_MS)).services;

  await jest.advanceTimersByTimeAsync(silenceMs);
  await tracker.refreshAccess();

  expect(tracker.store.getState().signal).toBe(signal);
});

test('location services that go off in the background do not end the registration', async () => {
  const phone = await startSharing();
  phone.permissions.location = 'services-off';

  await changeStatus(phone, { isForeground: false });

  expect(phone.isTracking).toBe(true);
});

test('corrupt stored sharing state stops tracking', async () => {
  const phone = await startSharing();
  phone.storedValues.set('nearly/v1/sharing', '{"shares":');

  phone.startProcess();
  await flushPromises();

  expect(phone.isTracking).toBe(false);
});

test('tracking stops when the credentials are gone after a restart', async () => {
  const phone = await startSharing();
  phone.backend.userId = undefined;

  phone.startProcess();
  await flushPromises();

  expect(phone.isTracking).toBe(false);
});
