import { z } from 'zod';

import { coordinatesSchema } from './geo';

/** The area that the map tiles, routing tiles and place index of one build cover. */
export const regionSchema = z.object({
  name: z.string(),
  center: coordinatesSchema,
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
});
export type Region = z.infer<typeof regionSchema>;
