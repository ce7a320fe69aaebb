import { getDistanceM, type Coordinates } from '../../domain/geo';
import { MAX_LABEL_LENGTH } from '../../domain/limits';
import { truncateText } from '../../domain/text';
import { groupItems } from '../../functions/src/places/groupItems';
import { createPointColumns } from '../../functions/src/places/placeData';
import { PointIndex } from '../../functions/src/places/pointIndex';
import { findMinimum } from '../findMinimum';
import type { PlaceSources, Settlement } from './placeSources';

/** A rarer `addr:city` that names no mapped settlement is taken for a misspelling. */
const MIN_CITY_ADDRESS_COUNT = 5;
const MAX_NEIGHBOR_DISTANCE_M = 500;

/** Names the town that a point belongs to, also in extracts without boundaries. */
export class LocalityIndex {
  private readonly settlements: Settlement[];
  private readonly localityByCity = new Map<string | undefined, string>();
  private readonly cityPoints: PointIndex<string>;

  constructor(
    { addresses, settlements }: PlaceSources,
    private readonly regionName: string,
  ) {
    this.settlements = settlements;
    const settlementNames = new Set(settlements.map(({ name }) => name));
    const addressesByCity = groupItems(addresses, ({ city = '' }) => city);
    for (const [city, { length: addressCount }] of addressesByCity) {
      const locality = truncateText(city, MAX_LABEL_LENGTH);
      if (locality && (addressCount >= MIN_CITY_ADDRESS_COUNT || settlementNames.has(locality))) {
        this.localityByCity.set(city, locality);
      } else {
        addressesByCity.delete(city);
      }
    }
    this.cityPoints = new PointIndex([...addressesByCity.keys()], (city) =>
      createPointColumns(addressesByCity.get(city)!),
    );
  }

  /** Uses `taggedCity`, then the city of a neighboring address, then the nearest settlement. */
  findLocality(point: Coordinates, taggedCity?: string): string {
    return (
      this.localityByCity.get(taggedCity) ??
      this.localityByCity.get(
        this.cityPoints.findNearestPoint(point, MAX_NEIGHBOR_DISTANCE_M)?.item,
      ) ??
      findMinimum(this.settlements, ({ center, radiusM }) => getDistanceM(point, center) / radiusM)
        ?.name ??
      this.regionName
    );
  }
}
