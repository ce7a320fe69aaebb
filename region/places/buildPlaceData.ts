import { buildStreets } from './buildStreets';
import { buildVenues } from './buildVenues';
import { LocalityIndex } from './localityIndex';
import type { PlaceSources } from './placeSources';
import type { Region } from '../../domain/region';
import type { PlaceData } from '../../functions/src/places/placeData';

export function buildPlaceData(
  sources: PlaceSources,
  { name, center }: Pick<Region, 'name' | 'center'>,
): PlaceData {
  const localities = new LocalityIndex(sources, name);
  const streets = buildStreets(sources, localities);
  return { center, venues: buildVenues(sources, streets, localities), streets };
}
