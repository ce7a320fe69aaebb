import type { z } from 'zod';

import { makeOptional } from './fields';
import { coordinatesSchema, type Coordinates } from './geo';
import { MAX_ADDRESS_LENGTH, MAX_LABEL_LENGTH, MAX_PLACE_NAME_LENGTH } from './limits';
import { createTextSchema } from './text';

export const placeSchema = coordinatesSchema.extend({
  providerId: createTextSchema(MAX_LABEL_LENGTH).min(1),
  name: createTextSchema(MAX_PLACE_NAME_LENGTH).min(1),
  category: makeOptional(createTextSchema(MAX_LABEL_LENGTH)),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
});
export type Place = z.infer<typeof placeSchema>;

export function isSamePlace(first: Place, second: Place): boolean {
  return (
    first.providerId === second.providerId && first.lat === second.lat && first.lon === second.lon
  );
}

/** A place at exactly `lat`, `lon`, named after `nearestAddress` when there is one. */
export function createPinPlace({ lat, lon }: Coordinates, nearestAddress?: Place): Place {
  const coordinatesText = `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  return {
    providerId: `pin/${coordinatesText}`,
    name: nearestAddress?.name ?? 'Dropped pin',
    address: nearestAddress?.address ?? coordinatesText,
    lat,
    lon,
  };
}
