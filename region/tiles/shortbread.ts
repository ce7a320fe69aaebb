import type { Geometry } from 'geojson';

import { MAX_REGION_ZOOM } from '../../domain/tileZooms';
import type { OsmFeature } from '../osm/osmTypes';
import { createTagLookup } from '../osm/tagTable';

/** A street's name appears this many zoom levels after its line. */
const LABEL_ZOOM_OFFSET = 3;

export interface TileFeature {
  layer: string;
  minZoom: number;
  geometry: Geometry;
  properties?: { kind?: string; name?: string };
}

interface LayerRule {
  layer: string;
  kind?: string;
  minZoom: number;
}

/** One row per value of the tag `key`; the value is also the feature's `kind`. */
function createRows(
  layer: string,
  key: string,
  minZoomByKind: Record<string, number>,
): [string, LayerRule][] {
  return Object.entries(minZoomByKind).map(([kind, minZoom]) => [
    `${key}=${kind}`,
    { layer, kind, minZoom },
  ]);
}

const LINKED_ROAD_KINDS = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];

const RULE_LOOKUP_BY_GEOMETRY_TYPE = {
  Point: createTagLookup(
    createRows('place_labels', 'place', {
      city: 6,
      town: 7,
      village: 10,
      suburb: 10,
      quarter: 12,
      hamlet: 12,
      neighbourhood: 13,
    }),
  ),
  LineString: createTagLookup([
    ...createRows('streets', 'highway', {
      motorway: 6,
      trunk: 6,
      primary: 8,
      secondary: 9,
      tertiary: 10,
      residential: 11,
      unclassified: 11,
      living_street: 12,
      pedestrian: 12,
      service: 13,
      track: 13,
      footway: 13,
      path: 13,
      cycleway: 13,
      steps: 14,
    }),
    ...LINKED_ROAD_KINDS.map((kind): [string, LayerRule] => [
      `highway=${kind}_link`,
      { layer: 'streets', kind, minZoom: 12 },
    ]),
    ...createRows('streets', 'railway', { rail: 10 }),
    ...createRows('streets', 'aeroway', { runway: 10, taxiway: 13 }),
    ...createRows('water_lines', 'waterway', { river: 9, canal: 10, stream: 12, ditch: 14 }),
  ]),
  MultiPolygon: createTagLookup<LayerRule>([
    ['building=*', { layer: 'buildings', minZoom: 14 }],
    ['waterway=riverbank', { layer: 'water_polygons', kind: 'river', minZoom: 6 }],
    ...createRows('water_polygons', 'natural', { water: 6 }),
    ...createRows('water_polygons', 'landuse', { reservoir: 6, basin: 10 }),
    ...createRows('water_polygons', 'waterway', { dock: 10 }),
    ...createRows('land', 'leisure', { park: 10, golf_course: 10, garden: 12, playground: 13 }),
    ['natural=wood', { layer: 'land', kind: 'forest', minZoom: 7 }],
    ['amenity=grave_yard', { layer: 'land', kind: 'cemetery', minZoom: 12 }],
    ['landuse=recreation_ground|village_green', { layer: 'land', kind: 'park', minZoom: 11 }],
    ['natural=grassland|heath|scrub', { layer: 'land', kind: 'grass', minZoom: 11 }],
    ...createRows('land', 'landuse', { forest: 7, meadow: 11, grass: 12, cemetery: 11 }),
    ...createRows('land', 'natural', { beach: 10, sand: 10 }),
  ]),
};

/** Maps a feature to the layers of the Shortbread schema that the app draws. */
export function getTileFeatures({ tags, geometry }: OsmFeature): TileFeature[] {
  const rule = RULE_LOOKUP_BY_GEOMETRY_TYPE[geometry.type](tags);
  if (!rule) return [];
  const { layer, kind, minZoom } = rule;
  const { name } = tags;

  if (layer === 'water_lines' && tags.tunnel) return [];
  if (kind === 'rail' && tags.service) return [];
  if (layer === 'place_labels') {
    return name ? [{ layer, minZoom, geometry, properties: { kind, name } }] : [];
  }
  const feature = { layer, minZoom, geometry, properties: kind ? { kind } : undefined };
  if (layer !== 'streets' || !tags.highway || !name) return [feature];
  const labelZoom = Math.min(minZoom + LABEL_ZOOM_OFFSET, MAX_REGION_ZOOM);
  return [
    feature,
    { layer: 'street_labels', minZoom: labelZoom, geometry, properties: { kind, name } },
  ];
}
