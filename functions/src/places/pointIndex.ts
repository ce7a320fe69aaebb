import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinates } from '../../../domain/geo';
import type { PointColumns } from './placeData';

/** A spatial index over items that each have any number of points. */
export class PointIndex<Item> {
  private readonly tree: KDBush;
  private readonly itemIndexes: Uint32Array;
  private readonly firstPointIds: number[] = [];

  constructor(
    private readonly items: Item[],
    getPoints: (item: Item) => PointColumns,
  ) {
    const columns = items.map(getPoints);
    const pointCount = columns.reduce((count, { lats }) => count + lats.length, 0);
    this.tree = new KDBush(pointCount);
    this.itemIndexes = new Uint32Array(pointCount);
    let firstPointId = 0;
    columns.forEach(({ lats, lons }, itemIndex) => {
      lats.forEach((lat, pointIndex) => this.tree.add(lons[pointIndex]!, lat));
      this.itemIndexes.fill(itemIndex, firstPointId, firstPointId + lats.length);
      this.firstPointIds.push(firstPointId);
      firstPointId += lats.length;
    });
    this.tree.finish();
  }

  findNearestPoint(
    { lat, lon }: Coordinates,
    maxDistanceM: number,
  ): { item: Item; pointIndex: number } | undefined {
    const [pointId] = around(this.tree, lon, lat, 1, maxDistanceM / 1_000);
    if (pointId === undefined) return undefined;
    const itemIndex = this.itemIndexes[pointId]!;
    return { item: this.items[itemIndex]!, pointIndex: pointId - this.firstPointIds[itemIndex]! };
  }
}
