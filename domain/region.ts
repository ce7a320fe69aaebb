import { z } from 'zod';

import { coordinatesSchema, type Coordinates } from './geo';

/** The area that the map tiles, routing tiles and place index of one build cover. */
export const regionSchema = z.object({
  name: z.string(),
  center: coordinatesSchema,
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
});
export type Region = z.infer<typeof regionSchema>;

export function isInsideBounds({ lat, lon }: Coordinates, bounds: Region['bounds']): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}
