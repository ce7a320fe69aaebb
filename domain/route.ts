import { decode } from '@mapbox/polyline';

import { ROUTE_POLYLINE_PRECISION } from './eta';
import type { Coordinates } from './geo';

export function decodeRoute(routePolyline: string): Coordinates[] {
  return decode(routePolyline, ROUTE_POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}
