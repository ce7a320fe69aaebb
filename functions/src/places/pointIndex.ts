import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinates } from '../../../domain/geo';

interface NearestPoint<Item> {
  item: Item;
  /** The index among the points of `item`. */
  pointIndex: number;
}

/** A spatial index over items that each have any number of points. */
export class PointIndex<Item> {
  private readonly tree: KDBush;
  private readonly firstPointIds: number[] = [];

  constructor(
    private readonly items: Item[],
    getPoints: (item: Item) => Coordinates[],
  ) {
    const lons: number[] = [];
    const lats: number[] = [];
    for (const item of items) {
      this.firstPointIds.push(lons.length);
      for (const { lon, lat } of getPoints(item)) {
        lons.push(lon);
        lats.push(lat);
      }
    }
    this.tree = new KDBush(lons.length);
    lons.forEach((lon, pointId) => this.tree.add(lon, lats[pointId]!));
    this.tree.finish();
  }

  findNearestPoint(
    { lat, lon }: Coordinates,
    maxDistanceM: number,
  ): NearestPoint<Item> | undefined {
    const [pointId] = around(this.tree, lon, lat, 1, maxDistanceM / 1_000);
    if (pointId === undefined) return undefined;
    const itemIndex = this.firstPointIds.findLastIndex((firstPointId) => firstPointId <= pointId);
    return { item: this.items[itemIndex]!, pointIndex: pointId - this.firstPointIds[itemIndex]! };
  }
}
