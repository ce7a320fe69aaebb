import { createHousePlaces, decodePoints, type Street } from './placeData';
import { PointIndex } from './pointIndex';
import type { Coordinates } from '../../../domain/geo';
import type { Place } from '../../../domain/place';

const ADJACENT_DISTANCE_M = 60;
const MAX_ADDRESS_DISTANCE_M = 300;

/** Reverse geocoding over house numbers and streets. */
export class AddressIndex {
  private readonly houses: PointIndex<Street>;
  private readonly paths: PointIndex<Street>;

  constructor(streets: Street[]) {
    this.houses = new PointIndex(streets, (street) => decodePoints(street.housePoints));
    this.paths = new PointIndex(streets, (street) => decodePoints(street.pathPoints));
  }

  /** Prefers an adjacent house, then an adjacent street, to a house farther away. */
  findNearestAddress(point: Coordinates): Place | undefined {
    return (
      this.findNearestHouse(point, ADJACENT_DISTANCE_M) ??
      this.findNearestStreet(point, ADJACENT_DISTANCE_M) ??
      this.findNearestHouse(point, MAX_ADDRESS_DISTANCE_M) ??
      this.findNearestStreet(point, MAX_ADDRESS_DISTANCE_M)
    );
  }

  /** The result is located where the street passes closest to `point`. */
  findNearestStreet(point: Coordinates, maxDistanceM: number): Place | undefined {
    const nearest = this.paths.findNearestPoint(point, maxDistanceM);
    return (
      nearest && {
        ...nearest.item.place,
        ...decodePoints(nearest.item.pathPoints)[nearest.pointIndex],
      }
    );
  }

  private findNearestHouse(point: Coordinates, maxDistanceM: number): Place | undefined {
    const nearest = this.houses.findNearestPoint(point, maxDistanceM);
    return nearest && createHousePlaces(nearest.item, [nearest.pointIndex])[0];
  }
}
