import fc from 'fast-check';

import type { Position } from '../../domain/fix';
import type { FakePhone } from '../../tests/support/FakePhone';
import { createMeeting, createPosition } from '../../tests/support/fixtures';
import {
  changeIntent,
  changeStatus,
  flushPromises,
  startSharing,
} from '../../tests/support/sharing';

const MEETING_IDS = ['a', 'b'];
const FREQUENT_ACTIONS = [
  'move',
  'move',
  'move',
  'record',
  'pause',
  'resume',
  'resume',
  'offline',
  'reconnect',
  'stall',
  'release',
  'restart',
] as const;

const arbitrarySteps = fc.array(
  fc.record({
    action: fc.oneof(
      { weight: 20, arbitrary: fc.constantFrom(...FREQUENT_ACTIONS) },
      fc.constantFrom('leave', 'end'),
    ),
    meetingId: fc.constantFrom(...MEETING_IDS),
  }),
  { maxLength: 40, size: 'max' },
);
type Step = typeof arbitrarySteps extends fc.Arbitrary<(infer Element)[]> ? Element : never;

/** Drives a phone, and tracks independently which positions each meeting may receive. */
class Scenario {
  /** Each entry is a meeting id and a latitude; every position has its own latitude. */
  permittedFixes = new Set<string>();
  /** The newest position delivered during the current share of each meeting. */
  newestLatByMeetingId = new Map<string, number>();
  sharedIds = new Set(MEETING_IDS);
  endedIds = new Set<string>();
  private leftIds = new Set<string>();
  private positionCount = 0;
  /** A position that the system recorded but has not delivered to the app yet. */
  private delayedPosition?: Position;

  constructor(readonly phone: FakePhone) {}

  async applyStep({ action, meetingId }: Step) {
    const { phone } = this;
    await jest.advanceTimersByTimeAsync(1_000);
    switch (action) {
      case 'record':
        this.delayedPosition = this.recordPosition();
        return;
      case 'move':
        return this.deliverPositions();
      case 'pause':
      case 'resume':
      case 'leave':
        return this.applyIntent(meetingId, action);
      case 'end':
        this.endedIds.add(meetingId);
        return phone.backend.endMeeting(meetingId);
      case 'offline':
      case 'reconnect':
        return changeStatus(phone, { isOnline: action === 'reconnect' });
      case 'stall':
        phone.backend.network = 'stalled';
        return;
      case 'release':
        // Stalled requests reach the server late and in reverse order.
        await Promise.allSettled(
          phone.backend.stalledRequests
            .splice(0)
            .reverse()
            .map(async (applyRequest) => applyRequest()),
        );
        return;
      case 'restart':
        phone.startProcess();
        return flushPromises();
    }
  }

  private recordPosition() {
    this.positionCount += 1;
    const position = createPosition({ offsetNorthM: this.positionCount * 100 });
    for (const meetingId of this.sharedIds) this.permittedFixes.add(`${meetingId} ${position.lat}`);
    return position;
  }

  private async deliverPositions() {
    const position = this.recordPosition();
    for (const meetingId of this.sharedIds) this.newestLatByMeetingId.set(meetingId, position.lat);
    for (const deliveredPosition of [this.delayedPosition, position]) {
      if (deliveredPosition) void this.phone.deliverPositions([deliveredPosition]);
      await flushPromises();
    }
    this.delayedPosition = undefined;
  }

  private async applyIntent(meetingId: string, action: 'pause' | 'resume' | 'leave') {
    if (this.leftIds.has(meetingId)) return;
    if (action === 'leave') this.leftIds.add(meetingId);
    if (action === 'resume') this.sharedIds.add(meetingId);
    else this.sharedIds.delete(meetingId);
    this.newestLatByMeetingId.delete(meetingId);
    await changeIntent(
      this.phone,
      createMeeting({ id: meetingId }),
      action === 'resume' ? 'share' : action,
    );
  }
}

/** Checks `assertOutcome` after each of 300 random sequences, followed by a reconnection. */
function checkProperty(assertOutcome: (scenario: Scenario) => void) {
  const property = fc.asyncProperty(arbitrarySteps, async (steps) => {
    const scenario = new Scenario(
      await startSharing(MEETING_IDS.map((id) => createMeeting({ id }))),
    );
    for (const step of steps) await scenario.applyStep(step);
    await changeStatus(scenario.phone, { isOnline: false });
    await changeStatus(scenario.phone, { isOnline: true });
    await jest.advanceTimersByTimeAsync(60_000);
    assertOutcome(scenario);
  });
  return fc.assert(property, { seed: 20_270_109, numRuns: 300 });
}

test('no position recorded while sharing was off is ever sent', () =>
  checkProperty(({ phone, permittedFixes }) => {
    const forbiddenFixes = phone.backend.attemptedFixes.filter(
      ({ meetingId, lat }) => !permittedFixes.has(`${meetingId} ${lat}`),
    );
    expect(forbiddenFixes).toEqual([]);
  }));

test('after reconnecting, the server has the newest position', () =>
  checkProperty(({ phone, newestLatByMeetingId, endedIds }) => {
    for (const [meetingId, lat] of newestLatByMeetingId) {
      if (endedIds.has(meetingId)) continue;
      expect(phone.backend.storedFixes.findLast((fix) => fix.meetingId === meetingId)?.lat).toBe(
        lat,
      );
    }
  }));

test("after reconnecting, the server's sharing state is the user's last choice", () =>
  checkProperty(({ phone, sharedIds, endedIds }) => {
    const serverIds = phone.backend.documents.meetings
      .filter(({ shareIdByUserId }) => shareIdByUserId.sam)
      .map(({ id }) => id);
    expect(serverIds).toEqual(MEETING_IDS.filter((id) => sharedIds.has(id) && !endedIds.has(id)));
  }));
