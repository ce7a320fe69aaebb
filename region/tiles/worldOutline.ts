import { readFileSync } from 'node:fs';

import type { MultiPolygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { TileFeature } from './shortbread';

type WorldTopology = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

/**
 * The atlas is spherical, so a line jumps by 360° where it crosses the antimeridian. This continues
 * it east of 180° instead, which the tiler wraps around.
 */
function unwrapLongitudes(line: Position[]): Position[] {
  let previousLon = line[0]![0]!;
  const unwrappedLine = line.map(([lon = 0, lat = 0]): [number, number] => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
  return unwrappedLine.some(([lon]) => lon < -180)
    ? unwrappedLine.map(([lon, lat]) => [lon + 360, lat])
    : unwrappedLine;
}

function unwrapPolygon(polygon: Position[][]): Position[][] {
  const rings = polygon.map(unwrapLongitudes);
  // Antarctica's coast circles the pole, so it ends 360° from its start and closes along the pole.
  const polarCoast = rings.find((ring) => Math.abs(ring[0]![0]! - ring.at(-1)![0]!) > 180);
  if (!polarCoast) return rings;
  const [start, end] = [polarCoast[0]!, polarCoast.at(-1)!];
  return [[...polarCoast, [end[0]!, -90], [start[0]!, -90], start]];
}

/** Land and country borders from Natural Earth, at a scale of 1:50 million. */
export function loadWorldOutline(): TileFeature[] {
  const topology: WorldTopology = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-50m.json'), 'utf8'),
  );
  const landPolygons = feature(topology, topology.objects.land).features.flatMap(
    ({ geometry }) => (geometry as MultiPolygon).coordinates,
  );
  const borders = mesh(topology, topology.objects.countries, (first, second) => first !== second);
  return [
    {
      layer: 'world_land',
      minZoom: 0,
      geometry: { type: 'MultiPolygon', coordinates: landPolygons.map(unwrapPolygon) },
    },
    {
      layer: 'world_borders',
      minZoom: 0,
      geometry: { type: 'MultiLineString', coordinates: borders.coordinates.map(unwrapLongitudes) },
    },
  ];
}
