import { greatest, least } from 'd3-array';
import polylabel from 'polylabel';

import type { NamedFeature, PlaceSources } from './placeSources';
import {
  getDistanceM,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  pickCoordinates,
  type Coordinates,
} from '../../domain/geo';
import { ARRIVAL_RADIUS_M } from '../../domain/limits';
import type { AddressIndex } from '../../functions/src/places/addressIndex';
import { convertToCoordinates, getRingArea, type Polygon, type Position } from '../geometry';
import { containsPoint, getOutline } from '../osm/osmGeometry';

const INTERIOR_POINT_PRECISION_M = 2;

/** The point of `polygon` that is farthest from its outline. */
function findInteriorPoint(
  polygon: Polygon,
  referenceLat: number,
): { point: Coordinates; outlineDistanceM: number } {
  const latScale = METERS_PER_LATITUDE_DEGREE;
  const lonScale = getMetersPerLongitudeDegree(referenceLat);
  const ringsM = polygon.map((ring) =>
    ring.map(([lon, lat]): Position => [lon * lonScale, lat * latScale]),
  );
  const pole = polylabel(ringsM, INTERIOR_POINT_PRECISION_M);
  return {
    point: convertToCoordinates([pole[0] / lonScale, pole[1] / latScale]),
    outlineDistanceM: pole.distance,
  };
}

function findMainTerminal(
  airport: NamedFeature,
  terminals: NamedFeature[],
): NamedFeature | undefined {
  return greatest(
    terminals.filter(({ center }) => containsPoint(airport.geometry, center)),
    ({ geometry }) => getRingArea(getOutline(geometry)),
  );
}

/**
 * Where people arrive at `venue`. The middle of an area serves only while someone at its edge is
 * within the arrival radius.
 */
export function locateVenue(
  venue: NamedFeature,
  sources: PlaceSources,
  addressIndex: AddressIndex,
): Coordinates {
  const { geometry, tags, center } = venue;
  if (geometry.type !== 'MultiPolygon') return center;

  const terminal = tags.aeroway === 'aerodrome' && findMainTerminal(venue, sources.terminals);
  if (terminal) return locateVenue(terminal, sources, addressIndex);

  const { point, outlineDistanceM } = findInteriorPoint(geometry.coordinates[0]!, center.lat);
  const findNearestVertex = (vertices: Position[]): Coordinates | undefined =>
    least(vertices.map(convertToCoordinates), (vertex) => getDistanceM(point, vertex));
  const findEntrance = (kind: string): Coordinates | undefined =>
    findNearestVertex(
      getOutline(geometry).filter((vertex) => sources.entranceKinds.get(String(vertex)) === kind),
    );

  const mainEntrance = findEntrance('main');
  if (mainEntrance) return mainEntrance;
  if (outlineDistanceM <= ARRIVAL_RADIUS_M) return point;
  return pickCoordinates(
    findEntrance('other') ??
      addressIndex.findNearestStreet(point, 2 * outlineDistanceM) ??
      findNearestVertex(getOutline(geometry))!,
  );
}
