import type { Feature } from 'geojson';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import type { Bounds } from '../geometry';
import type { TileFeature } from './shortbread';

interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

interface TileRange {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** The Web Mercator tile that contains a point. */
export function getTileAddress(lon: number, lat: number, zoom: number): TileAddress {
  const tileCount = 2 ** zoom;
  const getTileIndex = (fraction: number): number =>
    Math.max(0, Math.min(tileCount - 1, Math.floor(fraction * tileCount)));
  return {
    zoom,
    x: getTileIndex(lon / 360 + 0.5),
    y: getTileIndex(0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)),
  };
}

function* listTileAddresses({ bounds, minZoom, maxZoom }: TileRange): Generator<TileAddress> {
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const northWest = getTileAddress(bounds.west, bounds.north, zoom);
    const southEast = getTileAddress(bounds.east, bounds.south, zoom);
    for (let x = northWest.x; x <= southEast.x; x++) {
      for (let y = northWest.y; y <= southEast.y; y++) yield { zoom, x, y };
    }
  }
}

/** One tiler per layer and minimum zoom, so that thinning a tile means skipping tilers. */
function createTilers(
  tileFeatures: TileFeature[],
  maxZoom: number,
): { layer: string; minZoom: number; tiler: GeoJSONVT }[] {
  const groups = new Map<string, { layer: string; minZoom: number; features: Feature[] }>();
  for (const { layer, minZoom, geometry, properties = null } of tileFeatures) {
    const groupKey = `${layer}/${minZoom}`;
    const group = groups.get(groupKey) ?? { layer, minZoom, features: [] };
    group.features.push({ type: 'Feature', geometry, properties });
    groups.set(groupKey, group);
  }
  return [...groups.values()].map(({ layer, minZoom, features }) => ({
    layer,
    minZoom,
    tiler: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom, indexMaxZoom: 0 }),
  }));
}

/** Yields every tile of `range` as an uncompressed Mapbox Vector Tile, except empty ones. */
export function* encodeTiles(
  tileFeatures: TileFeature[],
  range: TileRange,
): Generator<TileAddress & { data: Uint8Array }> {
  const tilers = createTilers(tileFeatures, range.maxZoom);
  for (const { zoom, x, y } of listTileAddresses(range)) {
    const layers: Record<string, LegacyTile> = {};
    for (const { layer, tiler } of tilers.filter(({ minZoom }) => minZoom <= zoom)) {
      const features = tiler.getTile(zoom, x, y)?.features ?? [];
      if (features.length === 0) continue;
      layers[layer] = { features: features.concat(layers[layer]?.features ?? []) };
    }
    if (Object.keys(layers).length === 0) continue;
    // @ts-expect-error @types/vt-pbf declares each layer as a tiler; the library takes tiles.
    yield { zoom, x, y, data: fromGeojsonVt(layers, { version: 2 }) };
  }
}
