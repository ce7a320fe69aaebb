import type { Coordinates } from './geo';
import type { Region } from './region';

export type Bounds = Region['bounds'];

export function isInsideBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** Clockwise from the north-west. */
export function getCorners({ west, south, east, north }: Bounds): [lon: number, lat: number][] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function getBoundsRing(bounds: Bounds): [lon: number, lat: number][] {
  return [...getCorners(bounds), [bounds.west, bounds.north]];
}
