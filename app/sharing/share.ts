import { z } from 'zod';

import { positionSchema, shouldPublishFix, type Position } from '../../domain/fix';
import { coordinatesSchema, pickCoordinates } from '../../domain/geo';
import { isMeetingActive, isMeetingOpen, meetingSchema, type Meeting } from '../../domain/meeting';

/** What the user has asked for in one meeting, and how far this phone has got with it. */
export const shareSchema = meetingSchema.pick({ status: true, expiresAt: true }).extend({
  meetingId: z.string(),
  destination: coordinatesSchema,
  intent: z.enum(['share', 'pause', 'leave']),
  /** Whether the server has confirmed `intent`. */
  isSynced: z.boolean(),
  /** The id that this phone generated when sharing was last turned on. */
  shareId: z.string(),
  /** In server time; orders intents that reach the server out of order. */
  changedAt: z.number(),
  /** Since when sharing is on and the meeting known to be active; in device time, like positions. */
  startedAt: z.number(),
  publishedPosition: positionSchema.optional(),
  routedPosition: positionSchema.optional(),
});
export type Share = z.infer<typeof shareSchema>;

export function getMeetingFields(
  meeting: Meeting,
): Pick<Share, 'meetingId' | 'status' | 'expiresAt' | 'destination'> {
  const { id, status, expiresAt, place } = meeting;
  return { meetingId: id, status, expiresAt, destination: pickCoordinates(place) };
}

export function isShareLive(share: Share, now: number): boolean {
  return share.intent === 'share' && isMeetingActive(share, now);
}

/**
 * The meeting may have been postponed or extended since this phone saw it. So past `expiresAt`, a
 * share waits like a scheduled one, without positions, until the server reports the status.
 */
export function applyExpiry(share: Share, now: number): Share | undefined {
  if (isMeetingOpen(share, now)) return share;
  const isEndConfirmed = share.status === 'ended' || share.status === 'cancelled';
  if (isEndConfirmed || (share.isSynced && share.intent !== 'share')) return undefined;
  return { ...share, status: 'scheduled', publishedPosition: undefined, routedPosition: undefined };
}

/** A position recorded before sharing started or the meeting became active is never due. */
export function isPositionDue(share: Share, position: Position): boolean {
  return (
    share.intent === 'share' &&
    share.status === 'active' &&
    position.recordedAt >= share.startedAt &&
    shouldPublishFix(share.publishedPosition, position)
  );
}

export type SharingState = 'on' | 'off' | 'pausing' | 'leaving' | 'other-device';

/** Combines this phone's intent with the server's record, which may lag behind it. */
export function getSharingState(
  share: Share | undefined,
  meeting: Meeting,
  userId: string,
): SharingState {
  if (share?.intent === 'share') return 'on';
  if (share && !share.isSynced) return share.intent === 'pause' ? 'pausing' : 'leaving';
  const serverShareId = meeting.shareIdByUserId[userId];
  return serverShareId && serverShareId !== share?.shareId ? 'other-device' : 'off';
}
