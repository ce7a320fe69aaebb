import { getMeetingName, type Meeting } from './meeting';

export const ANDROID_CHANNEL_ID = 'meetings';

export interface NotificationPayload {
  kind: 'invited' | 'active' | 'changed' | 'cancelled' | 'arrived' | 'leave';
  /** A phone replaces a displayed notification, local or pushed, that has the same id. */
  notificationId: string;
  meetingId: string;
  title: string;
  body: string;
}

type NamedMeeting = Pick<Meeting, 'id' | 'title' | 'place'>;

export function createNotification(
  kind: NotificationPayload['kind'],
  meeting: NamedMeeting,
  body: string,
): NotificationPayload {
  return {
    kind,
    notificationId: `${kind}-${meeting.id}`,
    meetingId: meeting.id,
    title: getMeetingName(meeting),
    body,
  };
}

/** Used for both the reminder that a phone schedules and the push that the server sends. */
export function createActivationNotification(meeting: NamedMeeting): NotificationPayload {
  return createNotification('active', meeting, 'The map is live. Tap to start sharing.');
}
