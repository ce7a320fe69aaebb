import { group } from 'd3-array';

import { AddressIndex } from './addressIndex';
import { getCategoryPhrases } from './categoryPhrases';
import { searchHouseNumbers } from './houseNumberSearch';
import { readPlaceData, type PlaceData } from './placeData';
import { getComparisonKey, splitTerms } from './searchTerms';
import { TextIndex } from './textIndex';
import { getDistanceM, type Coordinates } from '../../../domain/geo';
import type { Place } from '../../../domain/place';
import { normalizeText } from '../../../domain/text';

const MAX_RESULT_COUNT = 20;

/** From strict to lenient; the first that finds anything decides. */
const MATCH_METHODS = ['findByPrefix', 'findWithAddress', 'findWithTypos'] as const;

export interface PlaceIndex {
  /** Up to 20 places, sorted by distance from `origin`, which defaults to the region's center. */
  searchPlaces(query: string, origin?: Coordinates): Place[];
  /** The house or street at `point`, with its locality as `address`. */
  findNearestAddress(point: Coordinates): Place | undefined;
}

/** Keeps a bounded sorted list, because a short prefix matches thousands of places. */
function selectNearestPlaces(places: Place[], origin: Coordinates): Place[] {
  const nearest: { place: Place; distanceM: number }[] = [];
  for (const place of places) {
    const distanceM = getDistanceM(origin, place);
    if (distanceM >= (nearest[MAX_RESULT_COUNT - 1]?.distanceM ?? Infinity)) continue;
    nearest.push({ place, distanceM });
    nearest.sort((first, second) => first.distanceM - second.distanceM).splice(MAX_RESULT_COUNT);
  }
  return nearest.map(({ place }) => place);
}

export function createPlaceIndex({ center, venues, streets }: PlaceData): PlaceIndex {
  const venuePlaces = venues.map(({ place }) => place);
  const placesByName = group([...venuePlaces, ...streets.map(({ place }) => place)], ({ name }) =>
    getComparisonKey(name),
  );
  const placesByCategoryPhrase = new Map(
    [...group(venuePlaces, ({ category = '' }) => category)].flatMap(([category, places]) =>
      getCategoryPhrases(category).map((phrase) => [getComparisonKey(phrase), places]),
    ),
  );
  const venueIndex = new TextIndex(venues);
  const streetIndex = new TextIndex(streets);
  let addressIndex: AddressIndex | undefined;

  function findMatches(terms: string[]): Place[] {
    for (const method of MATCH_METHODS) {
      const matchingStreets = streetIndex[method](terms);
      const places = [...venueIndex[method](terms), ...matchingStreets].map(({ place }) => place);
      // The number in "18 de Julio" belongs to the street's name.
      if (matchingStreets.length > 0) return places;
      const addresses = searchHouseNumbers(terms, (streetTerms) =>
        streetIndex[method](streetTerms),
      );
      if (places.length + addresses.houses.length > 0) return [...places, ...addresses.houses];
      if (addresses.streets.length > 0) return addresses.streets;
    }
    return [];
  }

  return {
    searchPlaces(query, origin = center): Place[] {
      const terms = splitTerms(query);
      const queryKey = terms.join('');
      // A lone letter among symbols, as in "<b>" or ":-D", is not the start of a name.
      if (!queryKey || (queryKey.length === 1 && normalizeText(query).length > 1)) return [];

      const exactMatches = placesByName.get(queryKey) ?? [];
      const otherMatches = placesByCategoryPhrase.get(queryKey) ?? findMatches(terms);
      const rankedPlaces = new Set([
        ...selectNearestPlaces(exactMatches, origin),
        ...selectNearestPlaces(otherMatches, origin),
      ]);
      return selectNearestPlaces([...rankedPlaces].slice(0, MAX_RESULT_COUNT), origin);
    },

    findNearestAddress(point): Place | undefined {
      // Built on first use, so that it does not delay the first search.
      addressIndex ??= new AddressIndex(streets);
      return addressIndex.findNearestAddress(point);
    },
  };
}

export async function loadPlaceIndex(regionDirectory: string): Promise<PlaceIndex> {
  return createPlaceIndex(await readPlaceData(regionDirectory));
}
