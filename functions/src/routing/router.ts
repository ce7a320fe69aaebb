import { access } from 'node:fs/promises';
import path from 'node:path';

import type * as Valhalla from '@valhallajs/valhallajs';
import { z } from 'zod';

import { createValhallaConfig, ROUTING_DIRECTORY_NAME } from './valhallaConfig';
import { RefusalError } from '../../../domain/errors';
import type { TravelMode } from '../../../domain/eta';
import { pickCoordinates, type Coordinates } from '../../../domain/geo';
import type { Route } from '../../../domain/route';

export interface Router {
  /** Rejects with `route-unavailable` when a point is off the road network or no route exists. */
  computeRoute(origin: Coordinates, destination: Coordinates, mode: TravelMode): Promise<Route>;
}

const COSTING_BY_MODE: Record<TravelMode, string> = {
  drive: 'auto',
  walk: 'pedestrian',
  bicycle: 'bicycle',
};

const responseSchema = z.object({
  trip: z.object({
    summary: z.object({ time: z.number(), length: z.number() }),
    legs: z.tuple([z.object({ shape: z.string() })]),
  }),
});

export async function loadRouter(regionDirectory: string): Promise<Router> {
  // Valhalla starts without tiles, and would then report every route as unavailable.
  await access(path.join(regionDirectory, ROUTING_DIRECTORY_NAME));
  // Required here so that functions which never route do not load the native library.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { Actor }: typeof Valhalla = require('@valhallajs/valhallajs');
  // The binding keeps one engine per worker thread, so concurrent calls need no queue.
  const actor = new Actor(createValhallaConfig(regionDirectory));

  return {
    async computeRoute(origin, destination, mode): Promise<Route> {
      const response = await actor
        .route({
          locations: [origin, destination].map(pickCoordinates),
          costing: COSTING_BY_MODE[mode],
          directions_type: 'none',
          units: 'kilometers',
        })
        .catch(() => {
          // Valhalla's error is dropped, as it can contain coordinates.
          throw new RefusalError('route-unavailable', `no route exists for mode (${mode})`);
        });
      const { summary, legs } = responseSchema.parse(response).trip;
      return {
        etaSeconds: Math.round(summary.time),
        distanceM: Math.round(summary.length * 1_000),
        routePolyline: legs[0].shape,
      };
    },
  };
}
