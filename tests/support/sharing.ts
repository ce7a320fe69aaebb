import { FakePhone } from './FakePhone';
import { createMeeting, createPosition } from './fixtures';
import type { Share } from '../../app/sharing/share';
import type { Meeting } from '../../domain/meeting';

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** A phone without UI that shares with each of `meetings`. */
export async function startSharing(meetings = [createMeeting()], phone = new FakePhone()) {
  phone.backend.setDocuments({ meetings });
  phone.startProcess();
  await flushPromises();
  for (const meeting of meetings) await changeIntent(phone, meeting, 'share');
  phone.backend.requests = [];
  return phone;
}

export async function changeIntent(phone: FakePhone, meeting: Meeting, intent: Share['intent']) {
  void phone.services.publisher.changeIntent(meeting, intent);
  await flushPromises();
}

/** One second later, the location task reports a position `offsetNorthM` from the place. */
export async function deliverPositionAt(phone: FakePhone, offsetNorthM: number, accuracyM = 10) {
  await jest.advanceTimersByTimeAsync(1_000);
  const position = createPosition({ offsetNorthM, accuracyM });
  void phone.deliverPositions([position]);
  await flushPromises();
  return position;
}

export async function changeStatus(phone: FakePhone, changes: Partial<FakePhone['status']>) {
  phone.setStatus(changes);
  await flushPromises();
}

export function listRequestNames({ backend }: FakePhone) {
  return backend.requests.map(({ name }) => name).filter((name) => name !== 'getServerTime');
}
