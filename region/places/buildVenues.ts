import { group } from 'd3-array';

import { parseHouseNumbers, parseStreetName } from './buildStreets';
import type { LocalityIndex } from './localityIndex';
import { locateVenue } from './locateVenue';
import type { PlaceSources, VenueFeature } from './placeSources';
import { getDistanceM, type Coordinates } from '../../domain/geo';
import type { PlaceCategory } from '../../domain/placeCategory';
import { AddressIndex } from '../../functions/src/places/addressIndex';
import {
  createSearchEntry,
  type SearchEntry,
  type Street,
} from '../../functions/src/places/placeData';
import { getComparisonKey } from '../../functions/src/places/searchTerms';
import { containsPoint } from '../osm/osmGeometry';
import type { Tags } from '../osm/osmTypes';

const DUPLICATE_DISTANCE_M = 100;
const GENERIC_CATEGORIES: PlaceCategory[] = ['Attraction', 'Building', 'Landmark', 'Venue'];

const NAME_KEYS = [
  'alt_name',
  'short_name',
  'official_name',
  'int_name',
  'name:en',
  'brand',
  'iata',
];
const KIND_KEYS = ['amenity', 'cuisine', 'shop', 'sport', 'tourism', 'historic'];
const BUILDING_NAME_BY_RELIGION = new Map<string | undefined, string>([
  ['christian', 'church'],
  ['jewish', 'synagogue'],
  ['muslim', 'mosque'],
  ['buddhist', 'temple'],
  ['hindu', 'temple'],
]);

function isGeneric({ category }: VenueFeature): boolean {
  return GENERIC_CATEGORIES.includes(category);
}

/** Compares two features of the same name. */
function isSameVenue(first: VenueFeature, second: VenueFeature): boolean {
  // A clipped way is read as several lines.
  if (first.id === second.id) return true;
  return (
    (first.category === second.category || isGeneric(first) || isGeneric(second)) &&
    (getDistanceM(first.center, second.center) <= DUPLICATE_DISTANCE_M ||
      containsPoint(first.geometry, second.center) ||
      containsPoint(second.geometry, first.center))
  );
}

/** Keeps the feature with a specific category; among equals the node, which is read first. */
function mergeDuplicates(sameNameFeatures: VenueFeature[]): VenueFeature[] {
  const venues: VenueFeature[] = [];
  const features = sameNameFeatures.toSorted(
    (first, second) => Number(isGeneric(first)) - Number(isGeneric(second)),
  );
  for (const feature of features) {
    const venue = venues.find((candidate) => isSameVenue(candidate, feature));
    if (venue) venue.tags = { ...feature.tags, ...venue.tags };
    else venues.push({ ...feature });
  }
  return venues;
}

function getAliases(tags: Tags): string[] {
  const aliases = [...NAME_KEYS, ...KIND_KEYS].map((key) => tags[key]);
  if (tags.amenity === 'place_of_worship')
    aliases.push(BUILDING_NAME_BY_RELIGION.get(tags.religion));
  return aliases.filter((alias) => alias !== undefined).filter((alias) => alias !== 'yes');
}

export function buildVenues(
  sources: PlaceSources,
  streets: Street[],
  localities: LocalityIndex,
): SearchEntry[] {
  const addressIndex = new AddressIndex(streets);

  function formatAddress({ tags, category }: VenueFeature, point: Coordinates): string {
    const locality = localities.findLocality(point, tags['addr:city']);
    if (category === 'Town' || category === 'Neighbourhood') return locality;
    const streetName = parseStreetName(tags['addr:street'] ?? '');
    const [houseNumber] = parseHouseNumbers(tags['addr:housenumber'] ?? '');
    if (streetName && houseNumber) return `${streetName} ${houseNumber}, ${locality}`;
    if (streetName) return `${streetName}, ${locality}`;
    const nearestAddress = addressIndex.findNearestAddress(point);
    return nearestAddress ? `${nearestAddress.name}, ${nearestAddress.address}` : locality;
  }

  const featuresByName = group(sources.venues, ({ name }) => getComparisonKey(name));
  return [...featuresByName.values()].flatMap(mergeDuplicates).map((venue) => {
    const { id, name, category, tags } = venue;
    const point = locateVenue(venue, sources, addressIndex);
    const place = {
      providerId: id,
      name,
      category,
      address: formatAddress(venue, point),
      ...point,
    };
    return createSearchEntry(place, [category, ...getAliases(tags)]);
  });
}
