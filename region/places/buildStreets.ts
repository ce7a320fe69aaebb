import { createHash } from 'node:crypto';

import { group, least, pairs } from 'd3-array';

import type { LocalityIndex } from './localityIndex';
import type { AddressPoint, PlaceSources } from './placeSources';
import { getDistanceM, pickCoordinates, type Coordinates } from '../../domain/geo';
import { MAX_PLACE_NAME_LENGTH } from '../../domain/limits';
import type { PlaceCategory } from '../../domain/placeCategory';
import { truncateText } from '../../domain/text';
import { createSearchEntry, encodePoints, type Street } from '../../functions/src/places/placeData';
import { getComparisonKey } from '../../functions/src/places/searchTerms';
import {
  convertToCoordinates,
  getBounds,
  getBoundsCenter,
  interpolatePosition,
  type Position,
} from '../geometry';
import { getOutline } from '../osm/osmGeometry';

const PATH_POINT_SPACING_M = 50;
const MAX_HOUSE_NUMBER_LENGTH = 19;
/** Leaves room for a space and a house number in the name of a place. */
const MAX_STREET_NAME_LENGTH = MAX_PLACE_NAME_LENGTH - MAX_HOUSE_NUMBER_LENGTH - 1;

interface StreetDraft {
  name: string;
  locality: string;
  pathPoints: Coordinates[];
  pointByHouseNumber: Map<string, Coordinates>;
}

export function parseStreetName(tagValue: string): string {
  return truncateText(tagValue, MAX_STREET_NAME_LENGTH);
}

export function parseHouseNumbers(tagValue: string): string[] {
  return tagValue
    .split(/[,;]/)
    .map((houseNumber) => truncateText(houseNumber, MAX_HOUSE_NUMBER_LENGTH))
    .filter(Boolean);
}

function samplePath(line: Position[]): Coordinates[] {
  return pairs(line).flatMap(([from, to]) => {
    const lengthM = getDistanceM(convertToCoordinates(from), convertToCoordinates(to));
    const pointCount = Math.max(1, Math.ceil(lengthM / PATH_POINT_SPACING_M));
    return Array.from({ length: pointCount }, (_, index) =>
      convertToCoordinates(interpolatePosition(from, to, (index + 0.5) / pointCount)),
    );
  });
}

/** A number that has a point of its own does not take the point that a list of numbers shares. */
function addHouses({ pointByHouseNumber }: StreetDraft, address: AddressPoint): void {
  const houseNumbers = parseHouseNumbers(address.houseNumber);
  for (const houseNumber of houseNumbers) {
    if (houseNumbers.length === 1 || !pointByHouseNumber.has(houseNumber)) {
      pointByHouseNumber.set(houseNumber, address);
    }
  }
}

function createStreet(
  streetKey: string,
  { name, locality, pathPoints, pointByHouseNumber }: StreetDraft,
): Street {
  const housePoints = [...pointByHouseNumber.values()];
  const points = pathPoints.length > 0 ? pathPoints : housePoints;
  const center = getBoundsCenter(getBounds(points.map(({ lon, lat }) => [lon, lat])));
  return {
    ...createSearchEntry({
      // A street is many ways, so its name and locality identify it across builds.
      providerId: `street/${createHash('sha256').update(streetKey).digest('hex').slice(0, 16)}`,
      name,
      category: 'Street' satisfies PlaceCategory,
      address: locality,
      ...pickCoordinates(least(points, (point) => getDistanceM(center, point))!),
    }),
    pathPoints: encodePoints(pathPoints),
    houseNumbers: [...pointByHouseNumber.keys()].join(','),
    housePoints: encodePoints(housePoints),
  };
}

/** Merges ways and addresses into one street per name and locality. */
export function buildStreets(sources: PlaceSources, localities: LocalityIndex): Street[] {
  const drafts = new Map<string, StreetDraft>();

  function ensureDraft(taggedName: string, locality: string): StreetDraft {
    const name = parseStreetName(taggedName);
    const streetKey = `${getComparisonKey(name)}/${getComparisonKey(locality)}`;
    const draft = drafts.get(streetKey) ?? {
      name,
      locality,
      pathPoints: [],
      pointByHouseNumber: new Map(),
    };
    drafts.set(streetKey, draft);
    return draft;
  }

  for (const { name, center, geometry } of sources.streets) {
    ensureDraft(name, localities.findLocality(center)).pathPoints.push(
      ...samplePath(getOutline(geometry)),
    );
  }
  for (const [name, addresses] of group(sources.addresses, ({ streetName }) => streetName)) {
    const addressesByLocality = group(addresses, (address) =>
      localities.findLocality(address, address.city),
    );
    for (const [locality, localAddresses] of addressesByLocality) {
      const draft = ensureDraft(name, locality);
      for (const address of localAddresses) addHouses(draft, address);
    }
  }
  return [...drafts]
    .filter(
      ([, draft]) => draft.name && draft.pathPoints.length + draft.pointByHouseNumber.size > 0,
    )
    .map(([streetKey, draft]) => createStreet(streetKey, draft));
}
