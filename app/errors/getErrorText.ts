import { getIssueReason, RefusalError, type RefusalReason } from '../../domain/errors';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_GROUP_MEMBER_COUNT,
  MAX_PARTICIPANT_COUNT,
  MAX_QUERY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../domain/limits';
import { formatWaitTime } from '../locale/phrases';

const TEXT_BY_REASON: Record<RefusalReason, string> = {
  'invalid-input': 'Something in there isn’t valid. Check it and try again.',
  'name-required': 'Enter a name.',
  'name-too-long': `Names can have up to ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  'title-too-long': `Titles can have up to ${MAX_TITLE_LENGTH} characters.`,
  'query-too-long': `Searches can have up to ${MAX_QUERY_LENGTH} characters.`,
  'place-required': 'Choose where to meet.',
  'phone-invalid': 'That isn’t a valid phone number. Check the area code.',
  'phone-too-short': 'That number is too short. Include the area code.',
  'phone-too-long': 'That number is too long.',
  'phone-country-unknown': 'That country code doesn’t exist.',
  'phone-country-unsupported': 'Nearly can’t text numbers in that country.',
  'phone-premium-rate': 'Nearly can’t text premium-rate numbers.',
  'code-incorrect': 'That code isn’t right. Check the message and try again.',
  'code-expired': 'That code has expired. Ask for a new one.',
  'code-attempts-exceeded': 'Too many wrong tries. Ask for a new code.',
  'start-in-past': 'That start time has passed.',
  'start-too-late': 'Meetings can be planned up to a year ahead.',
  'start-after-expiry': 'This meeting is already live and ends within 12 hours, before that time.',
  'end-before-start': 'End time must be after the start.',
  'end-in-past': 'That end time has passed.',
  'group-empty': 'Add at least one person.',
  'group-full': `A group can have up to ${MAX_GROUP_MEMBER_COUNT} people.`,
  'signed-out': 'Nearly couldn’t confirm that you’re signed in. Try again.',
  'account-deleted': 'This account was deleted.',
  'not-joined': 'You’re no longer in this meeting.',
  'already-joined': 'You’ve already joined this meeting.',
  'not-organizer': 'Only the organizer can do that.',
  'access-denied': 'You don’t have access to this.',
  'meeting-id-taken': 'That meeting already exists. Go back and create a new one.',
  'meeting-closed': 'This meeting is over.',
  'meeting-not-active': 'This meeting hasn’t started yet.',
  'meeting-already-active': 'This meeting has started. End it instead.',
  'meeting-full': `A meeting can have up to ${MAX_PARTICIPANT_COUNT} people.`,
  'participant-unknown': 'That person is no longer in this meeting.',
  'invite-unknown': 'This link doesn’t lead to an invitation. Check that it’s complete.',
  'invite-other-number': 'Invitations only work for the number they were sent to.',
  'invite-removed': 'The organizer took this invitation back.',
  'invite-expired': 'The meeting is over, so its link no longer works.',
  'invite-cancelled': 'The organizer called it off.',
  'invite-answered': 'That person has already answered.',
  'not-sharing': 'You’re not sharing your location.',
  'location-not-permitted': 'Nearly needs precise location for that. You can allow it in Settings.',
  'position-unavailable': 'Your phone can’t tell exactly where you are. Try again outside.',
  'route-unavailable': 'Nearly can’t find a route from where you are.',
  'sms-failed': 'The text message couldn’t be sent. Try again.',
  'rate-limited': 'That’s too many for now.',
  'server-error': 'Something went wrong. Try again.',
  unreachable: 'Can’t reach Nearly. Check your connection and try again.',
};

export function getReasonText(reason: RefusalReason, retryAfterMs?: number): string {
  const text = TEXT_BY_REASON[reason];
  return retryAfterMs ? `${text} Try again in ${formatWaitTime(retryAfterMs)}.` : text;
}

export function getErrorText(error: Error | null | undefined): string | undefined {
  if (!error) return undefined;
  return error instanceof RefusalError
    ? getReasonText(error.reason, error.retryAfterMs)
    : getReasonText('server-error');
}

/** The message of a form field's error is a refusal reason. */
export function getFieldErrorText(error: { message?: string } | undefined): string | undefined {
  return error && getReasonText(getIssueReason(error.message));
}
