import { Compression, S2PMTilesWriter, TileType } from 's2-pmtiles';
import { FileWriter } from 's2-pmtiles/file';

import type { Region } from '../../domain/region';
import type { Position } from '../geometry';
import { encodeTiles } from './encodeTiles';
import { buildOceanPolygons } from './ocean';
import { MAX_REGION_ZOOM, MIN_REGION_ZOOM, type TileFeature } from './shortbread';
import { loadWorldOutline } from './worldOutline';

const WORLD_RANGE = {
  bounds: { west: -180, south: -90, east: 180, north: 90 },
  minZoom: 0,
  maxZoom: 4,
};

/** Writes the world outline and the region's tiles to one PMTiles archive. */
export async function writeMapArchive(
  archivePath: string,
  { name, bounds }: Region,
  features: TileFeature[],
  coastlines: Position[][],
): Promise<void> {
  const ocean: TileFeature = {
    layer: 'ocean',
    minZoom: MIN_REGION_ZOOM,
    geometry: { type: 'MultiPolygon', coordinates: buildOceanPolygons(coastlines, bounds) },
  };
  const tileSets = [
    encodeTiles(loadWorldOutline(), WORLD_RANGE),
    encodeTiles([ocean, ...features], {
      bounds,
      minZoom: MIN_REGION_ZOOM,
      maxZoom: MAX_REGION_ZOOM,
    }),
  ];

  const writer = new S2PMTilesWriter(new FileWriter(archivePath), TileType.Pbf, Compression.Gzip);
  for (const tiles of tileSets) {
    for (const { zoom, x, y, data } of tiles) await writer.writeTileXYZ(zoom, x, y, data);
  }
  await writer.commit({ name, attribution: '© OpenStreetMap contributors, Natural Earth' });
}
