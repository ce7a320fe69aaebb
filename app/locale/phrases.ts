import {
  getParticipantName,
  type Participant,
  type ParticipantStatus,
} from '../../domain/participant';
import { truncateText } from '../../domain/text';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';

const MAX_SHORT_NAME_LENGTH = 12;

export const STATUS_WORDS: Record<ParticipantStatus, string> = {
  invited: 'Invited',
  joined: 'Joined',
  sharing: 'Sharing',
  paused: 'Paused',
  arrived: 'Arrived',
  declined: 'Declined',
  left: 'Left',
};

export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00A0');
}

export function formatPeopleCount(count: number): string {
  return count === 1 ? '1 person' : `${count} people`;
}

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Rounds up to whole minutes, and to at least one. */
export function formatWaitTime(durationMs: number): string {
  return formatMinutes(Math.max(1, Math.ceil(durationMs / MINUTE_MS)));
}

export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS
    ? `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s ago`
    : `${formatMinutes(Math.floor(ageMs / MINUTE_MS))} ago`;
}

export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** The first name, or the last digits of the number, for a marker or an avatar caption. */
export function getShortName(
  person: Pick<Participant, 'displayName' | 'phoneSuffix'>,
  contactLabel?: string,
): string {
  const [firstName] = (person.displayName ?? contactLabel ?? '').split(' ');
  return firstName ? truncateText(firstName, MAX_SHORT_NAME_LENGTH) : getParticipantName(person);
}
