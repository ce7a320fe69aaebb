import type { Eta } from '../../domain/eta';
import {
  getDistanceM,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  type Coordinates,
} from '../../domain/geo';
import { decodeRoute } from '../../domain/route';

/** Faster than life, so that movement is visible at city scale. */
const SPEED_FACTOR = 3;

export type Waypoint = Coordinates & { heading?: number };

function getHeading(from: Coordinates, to: Coordinates): number {
  const eastM = (to.lon - from.lon) * getMetersPerLongitudeDegree(from.lat);
  const northM = (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
  return ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
}

/** One waypoint per second of travel along the ETA's route, ending at `destination`. */
export function getWaypoints(eta: Eta, destination: Coordinates): Waypoint[] {
  const { routePolyline, distanceM, etaSeconds } = eta;
  if (!routePolyline || !distanceM || !etaSeconds) return [destination];
  const stepM = (distanceM / etaSeconds) * SPEED_FACTOR;
  const points = decodeRoute(routePolyline);
  const waypoints: Waypoint[] = [];

  let offsetM = 0;
  for (const [index, from] of points.entries()) {
    const to = points[index + 1] ?? destination;
    const segmentM = getDistanceM(from, to);
    for (; offsetM < segmentM; offsetM += stepM) {
      waypoints.push({
        lat: from.lat + ((to.lat - from.lat) * offsetM) / segmentM,
        lon: from.lon + ((to.lon - from.lon) * offsetM) / segmentM,
        heading: getHeading(from, to),
      });
    }
    offsetM -= segmentM;
  }
  return [...waypoints, destination];
}
