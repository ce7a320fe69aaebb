import { z } from 'zod';

import { makeOptional, epochMsSchema, storedTimeSchema } from './fields';
import { MAX_TITLE_LENGTH } from './limits';
import { placeSchema } from './place';
import { createTextSchema } from './text';
import { isTimeZone } from './timeZone';

export const meetingSchema = z.object({
  id: z.string(),
  organizerId: z.string(),
  title: z.string().optional(),
  place: placeSchema,
  startAt: storedTimeSchema,
  endAt: storedTimeSchema.optional(),
  timeZone: z.string(),
  status: z.enum(['scheduled', 'active', 'ended', 'cancelled']),
  activatedAt: storedTimeSchema.optional(),
  endedAt: storedTimeSchema.optional(),
  /** When sharing stops at the latest, whether or not the scheduler has run. */
  expiresAt: storedTimeSchema,
  /** Set once `startAt` was edited; reminders scheduled on phones may be outdated since. */
  isRescheduled: z.boolean().optional(),
  createdAt: storedTimeSchema,
  /** In order of joining. */
  joinedUserIds: z.array(z.string()),
  shareIdByUserId: z.record(z.string(), z.string()),
});
export type Meeting = z.infer<typeof meetingSchema>;
type MeetingStatus = Meeting['status'];

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH, 'title-too-long');

export const meetingInputSchema = z.object({
  meetingId: z.guid(),
  title: makeOptional(titleSchema.transform((title) => title || undefined)),
  place: placeSchema,
  startAt: epochMsSchema,
  endAt: makeOptional(epochMsSchema),
  timeZone: z.string().max(64).refine(isTimeZone, 'expected an IANA time zone'),
});
export type MeetingInput = z.infer<typeof meetingInputSchema>;

type StatusFields = Pick<Meeting, 'status' | 'expiresAt'>;

/** The stored status, except that a meeting past `expiresAt` has ended. */
export function getMeetingStatus(meeting: StatusFields, now: number): MeetingStatus {
  return meeting.status !== 'cancelled' && now >= meeting.expiresAt ? 'ended' : meeting.status;
}

export function isMeetingActive(meeting: StatusFields, now: number): boolean {
  return getMeetingStatus(meeting, now) === 'active';
}

/** Whether the meeting is scheduled or active. */
export function isMeetingOpen(meeting: StatusFields, now: number): boolean {
  return ['scheduled', 'active'].includes(getMeetingStatus(meeting, now));
}

export function getMeetingName(meeting: Pick<Meeting, 'title' | 'place'>): string {
  return meeting.title ?? meeting.place.name;
}
