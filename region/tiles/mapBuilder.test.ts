import { readFileSync } from 'node:fs';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { FileSource, PMTiles } from 'pmtiles';

import type { Coordinates } from '../../domain/geo';
import { CAFE } from '../../tests/support/fixtures';
import { ensureSampleRegion } from '../ensureSampleRegion';
import type { Polygon } from '../geometry';
import { containsPoint } from '../osm/osmGeometry';
import { MAP_FILE_NAME } from '../regionDirectory';
import { getTileAddress } from './tileSet';

async function readLayer(layerName: string, point: Coordinates, zoom: number) {
  const content = readFileSync(path.join(ensureSampleRegion(), MAP_FILE_NAME));
  const archive = new PMTiles(new FileSource(new File([content], MAP_FILE_NAME)));
  const { x, y } = getTileAddress(point, zoom);
  const tile = await archive.getZxy(zoom, x, y);
  const layer = tile && new VectorTile(new PbfReader(tile.data)).layers[layerName];
  if (!layer) return [];
  return Array.from({ length: layer.length }, (_, index) =>
    layer.feature(index).toGeoJSON(x, y, zoom),
  );
}

async function isCovered(layerName: string, point: Coordinates, zoom: number) {
  const features = await readLayer(layerName, point, zoom);
  const polygons = features.flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return [geometry.coordinates];
    return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
  });
  return containsPoint({ type: 'MultiPolygon', coordinates: polygons as Polygon[] }, point);
}

test.each([
  ['streets', { kind: 'residential' }],
  ['streets', { kind: 'primary' }],
  ['street_labels', { kind: 'residential', name: 'Ituzaingó' }],
  ['place_labels', { kind: 'city', name: 'Montevideo' }],
  ['land', { kind: 'park' }],
  ['buildings', {}],
])('the layer %s has %j at zoom 14', async (layerName, expectedProperties) => {
  const features = await readLayer(layerName, CAFE, 14);

  expect(features.map(({ properties }) => properties)).toContainEqual(expectedProperties);
});

test('zoom 8 has main roads and no minor streets', async () => {
  const kinds = (await readLayer('streets', CAFE, 8)).map(({ properties }) => properties?.kind);

  expect(kinds).toContain('primary');
  expect(kinds).not.toContain('residential');
});

test.each([6, 10, 14])('the ocean covers the sea and not the city at zoom %d', async (zoom) => {
  expect(await isCovered('ocean', { lat: -34.945, lon: -56.1 }, zoom)).toBe(true);
  expect(await isCovered('ocean', { lat: -34.88, lon: -56.16 }, zoom)).toBe(false);
});

test.each([
  ['Siberia', 66, 100],
  ['Chukotka, east of the antimeridian', 67, -177],
  ['Fiji', -17.8, 178],
  ['East Antarctica', -80, 60],
  ['West Antarctica', -80, -110],
])('the world outline has land in %s', async (_name, lat, lon) => {
  expect(await isCovered('world_land', { lat, lon }, 4)).toBe(true);
});

test.each([
  ['the Norwegian Sea, at the latitude of Chukotka', 67, 0],
  ['the Atlantic, at the latitude of Fiji', -16.4, -20],
  ['the Caspian Sea', 42, 50.5],
])('the world outline has no land in %s', async (_name, lat, lon) => {
  expect(await isCovered('world_land', { lat, lon }, 4)).toBe(false);
});

test('the world outline has borders at zoom 0', async () => {
  expect(await readLayer('world_borders', CAFE, 0)).not.toEqual([]);
});
