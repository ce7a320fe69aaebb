import { readFile } from 'node:fs/promises';
import path from 'node:path';

import polyline from '@mapbox/polyline';

import { getNameTerms } from './searchTerms';
import type { Coordinates } from '../../../domain/geo';
import type { Place } from '../../../domain/place';
import type { PlaceCategory } from '../../../domain/placeCategory';

export const PLACES_FILE_NAME = 'places.json';

export interface SearchEntry {
  place: Place;
  /** The terms that find the place, separated by spaces. */
  terms: string;
}

/**
 * The `address` of its place is the locality. Its lists are packed into strings, which parse
 * several times faster than arrays.
 */
export interface Street extends SearchEntry {
  /** Points along the street; empty for a street that only addresses mention. */
  pathPoints: string;
  /** Separated by commas. */
  houseNumbers: string;
  /** One point per entry of `houseNumbers`. */
  housePoints: string;
}

/** The content of `PLACES_FILE_NAME`, written by the region builder. */
export interface PlaceData {
  center: Coordinates;
  venues: SearchEntry[];
  streets: Street[];
}

export async function readPlaceData(regionDirectory: string): Promise<PlaceData> {
  const content = await readFile(path.join(regionDirectory, PLACES_FILE_NAME));
  return JSON.parse(content.toString());
}

/** `aliases` are searched but never shown: other names, or words such as a cuisine. */
export function createSearchEntry(place: Place, aliases: string[] = []): SearchEntry {
  return { place, terms: getNameTerms([place.name, ...aliases].join(' ')).join(' ') };
}

export function encodePoints(points: Coordinates[]): string {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePoints(encodedPoints: string): Coordinates[] {
  return polyline.decode(encodedPoints).map(([lat, lon]) => ({ lat, lon }));
}

export function createHousePlaces(
  { place, houseNumbers, housePoints }: Street,
  houseIndexes: number[],
): Place[] {
  if (houseIndexes.length === 0) return [];
  const numbers = houseNumbers.split(',');
  const points = decodePoints(housePoints);
  return houseIndexes.map((index) => ({
    providerId: `${place.providerId}/${numbers[index]}`,
    name: `${place.name} ${numbers[index]}`,
    category: 'Address' satisfies PlaceCategory,
    address: place.address,
    ...points[index]!,
  }));
}
