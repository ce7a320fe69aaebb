import { decode } from '@mapbox/polyline';

import type { Coordinates } from './geo';

export interface Route {
  etaSeconds: number;
  distanceM: number;
  /** An encoded polyline with `ROUTE_POLYLINE_PRECISION` decimal digits. */
  routePolyline: string;
}

export const ROUTE_POLYLINE_PRECISION = 6;

export function decodeRoute(routePolyline: string): Coordinates[] {
  return decode(routePolyline, ROUTE_POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}
