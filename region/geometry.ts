import type { Coordinates } from '../domain/geo';
import type { Region } from '../domain/region';

export type Position = [lon: number, lat: number];
/** The outer ring, then the holes. */
export type Polygon = [Position[], ...Position[][]];
export type Bounds = Region['bounds'];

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

/** Clockwise from the north-west. */
export function getCorners({ west, south, east, north }: Bounds): Position[] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function getSegments(line: Position[]): [Position, Position][] {
  return line.slice(1).map((position, index) => [line[index]!, position]);
}

export function isInsideRing([lon, lat]: Position, ring: Position[]): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1]!;
    const to = ring[index]!;
    if (from[1] > lat === to[1] > lat) continue;
    const [crossingLon] = interpolatePosition(from, to, (lat - from[1]) / (to[1] - from[1]));
    if (lon < crossingLon) isInside = !isInside;
  }
  return isInside;
}

/** In square degrees; positive for a counterclockwise ring. */
export function getSignedArea(ring: Position[]): number {
  return getSegments(ring).reduce(
    (sum, [from, to]) => sum + ((from[0] - to[0]) * (from[1] + to[1])) / 2,
    0,
  );
}

/** Assigns each hole to the smallest outer ring around it. The largest polygon comes first. */
export function assemblePolygons(outerRings: Position[][], holes: Position[][]): Polygon[] {
  const polygons = outerRings
    .map((ring) => ({ ring, area: Math.abs(getSignedArea(ring)) }))
    .sort((first, second) => second.area - first.area)
    .map(({ ring }): Polygon => [ring]);
  for (const hole of holes) {
    polygons.findLast(([outerRing]) => isInsideRing(hole[0]!, outerRing))?.push(hole);
  }
  return polygons;
}
