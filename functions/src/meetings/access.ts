import { RefusalError } from '../../../domain/errors';
import { getMeetingStatus, isMeetingOpen, type Meeting } from '../../../domain/meeting';

export function createNotJoinedRefusal(meetingId: string): RefusalError {
  return new RefusalError('not-joined', `the caller has not joined meetingId (${meetingId})`);
}

export function assertJoined(meeting: Meeting, userId: string): void {
  if (!meeting.joinedUserIds.includes(userId)) throw createNotJoinedRefusal(meeting.id);
}

export function assertOrganizer(meeting: Meeting, userId: string): void {
  assertJoined(meeting, userId);
  if (meeting.organizerId !== userId) {
    throw new RefusalError(
      'not-organizer',
      `the caller is not the organizer of meetingId (${meeting.id})`,
    );
  }
}

export function assertOpen(meeting: Meeting, now: number): void {
  if (!isMeetingOpen(meeting, now)) {
    throw new RefusalError(
      'meeting-closed',
      `status (${getMeetingStatus(meeting, now)}) must be scheduled or active`,
    );
  }
}

export function assertActive(meeting: Meeting, now: number): void {
  assertOpen(meeting, now);
  if (meeting.status !== 'active') {
    throw new RefusalError('meeting-not-active', `status (${meeting.status}) must be active`);
  }
}
