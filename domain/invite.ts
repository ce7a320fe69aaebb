import { z } from 'zod';

import { makeOptional, storedTimeSchema } from './fields';
import { participantSchema } from './participant';
import { placeSchema } from './place';

/** Ties a phone number to its participant row. The organizer has one too, without an SMS. */
export const inviteSchema = z.object({
  token: z.string(),
  meetingId: z.string(),
  participantId: z.string(),
  inviterId: z.string(),
  phone: z.string(),
  label: z.string().optional(),
  expiresAt: storedTimeSchema,
  /** Absent until the SMS gateway has accepted the invitation. */
  sentAt: storedTimeSchema.optional(),
  resentAt: storedTimeSchema.optional(),
  /** Set when the organizer removed the participant. */
  isRemoved: z.boolean().optional(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteResultSchema = z.object({
  phone: z.string(),
  participantId: z.string(),
  /** `limited`: the number has received too many SMS; retry after `retryAfterMs`. */
  status: z.enum(['sent', 'duplicate', 'failed', 'limited']),
  retryAfterMs: makeOptional(z.number()),
});
export type InviteResult = z.infer<typeof inviteResultSchema>;

const invitationPersonSchema = z.object({
  id: z.string(),
  state: participantSchema.shape.state,
  displayName: makeOptional(z.string()),
  avatarColor: makeOptional(z.string()),
  phoneSuffix: makeOptional(z.string()),
  isOrganizer: z.boolean(),
  isSelf: z.boolean(),
});
export type InvitationPerson = z.infer<typeof invitationPersonSchema>;

/** What an invitee may see of a meeting. */
export const invitationSchema = z.object({
  meetingId: z.string(),
  status: z.enum(['invited', 'joined', 'declined', 'left', 'full']),
  title: makeOptional(z.string()),
  place: placeSchema,
  startAt: z.number(),
  endAt: makeOptional(z.number()),
  activatedAt: makeOptional(z.number()),
  timeZone: z.string(),
  participants: z.array(invitationPersonSchema),
});
export type Invitation = z.infer<typeof invitationSchema>;
