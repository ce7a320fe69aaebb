import { CODE_LIFETIME_MS } from './limits';
import type { Meeting } from './meeting';
import { normalizeText, truncateText } from './text';
import { MINUTE_MS } from './time';
import { getTimeZoneOption } from './timeZone';

type MeetingSummary = Pick<Meeting, 'title' | 'place' | 'startAt' | 'timeZone'>;

/** Bounds the number of billed segments; NFKC can expand one character to 18. */
const MAX_SMS_FIELD_LENGTH = 60;
const DIALLABLE_NUMBER = /\+?\(?\p{Nd}(?:[ ()./\p{Pd}]{0,3}\p{Nd}){6,}/gu;
const DATE_OR_YEAR_RANGE =
  /^\(?(\d\d?[./-]\d\d?[./-]20\d\d|20\d\d-\d\d-\d\d|(19|20)\d\d ?\p{Pd} ?20\d\d)$/u;
/** A colon between digits is a time of day. */
const URL_PUNCTUATION = /[.。](?=\S)|(?<!\d):(?=\S)|:(?=[^\s\d])/g;

/** Keeps user text on one line, without anything that a phone would turn into a link. */
function sanitizeSmsText(text: string): string {
  const plainText = normalizeText(text.normalize('NFKC'))
    .replace(DIALLABLE_NUMBER, (digits) => (DATE_OR_YEAR_RANGE.test(digits) ? digits : '***'))
    .replace(URL_PUNCTUATION, '$& ');
  return truncateText(plainText, MAX_SMS_FIELD_LENGTH);
}

/** The start in the meeting's time zone, such as "Fri, Jan 15, 7:30 PM GMT-3". */
export function formatMeetingStart({ startAt, timeZone }: MeetingSummary): string {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: getTimeZoneOption(timeZone),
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
