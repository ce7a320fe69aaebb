import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { FakePhone } from '../../tests/support/FakePhone';
import {
  createMeeting,
  createPosition,
  createScheduledMeeting,
  MEETING_ID,
} from '../../tests/support/fixtures';
import {
  changeIntent,
  changeStatus,
  flushPromises,
  listRequestNames,
  deliverPositionAt,
  startSharing,
} from '../../tests/support/sharing';
import { toPosition } from '../device/toPosition';

test('S1: after leaving meeting A and sharing in B, only B gets a fix', async () => {
  const [meetingA, meetingB] = [createMeeting({ id: 'a' }), createMeeting({ id: 'b' })];
  const phone = await startSharing([meetingA]);
  await changeIntent(phone, meetingA, 'leave');
  phone.backend.setDocuments({ meetings: [meetingB] });
  await changeIntent(phone, meetingB, 'share');

  await deliverPositionAt(phone, 100);

  expect(phone.backend.attemptedFixes).toMatchObject([{ meetingId: 'b' }]);
});

test('S2: a meeting that ends in the background stops sharing after one refused write', async () => {
  const phone = await startSharing();
  await changeStatus(phone, { isForeground: false });
  phone.backend.endMeeting(MEETING_ID);

  await deliverPositionAt(phone, 1_000);
  await deliverPositionAt(phone, 2_000);

  expect(listRequestNames(phone)).toEqual(['writeFix', 'fetchMeeting']);
  expect(phone.services.shareStore.state.pendingPosition).toBeUndefined();
  expect(phone.isTracking).toBe(false);
});

describe('S3: a pause while offline', () => {
  async function pauseOffline() {
    const phone = await startSharing();
    await changeStatus(phone, { isOnline: false });
    await deliverPositionAt(phone, 1_000);
    await changeIntent(phone, createMeeting(), 'pause');
    return phone;
  }

  test('stops tracking at once', async () => {
    expect((await pauseOffline()).isTracking).toBe(false);
  });

  test('is sent after a restart and a reconnection, without a fix', async () => {
    const phone = await pauseOffline();
    phone.startProcess();
    await flushPromises();

    await changeStatus(phone, { isOnline: true });

    expect(listRequestNames(phone)).toEqual(['setSharing']);
    expect(phone.backend.getInputs('setSharing')).toMatchObject([{ shareId: null }]);
  });
});

test('S4: of 40 positions recorded offline, only the last is written', async () => {
  const phone = await startSharing();
  await changeStatus(phone, { isOnline: false });
  const positions = Array.from({ length: 40 }, (_, index) =>
    createPosition({ offsetNorthM: index * 100 }),
  );
  for (const position of positions) await phone.deliverPositions([position]);

  await changeStatus(phone, { isOnline: true });

  expect(phone.backend.storedFixes).toMatchObject(positions.slice(-1));
});

test('S5: a position 60 m from the place with an accuracy of 1,500 m is dropped', async () => {
  const phone = await startSharing();

  await deliverPositionAt(phone, 60, 1_500);

  expect(listRequestNames(phone)).toEqual([]);
});

test.each([
  ['writeFix', 20],
  ['computeEta', 5],
])('S6: standing still for five minutes sends %s %d times', async (name, expectedCount) => {
  const phone = await startSharing();

  for (let second = 0; second < 300; second += 1) await deliverPositionAt(phone, 1_000);

  expect(phone.backend.getInputs(name)).toHaveLength(expectedCount);
});

test('S7: a minute of callbacks 1 m apart gives five writes without a heading', async () => {
  const phone = await startSharing();

  for (let second = 0; second <= 60; second += 1) {
    const { lat: latitude, lon: longitude } = createPosition({ offsetNorthM: second });
    const coords = {
      latitude,
      longitude,
      accuracy: 5,
      heading: -1,
      speed: 1,
      altitude: null,
      altitudeAccuracy: null,
    };
    await phone.deliverPositions([toPosition({ coords, timestamp: Date.now() })]);
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(phone.backend.storedFixes.map((fix) => 'heading' in fix)).toEqual(Array(5).fill(false));
});

test.each([3, -3])(
  "S8: with the sender's clock %d minutes off, a fix carries server time",
  async (offsetMinutes) => {
    const phone = new FakePhone();
    phone.backend.clockOffsetMs = offsetMinutes * MINUTE_MS;
    await startSharing([createMeeting()], phone);

    await deliverPositionAt(phone, 1_000);

    expect(phone.backend.storedFixes).toMatchObject([{ recordedAt: phone.backend.now }]);
  },
);

test('S10: after a process restart without UI, the task sends the fix and the ETA', async () => {
  const phone = await startSharing();
  await changeStatus(phone, { isForeground: false });

  phone.startProcess();
  await phone.deliverPositions([createPosition({ offsetNorthM: 1_000 })]);

  expect(listRequestNames(phone)).toEqual(['writeFix', 'computeEta']);
});

test('a fresh position is published as soon as sharing starts', async () => {
  const phone = new FakePhone();
  phone.currentPositionAgeMs = 0;

  await startSharing([createMeeting()], phone);

  expect(phone.backend.storedFixes).toHaveLength(1);
});

test('one subscription serves two meetings', async () => {
  const phone = await startSharing([createMeeting({ id: 'a' }), createMeeting({ id: 'b' })]);

  await deliverPositionAt(phone, 1_000);

  expect(phone.systemCalls).toEqual(['start tracking']);
  expect(phone.backend.storedFixes).toMatchObject([{ meetingId: 'a' }, { meetingId: 'b' }]);
});

test('a scheduled meeting gets no fix while another is active', async () => {
  const phone = await startSharing([
    createMeeting({ id: 'a' }),
    createScheduledMeeting({ id: 'b' }),
  ]);

  await deliverPositionAt(phone, 1_000);

  expect(phone.backend.attemptedFixes).toMatchObject([{ meetingId: 'a' }]);
});

test('a position recorded before sharing started is dropped', async () => {
  const phone = await startSharing();

  await phone.deliverPositions([createPosition({ recordedAt: Date.now() - 1 })]);

  expect(phone.backend.attemptedFixes).toEqual([]);
});

test('tracking stops at expiresAt, also offline and in the background', async () => {
  const phone = await startSharing([createMeeting({ expiresAt: Date.now() + 1_000 })]);
  await changeStatus(phone, { isOnline: false, isForeground: false });

  await deliverPositionAt(phone, 1_000);

  expect([phone.isTracking, phone.backend.attemptedFixes]).toEqual([false, []]);
});

test('a phone in the background learns of a later end from computeEta', async () => {
  const phone = await startSharing([createMeeting({ expiresAt: Date.now() + 2_000 })]);
  await changeStatus(phone, { isForeground: false });
  phone.backend.updateMeeting(MEETING_ID, { expiresAt: Date.now() + HOUR_MS });

  await deliverPositionAt(phone, 1_000);
  await deliverPositionAt(phone, 2_000);

  expect(phone.backend.storedFixes).toHaveLength(2);
});

test.each([
  [9_999, 0],
  [10_000, 1],
])(
  '%d ms into a stalled write, the callback has returned %d times',
  async (elapsedMs, expectedCount) => {
    const phone = await startSharing();
    phone.backend.network = 'stalled';
    const onReturn = jest.fn();

    void phone.deliverPositions([createPosition()]).then(onReturn);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onReturn).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a pause does not wait for a stalled write', async () => {
  const phone = await startSharing();
  phone.backend.network = 'stalled';
  await deliverPositionAt(phone, 1_000);
  phone.backend.network = 'online';

  await changeIntent(phone, createMeeting(), 'pause');

  expect(listRequestNames(phone)).toEqual(['setSharing']);
});

test('sharing stops when another phone takes over', async () => {
  const phone = await startSharing();
  phone.backend.updateMeeting(MEETING_ID, { shareIdByUserId: { sam: 'other-phone' } });

  await deliverPositionAt(phone, 1_000);

  expect(phone.isTracking).toBe(false);
});

test('an outdated meeting list does not stop a share that the server confirms', async () => {
  const phone = await startSharing();

  await phone.services.publisher.applyMeetings([createMeeting()], 'sam');
  await flushPromises();

  expect(phone.isTracking).toBe(true);
});

test.each([HOUR_MS, -HOUR_MS])(
  'publishing recovers after the device clock jumps by %d ms',
  async (jumpMs) => {
    const phone = await startSharing();
    await deliverPositionAt(phone, 1_000);
    jest.setSystemTime(Date.now() + jumpMs);
    phone.backend.clockOffsetMs = -jumpMs;

    await deliverPositionAt(phone, 2_000);
    const { lat } = await deliverPositionAt(phone, 3_000);

    expect(phone.backend.storedFixes.at(-1)).toMatchObject({ lat, recordedAt: phone.backend.now });
  },
);
