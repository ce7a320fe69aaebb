import { VectorTile } from '@mapbox/vector-tile';
import { group } from 'd3-array';
import type { Feature } from 'geojson';
import GeoJSONVT, { type TileCoord } from 'geojson-vt';
import { PbfReader } from 'pbf';
import { fromGeojsonVt, fromVectorTileJs } from 'vt-pbf';

import type { TileFeature } from './shortbread';
import type { Bounds } from '../../domain/bounds';
import type { Coordinates } from '../../domain/geo';

const BATCH_FEATURE_COUNT = 500;

interface Batch {
  layer: string;
  minZoom: number;
  features: Feature[];
}

/** The Web Mercator tile that contains a point. */
export function getTileAddress({ lat, lon }: Coordinates, zoom: number): TileCoord {
  const tileCount = 2 ** zoom;
  const getTileIndex = (fraction: number): number =>
    Math.max(0, Math.min(tileCount - 1, Math.floor(fraction * tileCount)));
  return {
    z: zoom,
    x: getTileIndex(lon / 360 + 0.5),
    y: getTileIndex(0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)),
  };
}

function intersectsBounds({ z, x, y }: TileCoord, { west, south, east, north }: Bounds): boolean {
  const northWest = getTileAddress({ lat: north, lon: west }, z);
  const southEast = getTileAddress({ lat: south, lon: east }, z);
  return x >= northWest.x && x <= southEast.x && y >= northWest.y && y <= southEast.y;
}

/** Combines encoded tiles into one, in which each layer name occurs once. */
function mergeFragments(fragments: Uint8Array[]): Uint8Array {
  const partialLayers = fragments.flatMap((fragment) =>
    Object.values(new VectorTile(new PbfReader(fragment)).layers),
  );
  const layerEntries = [...group(partialLayers, ({ name }) => name)].map(([name, parts]) => {
    const features = parts.flatMap((part) =>
      Array.from({ length: part.length }, (_, index) => part.feature(index)),
    );
    return [
      name,
      { name, version: 2, length: features.length, feature: (index: number) => features[index] },
    ];
  });
  return fromVectorTileJs({ layers: Object.fromEntries(layerEntries) });
}

/**
 * Slices a stream of features into Mapbox Vector Tiles. Each batch is encoded as soon as it is
 * full, so that memory holds compact tile fragments instead of the region's GeoJSON.
 */
export class TileSet {
  private readonly batches = new Map<string, Batch>();
  private readonly tiles = new Map<string, TileCoord & { fragments: Uint8Array[] }>();

  constructor(private readonly maxZoom: number) {}

  addFeatures(tileFeatures: TileFeature[]): void {
    for (const { layer, minZoom, geometry, properties = null } of tileFeatures) {
      const batchKey = `${layer}/${minZoom}`;
      const batch = this.batches.get(batchKey) ?? { layer, minZoom, features: [] };
      this.batches.set(batchKey, batch);
      batch.features.push({ type: 'Feature', geometry, properties });
      if (batch.features.length === BATCH_FEATURE_COUNT) this.flushBatch(batch);
    }
  }

  /** Yields the uncompressed tiles that intersect `bounds`, except empty ones. */
  *encodeTiles(bounds: Bounds): Generator<TileCoord & { data: Uint8Array }> {
    for (const batch of this.batches.values()) this.flushBatch(batch);
    for (const { fragments, ...address } of this.tiles.values()) {
      if (intersectsBounds(address, bounds)) yield { ...address, data: mergeFragments(fragments) };
    }
  }

  private flushBatch({ layer, minZoom, features }: Batch): void {
    const tiler = new GeoJSONVT(
      { type: 'FeatureCollection', features: features.splice(0) },
      { maxZoom: this.maxZoom, indexMaxZoom: this.maxZoom, indexMaxPoints: 0 },
    );
    for (const { z, x, y } of tiler.tileCoords.filter((address) => address.z >= minZoom)) {
      const content = tiler.getTile(z, x, y);
      if (!content?.features.length) continue;
      const tileKey = `${z}/${x}/${y}`;
      const tile = this.tiles.get(tileKey) ?? { z, x, y, fragments: [] };
      this.tiles.set(tileKey, tile);
      tile.fragments.push(fromGeojsonVt({ [layer]: content }));
    }
  }
}
