import { z } from 'zod';

import { storedTimeSchema } from './fields';

export const travelModeSchema = z.enum(['drive', 'walk', 'bicycle']);
export type TravelMode = z.infer<typeof travelModeSchema>;

/** After a routing failure `isAvailable` is false and the last route, if any, remains. */
export const etaSchema = z.object({
  meetingId: z.string(),
  userId: z.string(),
  mode: travelModeSchema,
  computedAt: storedTimeSchema,
  isAvailable: z.boolean(),
  etaSeconds: z.number().optional(),
  distanceM: z.number().optional(),
  routePolyline: z.string().optional(),
});
export type Eta = z.infer<typeof etaSchema>;
