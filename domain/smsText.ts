import { CODE_LIFETIME_MS } from './limits';
import type { Meeting } from './meeting';
import { normalizeText } from './text';
import { MINUTE_MS } from './time';

type MeetingSummary = Pick<Meeting, 'title' | 'place' | 'startAt' | 'timeZone'>;

/** Keeps user text on one line, and spaces out dots and colons so that no phone links it. */
function sanitizeSmsText(text: string): string {
  return normalizeText(text.normalize('NFKC')).replace(/([.。:])(?=\S)/g, '$1 ');
}

/** The start in the meeting's time zone, such as "Fri, Jan 15, 7:30 PM GMT-3". */
export function formatMeetingStart({ startAt, timeZone }: MeetingSummary): string {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return normalizeText(formatter.format(startAt));
}

export function getOrganizerName(displayName: string | undefined): string {
  return displayName ?? 'A friend';
}

function describeMeeting(meeting: MeetingSummary): string {
  const title = meeting.title ? `"${sanitizeSmsText(meeting.title)}"` : 'a meeting';
  return `${title} at ${sanitizeSmsText(meeting.place.name)} on ${formatMeetingStart(meeting)}`;
}

export function createInvitationSms(
  organizerName: string | undefined,
  meeting: MeetingSummary,
  inviteUrl: string,
): string {
  const senderName = sanitizeSmsText(getOrganizerName(organizerName));
  return `${senderName} invited you to ${describeMeeting(meeting)}. Join on Nearly: ${inviteUrl}`;
}

export function createCancellationSms(
  organizerName: string | undefined,
  meeting: MeetingSummary,
): string {
  const senderName = sanitizeSmsText(getOrganizerName(organizerName));
  return `Nearly: ${senderName} cancelled ${describeMeeting(meeting)}.`;
}

export function createCodeSms(code: string): string {
  const lifetimeMinutes = CODE_LIFETIME_MS / MINUTE_MS;
  return `${code} is your Nearly code. It expires in ${lifetimeMinutes} minutes. Don't share it.`;
}
