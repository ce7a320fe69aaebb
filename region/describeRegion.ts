import { greatest } from 'd3-array';

import { getBoundsCenter } from './geometry';
import type { PlaceSources, Settlement } from './places/placeSources';
import { isInsideBounds, type Bounds } from '../domain/bounds';
import type { Coordinates } from '../domain/geo';
import type { Region } from '../domain/region';

/** The fraction of roads, on each side, that may lie outside bounds derived from the data. */
const OUTLIER_FRACTION = 0.001;
const ROAD_MARGIN_DEGREES = 0.01;
/** How far declared bounds may exceed the roads; some tools declare the whole planet. */
const MAX_HEADER_MARGIN_DEGREES = 0.1;
/** A boundary names the region when their bounding boxes overlap by this fraction of the larger. */
const MIN_BOUNDARY_OVERLAP = 0.7;

function getRoadBounds(roadPoints: Coordinates[], marginDegrees: number): Bounds {
  const outlierCount = Math.floor(roadPoints.length * OUTLIER_FRACTION);
  const lons = Float64Array.from(roadPoints, ({ lon }) => lon).sort();
  const lats = Float64Array.from(roadPoints, ({ lat }) => lat).sort();
  return {
    west: lons[outlierCount]! - marginDegrees,
    south: lats[outlierCount]! - marginDegrees,
    east: lons.at(-1 - outlierCount)! + marginDegrees,
    north: lats.at(-1 - outlierCount)! + marginDegrees,
  };
}

function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    west: Math.max(first.west, second.west),
    south: Math.max(first.south, second.south),
    east: Math.min(first.east, second.east),
    north: Math.min(first.north, second.north),
  };
}

function getArea({ west, south, east, north }: Bounds): number {
  return Math.max(0, east - west) * Math.max(0, north - south);
}

function getOverlap(first: Bounds, second: Bounds): number {
  return getArea(intersectBounds(first, second)) / Math.max(getArea(first), getArea(second));
}

/** The national capital, or else the most populous settlement of the largest kind. */
function findMainSettlement(settlements: Settlement[]): Settlement | undefined {
  const getPopulation = ({ tags }: Settlement): number => Number(tags.population) || 0;
  return (
    settlements.find(({ tags }) => tags.capital === 'yes') ??
    settlements.toSorted(
      (first, second) =>
        second.radiusM - first.radiusM || getPopulation(second) - getPopulation(first),
    )[0]
  );
}

/** Derives bounds, center and name from the data. `name` is absent when nothing supplies one. */
export function describeRegion(
  { roadPoints, settlements, boundaries }: PlaceSources,
  headerBounds?: Bounds,
): Omit<Region, 'name'> & { name?: string } {
  if (roadPoints.length === 0) throw new Error('extract is truncated or contains no roads');
  const declaredBounds =
    headerBounds &&
    intersectBounds(headerBounds, getRoadBounds(roadPoints, MAX_HEADER_MARGIN_DEGREES));
  const bounds =
    declaredBounds && getArea(declaredBounds) > 0
      ? declaredBounds
      : getRoadBounds(roadPoints, ROAD_MARGIN_DEGREES);

  const settlement = findMainSettlement(
    settlements.filter(({ center }) => isInsideBounds(center, bounds)),
  );
  const boundary = greatest(
    boundaries.filter((candidate) => getOverlap(candidate.bounds, bounds) >= MIN_BOUNDARY_OVERLAP),
    (candidate) => getOverlap(candidate.bounds, bounds),
  );
  return {
    name: boundary?.name ?? settlement?.name,
    center: settlement?.center ?? getBoundsCenter(bounds),
    bounds,
  };
}
