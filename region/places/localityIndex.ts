import { group, least } from 'd3-array';

import type { Boundary, PlaceSources, Settlement } from './placeSources';
import { isInsideBounds } from '../../domain/bounds';
import { getDistanceM, type Coordinates } from '../../domain/geo';
import { MAX_LABEL_LENGTH } from '../../domain/limits';
import { truncateText } from '../../domain/text';
import { PointIndex } from '../../functions/src/places/pointIndex';
import { containsPoint } from '../osm/osmGeometry';

/** A rarer `addr:city` that names no mapped settlement is taken for a misspelling. */
const MIN_CITY_ADDRESS_COUNT = 5;
const MAX_NEIGHBOR_DISTANCE_M = 300;
const MUNICIPALITY_ADMIN_LEVEL = '8';

/** Names the town that a point belongs to, also in extracts without boundaries. */
export class LocalityIndex {
  private readonly settlements: Settlement[];
  private readonly localityByCity = new Map<string | undefined, string>();
  private readonly localityByCell = new Map<string, string>();
  private readonly municipalities: Boundary[];
  private readonly cityPoints: PointIndex<string>;

  constructor(
    { addresses, settlements, boundaries }: PlaceSources,
    private readonly regionName: string,
  ) {
    this.settlements = settlements;
    this.municipalities = boundaries.filter(
      ({ tags }) => tags.admin_level === MUNICIPALITY_ADMIN_LEVEL,
    );
    const settlementNames = new Set(settlements.map(({ name }) => name));
    const addressesByCity = group(addresses, ({ city = '' }) => city);
    for (const [city, { length: addressCount }] of addressesByCity) {
      const locality = truncateText(city, MAX_LABEL_LENGTH);
      if (locality && (addressCount >= MIN_CITY_ADDRESS_COUNT || settlementNames.has(locality))) {
        this.localityByCity.set(city, locality);
      } else {
        addressesByCity.delete(city);
      }
    }
    this.cityPoints = new PointIndex([...addressesByCity.keys()], (city) =>
      addressesByCity.get(city)!,
    );
  }

  /** Uses `taggedCity` where it is credible, and the surroundings of `point` otherwise. */
  findLocality(point: Coordinates, taggedCity?: string): string {
    const taggedLocality = this.localityByCity.get(taggedCity);
    if (taggedLocality) return taggedLocality;

    // Points in one cell of about 100 m share a result, which bounds the number of polygon tests.
    const cellKey = `${point.lat.toFixed(3)},${point.lon.toFixed(3)}`;
    const locality = this.localityByCell.get(cellKey) ?? this.inferLocality(point);
    this.localityByCell.set(cellKey, locality);
    return locality;
  }

  private inferLocality(point: Coordinates): string {
    const neighborCity = this.cityPoints.findNearestPoint(point, MAX_NEIGHBOR_DISTANCE_M)?.item;
    const isAroundPoint = ({ bounds, geometry }: Boundary): boolean =>
      isInsideBounds(point, bounds) && containsPoint(geometry, point);
    const getRelativeDistance = ({ center, radiusM }: Settlement): number =>
      getDistanceM(point, center) / radiusM;
    return (
      this.localityByCity.get(neighborCity) ??
      this.municipalities.find(isAroundPoint)?.name ??
      least(this.settlements, getRelativeDistance)?.name ??
      this.regionName
    );
  }
}
