import type { LocationObject } from 'expo-location';

import type { Position } from '../../domain/fix';

/** A missing heading is -1 on iOS but 0 on Android, where only the low speed reveals it. */
const MIN_HEADING_SPEED_MPS = 0.5;

export function toPosition({ coords, timestamp }: LocationObject): Position {
  const { latitude, longitude, accuracy, heading, speed } = coords;
  const hasHeading = heading !== null && heading >= 0 && (speed ?? 0) >= MIN_HEADING_SPEED_MPS;
  return {
    lat: latitude,
    lon: longitude,
    // iOS marks invalid coordinates with a negative accuracy.
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : Infinity,
    recordedAt: Math.round(timestamp),
    ...(hasHeading && { heading }),
  };
}
