import { createHousePlaces, type Street } from './placeData';
import { getComparisonKey } from './searchTerms';
import type { Place } from '../../../domain/place';

/** What can follow the digits of a house number: "70 A", "4032 bis", "12-2". */
const NUMBER_SUFFIX = /^([a-z]|bis|\d{1,2})$/;
const MIN_STREET_QUERY_LENGTH = 3;
/** A partly typed number is completed only once the street is nearly unambiguous. */
const MAX_COMPLETED_STREET_COUNT = 10;

interface AddressQuery {
  numberKey: string;
  streetTerms: string[];
  /** The number ends the query, so the user may still be typing it. */
  isNumberLast: boolean;
}

/** Every reading of `terms` as a street and a number; "18 de julio 1234" has two, the likelier first. */
function parseAddressQueries(terms: string[]): AddressQuery[] {
  const startIndexes = new Set([
    terms.findLastIndex(startsWithDigit),
    terms.findIndex(startsWithDigit),
  ]);
  startIndexes.delete(-1);
  return [...startIndexes]
    .flatMap((startIndex) => {
      const termCounts = NUMBER_SUFFIX.test(terms[startIndex + 1] ?? '') ? [2, 1] : [1];
      return termCounts.map((termCount) => ({
        numberKey: terms.slice(startIndex, startIndex + termCount).join(''),
        streetTerms: terms.toSpliced(startIndex, termCount),
        isNumberLast: startIndex + termCount === terms.length,
      }));
    })
    .filter(({ streetTerms }) => streetTerms.join('').length >= MIN_STREET_QUERY_LENGTH);
}

function startsWithDigit(term: string): boolean {
  return /^\d/.test(term);
}

function findHouses(streets: Street[], { numberKey, isNumberLast }: AddressQuery): Place[] {
  const digits = numberKey.replace(/\D.*/, '');
  const candidateStreets = streets.filter(({ houseNumbers }) => houseNumbers.includes(digits));

  function filterHouses(isMatch: (houseKey: string) => boolean): Place[] {
    return candidateStreets.flatMap((street) => {
      const houseIndexes: number[] = [];
      street.houseNumbers.split(',').forEach((houseNumber, houseIndex) => {
        if (houseNumber.startsWith(digits) && isMatch(getComparisonKey(houseNumber))) {
          houseIndexes.push(houseIndex);
        }
      });
      return createHousePlaces(street, houseIndexes);
    });
  }

  const houses = filterHouses((houseKey) => houseKey === numberKey);
  if (houses.length > 0 || !isNumberLast || streets.length > MAX_COMPLETED_STREET_COUNT)
    return houses;
  return filterHouses((houseKey) => houseKey.startsWith(numberKey));
}

/** The houses that `terms` name, and the streets that they name apart from the number. */
export function searchHouseNumbers(
  terms: string[],
  findStreets: (streetTerms: string[]) => Street[],
): { houses: Place[]; streets: Place[] } {
  const matchingStreets = new Set<Place>();
  for (const addressQuery of parseAddressQueries(terms)) {
    const streets = findStreets(addressQuery.streetTerms);
    const houses = findHouses(streets, addressQuery);
    for (const { place } of streets) matchingStreets.add(place);
    if (houses.length > 0) return { houses, streets: [...matchingStreets] };
  }
  return { houses: [], streets: [...matchingStreets] };
}
