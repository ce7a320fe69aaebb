import type { Polygon, Position } from '../geometry';

/** OpenStreetMap stores coordinates as integers with seven decimal digits. */
export const UNITS_PER_DEGREE = 1e7;

export type Tags = Partial<Record<string, string>>;

interface OsmHeader {
  type?: undefined;
  /** In nanodegrees. */
  bbox: { left: number; bottom: number; right: number; top: number } | null;
}

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmHeader | OsmNode | OsmWay | OsmRelation;

export type OsmGeometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiPolygon'; coordinates: Polygon[] };

/** A tagged element with its node references resolved. */
export interface OsmFeature {
  /** For example `way/7838`. */
  id: string;
  tags: Tags;
  geometry: OsmGeometry;
}
