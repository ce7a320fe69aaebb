import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import type { MapColors } from './protocol';
import { getBoundsRing } from '../domain/bounds';
import type { Region } from '../domain/region';
import { MAX_REGION_ZOOM, MAX_WORLD_ZOOM, MIN_REGION_ZOOM } from '../domain/tileZooms';

export const ROUTE_SOURCE_ID = 'route';

const TILE_URLS = ['pmtiles://region/{z}/{x}/{y}'];

const MAJOR_ROAD_KINDS = ['motorway', 'trunk', 'primary', 'secondary', 'runway'];
const PATH_KINDS = ['service', 'track', 'footway', 'path', 'steps', 'cycleway', 'rail'];
const SAND_KINDS = ['beach', 'sand'];
const TOWN_KINDS = ['city', 'town', 'village'];

function matchKinds(kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function interpolateWidth(widthAtZoom11: number, widthAtZoom18: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.6], ['zoom'], 11, widthAtZoom11, 18, widthAtZoom18];
}

function createFill(id: string, sourceLayer: string, color: string): FillLayerSpecification {
  const paint = { 'fill-color': color };
  return { id, type: 'fill', source: 'region', 'source-layer': sourceLayer, paint };
}

function createLine(
  id: string,
  sourceLayer: string | undefined,
  color: string | ExpressionSpecification,
  width: number | ExpressionSpecification,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'region',
    ...(sourceLayer && { 'source-layer': sourceLayer }),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

/** The style names no glyph server, so MapLibre draws labels with the system font. */
function createLabels(
  id: string,
  sourceLayer: string,
  colors: MapColors,
  layout: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    id,
    type: 'symbol',
    source: 'region',
    'source-layer': sourceLayer,
    layout: { 'text-field': ['get', 'name'], 'text-font': ['Roboto', 'system-ui'], ...layout },
    paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.2 },
  };
}

function createLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.water } },
    { ...createFill('world-land', 'world_land', colors.land), source: 'world' },
    { ...createLine('borders', 'world_borders', colors.majorRoad, 1), source: 'world' },
    // Covers the coarse world outline where the region has a precise coastline.
    {
      id: 'region-land',
      type: 'fill',
      source: 'regionBounds',
      minzoom: MIN_REGION_ZOOM,
      paint: { 'fill-color': colors.land, 'fill-antialias': false },
    },
    createFill('ocean', 'ocean', colors.water),
    { ...createFill('parks', 'land', colors.park), filter: ['!', matchKinds(SAND_KINDS)] },
    { ...createFill('sand', 'land', colors.sand), filter: matchKinds(SAND_KINDS) },
    createFill('lakes', 'water_polygons', colors.water),
    createLine('rivers', 'water_lines', colors.water, interpolateWidth(0.8, 8)),
    { ...createFill('buildings', 'buildings', colors.building), minzoom: 14.5 },
    {
      ...createLine('paths', 'streets', colors.minorRoad, interpolateWidth(0.2, 5)),
      filter: matchKinds(PATH_KINDS),
      minzoom: 14,
    },
    {
      ...createLine('minor-roads', 'streets', colors.minorRoad, interpolateWidth(0.4, 20)),
      filter: ['!', matchKinds([...PATH_KINDS, ...MAJOR_ROAD_KINDS])],
    },
    {
      ...createLine('major-roads', 'streets', colors.majorRoad, interpolateWidth(1.1, 28)),
      filter: matchKinds(MAJOR_ROAD_KINDS),
    },
    {
      ...createLabels('street-names', 'street_labels', colors, {
        'symbol-placement': 'line',
        'text-size': 11,
      }),
      minzoom: 14,
    },
    {
      ...createLabels('district-names', 'place_labels', colors, {
        'text-size': 10,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.06,
        'text-max-width': 8,
        'text-padding': 16,
      }),
      filter: ['!', matchKinds(TOWN_KINDS)],
      minzoom: 10.5,
      maxzoom: 15,
    },
    {
      ...createLabels('town-names', 'place_labels', colors, { 'text-size': 13, 'text-padding': 8 }),
      filter: matchKinds(TOWN_KINDS),
      maxzoom: 14,
    },
    { ...createLine('route-outline', undefined, colors.onFill, 7), source: ROUTE_SOURCE_ID },
    { ...createLine('route', undefined, ['get', 'color'], 4), source: ROUTE_SOURCE_ID },
  ];
}

export function createStyle(colors: MapColors, region: Region): StyleSpecification {
  const { west, south, east, north } = region.bounds;
  return {
    version: 8,
    // The default transition repaints every frame for the first 300 ms.
    transition: { duration: 0 },
    sources: {
      world: { type: 'vector', tiles: TILE_URLS, maxzoom: MAX_WORLD_ZOOM },
      region: {
        type: 'vector',
        tiles: TILE_URLS,
        minzoom: MIN_REGION_ZOOM,
        maxzoom: MAX_REGION_ZOOM,
        bounds: [west, south, east, north],
      },
      regionBounds: {
        type: 'geojson',
        data: { type: 'Polygon', coordinates: [getBoundsRing(region.bounds)] },
      },
      [ROUTE_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: createLayers(colors),
  };
}
