import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Coordinates } from '../../../domain/geo';
import type { Place } from '../../../domain/place';
import type { PlaceCategory } from '../../../domain/placeCategory';

export const PLACES_FILE_NAME = 'places.json';

/** Points as parallel arrays, which parse several times faster than one object per point. */
export interface PointColumns {
  lats: number[];
  lons: number[];
}

export interface Venue {
  place: Place;
  /** Other names of the venue, and words such as its cuisine. Searched, never shown. */
  aliases: string[];
}

export interface Street {
  /** Its `address` is the locality. */
  place: Place;
  /** Points along the street; empty for a street that only addresses mention. */
  path: PointColumns;
  houses: PointColumns & { numbers: string[] };
}

/** The content of `PLACES_FILE_NAME`, written by the region builder. */
export interface PlaceData {
  center: Coordinates;
  venues: Venue[];
  streets: Street[];
}

export async function readPlaceData(regionDirectory: string): Promise<PlaceData> {
  return JSON.parse(await readFile(path.join(regionDirectory, PLACES_FILE_NAME), 'utf8'));
}

export function getPoint({ lats, lons }: PointColumns, index: number): Coordinates {
  return { lat: lats[index]!, lon: lons[index]! };
}

export function createPointColumns(points: Coordinates[]): PointColumns {
  return { lats: points.map(({ lat }) => lat), lons: points.map(({ lon }) => lon) };
}

export function createHousePlace({ place, houses }: Street, houseIndex: number): Place {
  const houseNumber = houses.numbers[houseIndex];
  return {
    providerId: `${place.providerId}/${houseNumber}`,
    name: `${place.name} ${houseNumber}`,
    category: 'Address' satisfies PlaceCategory,
    address: place.address,
    ...getPoint(houses, houseIndex),
  };
}
