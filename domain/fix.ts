import { z } from 'zod';

import { storedTimeSchema } from './fields';
import { coordinatesSchema, getDistanceM, type Coordinates } from './geo';
import {
  ARRIVAL_RADIUS_M,
  ETA_DISTANCE_M,
  ETA_INTERVAL_MS,
  FIX_DISTANCE_M,
  FIX_INTERVAL_MS,
  MAX_FIX_ACCURACY_M,
  STALE_FIX_TIMEOUT_MS,
} from './limits';

/** A reading of the device's location. */
export const positionSchema = coordinatesSchema.extend({
  accuracyM: z.number(),
  heading: z.number().optional(),
  recordedAt: storedTimeSchema,
});
export type Position = z.infer<typeof positionSchema>;

/** A position published to one meeting; `recordedAt` is in server time. */
export const fixSchema = positionSchema.extend({
  meetingId: z.string(),
  userId: z.string(),
  shareId: z.string(),
});
export type LocationFix = z.infer<typeof fixSchema>;

export function isAccurate(position: Position): boolean {
  return position.accuracyM <= MAX_FIX_ACCURACY_M;
}

export function isFixStale(fix: Pick<Position, 'recordedAt'>, now: number): boolean {
  return now - fix.recordedAt >= STALE_FIX_TIMEOUT_MS;
}

export function isWithinArrivalRadius(point: Coordinates, destination: Coordinates): boolean {
  return getDistanceM(point, destination) <= ARRIVAL_RADIUS_M;
}

/** Whether someone who arrived has left, by more than the error that a fix may have. */
export function hasMovedAway(point: Coordinates, destination: Coordinates): boolean {
  return getDistanceM(point, destination) > ARRIVAL_RADIUS_M + MAX_FIX_ACCURACY_M;
}

function hasReachedThreshold(
  previous: Position | undefined,
  current: Position,
  distanceM: number,
  intervalMs: number,
): boolean {
  return (
    previous === undefined ||
    getDistanceM(previous, current) >= distanceM ||
    // The difference is negative after the device clock was set back.
    Math.abs(current.recordedAt - previous.recordedAt) >= intervalMs
  );
}

/** `previous` is the last published position. */
export function shouldPublishFix(previous: Position | undefined, current: Position): boolean {
  return (
    isAccurate(current) && hasReachedThreshold(previous, current, FIX_DISTANCE_M, FIX_INTERVAL_MS)
  );
}

/** `previous` is the position from which the last ETA was computed. */
export function shouldComputeEta(
  previous: Position | undefined,
  current: Position,
  destination: Coordinates,
): boolean {
  const hasEnteredArrivalRadius =
    isWithinArrivalRadius(current, destination) &&
    !(previous && isWithinArrivalRadius(previous, destination));
  return (
    hasEnteredArrivalRadius ||
    hasReachedThreshold(previous, current, ETA_DISTANCE_M, ETA_INTERVAL_MS)
  );
}
