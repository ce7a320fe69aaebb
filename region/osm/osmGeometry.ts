import { polygonContains } from 'd3-polygon';

import type { Coordinates } from '../../domain/geo';
import { convertToCoordinates, getBounds, getBoundsCenter, type Position } from '../geometry';
import type { OsmGeometry } from './osmTypes';

/** The point, the line, or the outer rings of an area. */
export function getOutline(geometry: OsmGeometry): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  if (geometry.type === 'LineString') return geometry.coordinates;
  return geometry.coordinates.flatMap(([outerRing]) => outerRing);
}

export function getCenter(geometry: OsmGeometry): Coordinates {
  return geometry.type === 'LineString'
    ? convertToCoordinates(geometry.coordinates[Math.floor(geometry.coordinates.length / 2)]!)
    : getBoundsCenter(getBounds(getOutline(geometry)));
}

export function containsPoint(geometry: OsmGeometry, { lon, lat }: Coordinates): boolean {
  if (geometry.type !== 'MultiPolygon') return false;
  const isAroundPoint = (ring: Position[]): boolean => polygonContains(ring, [lon, lat]);
  return geometry.coordinates.some(
    ([outerRing, ...holes]) => isAroundPoint(outerRing) && !holes.some(isAroundPoint),
  );
}
