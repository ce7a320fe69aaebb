import { greatest } from 'd3-array';

import { getCorners } from '../../domain/bounds';
import { WORLD_BOUNDS } from '../geometry';
import { encodeExtract } from '../osm/encodeExtract';
import type { OsmFeature, OsmNode } from '../osm/osmTypes';

/** Finds the country that most of an extract's features name. */
export class CountryCounter {
  private readonly countByCode = new Map<string, number>();

  addFeature({ tags }: OsmFeature): void {
    const code =
      tags['addr:country'] ??
      tags['is_in:country_code'] ??
      tags['ISO3166-1'] ??
      tags['ISO3166-2']?.slice(0, 2);
    if (code && /^[A-Z]{2}$/.test(code))
      this.countByCode.set(code, (this.countByCode.get(code) ?? 0) + 1);
  }

  getCountryCode(): string | undefined {
    return greatest(this.countByCode, ([, count]) => count)?.[0];
  }
}

/**
 * Valhalla applies national rules, such as walking on Dutch cycleways, only inside a country's
 * complete boundary, which a city extract lacks. This extract assigns the whole world to the country.
 */
export function encodeCountryExtract(countryCode: string): Buffer {
  const name = new Intl.DisplayNames('en', { type: 'region' }).of(countryCode);
  const nodes = getCorners(WORLD_BOUNDS).map(([lon, lat], index): OsmNode => ({
    type: 'node',
    id: index + 1,
    lon,
    lat,
  }));
  return encodeExtract([
    ...nodes,
    { type: 'way', id: 1, refs: [1, 2, 3, 4, 1] },
    {
      type: 'relation',
      id: 1,
      members: [{ type: 'way', ref: 1, role: 'outer' }],
      tags: {
        type: 'boundary',
        boundary: 'administrative',
        admin_level: '2',
        name,
        'name:en': name,
        'ISO3166-1': countryCode,
      },
    },
  ]);
}
