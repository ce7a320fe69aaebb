import { z } from 'zod';

import { travelModeSchema } from './eta';
import { storedTimeSchema } from './fields';
import { MAX_PARTICIPANT_COUNT } from './limits';
import type { Place } from './place';

export const FORMER_MEMBER_NAME = 'Former member';

export const participantSchema = z.object({
  id: z.string(),
  meetingId: z.string(),
  userId: z.string().optional(),
  state: z.enum(['invited', 'joined', 'declined', 'left']),
  /** Copied from the profile on joining; until then others see `phoneSuffix`. */
  displayName: z.string().optional(),
  avatarColor: z.string().optional(),
  phoneSuffix: z.string().optional(),
  travelMode: travelModeSchema,
  sharing: z.boolean(),
  /** Distinguishes a pause from never having shared. */
  isPaused: z.boolean(),
  /** The `changedAt` of the last applied `setSharing`. */
  sharingChangedAt: storedTimeSchema.optional(),
  arrived: z.boolean(),
  arrivedAt: storedTimeSchema.optional(),
  arrivedPlaceId: z.string().optional(),
  invitedAt: storedTimeSchema,
});
export type Participant = z.infer<typeof participantSchema>;

export type ParticipantStatus = Participant['state'] | 'sharing' | 'paused' | 'arrived';

/** Whether the participant counts toward the limit and is expected at the place. */
export function isAttending({ state }: Pick<Participant, 'state'>): boolean {
  return state === 'invited' || state === 'joined';
}

export function getRemainingCapacity(participants: Participant[]): number {
  return MAX_PARTICIPANT_COUNT - participants.filter(isAttending).length;
}

export function hasArrivedAt(participant: Participant, place: Place): boolean {
  return participant.arrived && participant.arrivedPlaceId === place.providerId;
}

export function getParticipantStatus(
  participant: Participant,
  place: Place,
  hasFix: boolean,
): ParticipantStatus {
  if (participant.state !== 'joined') return participant.state;
  if (hasArrivedAt(participant, place)) return 'arrived';
  if (participant.isPaused) return 'paused';
  return hasFix ? 'sharing' : 'joined';
}

export function getParticipantName(
  participant: Pick<Participant, 'displayName' | 'phoneSuffix'>,
  contactLabel?: string,
): string {
  return participant.displayName ?? contactLabel ?? `•• ${participant.phoneSuffix}`;
}
