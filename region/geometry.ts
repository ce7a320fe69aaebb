import { sort } from 'd3-array';
import { polygonArea, polygonContains } from 'd3-polygon';

import type { Bounds } from '../domain/bounds';
import type { Coordinates } from '../domain/geo';

export type Position = [lon: number, lat: number];
/** The outer ring, then the holes. */
export type Polygon = [Position[], ...Position[][]];

export const WORLD_BOUNDS = { west: -180, south: -90, east: 180, north: 90 };

/** Five decimal digits, about one metre. */
const COORDINATE_SCALE = 1e5;

export function convertToCoordinates([lon, lat]: Position): Coordinates {
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lon: Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

export function getBounds(positions: Position[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lon, lat] of positions) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Coordinates {
  return convertToCoordinates([(west + east) / 2, (south + north) / 2]);
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** In square degrees. */
export function getRingArea(ring: Position[]): number {
  return Math.abs(polygonArea(ring));
}

/** Assigns each hole to the smallest outer ring around it. The largest polygon comes first. */
export function assemblePolygons(outerRings: Position[][], holes: Position[][]): Polygon[] {
  const polygons = sort(outerRings, (ring) => -getRingArea(ring)).map((ring): Polygon => [ring]);
  for (const hole of holes) {
    polygons.findLast(([outerRing]) => polygonContains(outerRing, hole[0]!))?.push(hole);
  }
  return polygons;
}
