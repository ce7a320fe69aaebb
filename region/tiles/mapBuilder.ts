import { Compression, S2PMTilesWriter, TileType } from 's2-pmtiles';
import { FileWriter } from 's2-pmtiles/file';

import type { Region } from '../../domain/region';
import { MAX_REGION_ZOOM, MAX_WORLD_ZOOM, MIN_REGION_ZOOM } from '../../domain/tileZooms';
import { WORLD_BOUNDS, type Position } from '../geometry';
import { buildOceanPolygons } from './ocean';
import { getTileFeatures } from './shortbread';
import { TileSet } from './tileSet';
import { loadWorldOutline } from './worldOutline';
import type { OsmFeature } from '../osm/osmTypes';

/** Collects the region's features, then writes them and the world outline to a PMTiles archive. */
export class MapBuilder {
  private readonly regionTiles = new TileSet(MAX_REGION_ZOOM);

  addFeature(feature: OsmFeature): void {
    this.regionTiles.addFeatures(getTileFeatures(feature));
  }

  async writeArchive(
    archivePath: string,
    { name, bounds }: Region,
    coastlines: Position[][],
  ): Promise<void> {
    this.regionTiles.addFeatures([
      {
        layer: 'ocean',
        minZoom: MIN_REGION_ZOOM,
        geometry: { type: 'MultiPolygon', coordinates: buildOceanPolygons(coastlines, bounds) },
      },
    ]);
    const worldTiles = new TileSet(MAX_WORLD_ZOOM);
    worldTiles.addFeatures(loadWorldOutline());

    const writer = new S2PMTilesWriter(new FileWriter(archivePath), TileType.Pbf, Compression.Gzip);
    for (const tiles of [
      worldTiles.encodeTiles(WORLD_BOUNDS),
      this.regionTiles.encodeTiles(bounds),
    ]) {
      for (const { z, x, y, data } of tiles) await writer.writeTileXYZ(z, x, y, data);
    }
    await writer.commit({ name, attribution: '© OpenStreetMap contributors, Natural Earth' });
  }
}
