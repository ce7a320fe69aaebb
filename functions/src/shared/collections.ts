import type { CollectionReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getCollection } from './database';
import { etaSchema, type Eta } from '../../../domain/eta';
import { storedTimeSchema } from '../../../domain/fields';
import { fixSchema, type LocationFix } from '../../../domain/fix';
import { groupSchema, type Group } from '../../../domain/group';
import { inviteSchema, type Invite } from '../../../domain/invite';
import { meetingSchema, type Meeting } from '../../../domain/meeting';
import { participantSchema, type Participant } from '../../../domain/participant';
import { userSchema, type User } from '../../../domain/user';

const verificationCodeSchema = z.object({
  codeHash: z.string(),
  attemptCount: z.number(),
  expiresAt: storedTimeSchema,
});

const rateCounterSchema = z.object({ count: z.number(), expiresAt: storedTimeSchema });

const deletionRequestSchema = z.object({
  userId: z.string(),
  requestedAt: storedTimeSchema,
  status: z.enum(['pending', 'done']),
  /** Finds the person's invites; present only while pending. */
  phone: z.string().optional(),
  expiresAt: storedTimeSchema.optional(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

const errorLogSchema = z.object({
  userId: z.string(),
  message: z.string(),
  stack: z.string().optional(),
  platform: z.string().optional(),
  appVersion: z.string().optional(),
  reportedAt: storedTimeSchema,
  expiresAt: storedTimeSchema,
});

export function getUsers(): CollectionReference<User> {
  return getCollection('users', userSchema);
}

export function getGroups(): CollectionReference<Group> {
  return getCollection('groups', groupSchema);
}

export function getMeetings(): CollectionReference<Meeting> {
  return getCollection('meetings', meetingSchema);
}

export function getParticipants(meetingId: string): CollectionReference<Participant> {
  return getCollection(`meetings/${meetingId}/participants`, participantSchema);
}

export function getFixes(meetingId: string): CollectionReference<LocationFix> {
  return getCollection(`meetings/${meetingId}/fixes`, fixSchema);
}

export function getEtas(meetingId: string): CollectionReference<Eta> {
  return getCollection(`meetings/${meetingId}/etas`, etaSchema);
}

export function getInvites(): CollectionReference<Invite> {
  return getCollection('invites', inviteSchema);
}

export function getVerificationCodes(): CollectionReference<
  z.infer<typeof verificationCodeSchema>
> {
  return getCollection('verificationCodes', verificationCodeSchema);
}

export function getRateCounters(): CollectionReference<z.infer<typeof rateCounterSchema>> {
  return getCollection('rateLimits', rateCounterSchema);
}

export function getDeletionRequests(): CollectionReference<DeletionRequest> {
  return getCollection('deletionRequests', deletionRequestSchema);
}

export function getErrorLogs(): CollectionReference<z.infer<typeof errorLogSchema>> {
  return getCollection('errorLogs', errorLogSchema);
}
