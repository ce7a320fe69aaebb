import { getVenueCategory } from './venueCategory';
import type { Bounds } from '../../domain/bounds';
import type { Coordinates } from '../../domain/geo';
import { MAX_LABEL_LENGTH, MAX_PLACE_NAME_LENGTH } from '../../domain/limits';
import type { PlaceCategory } from '../../domain/placeCategory';
import { truncateText } from '../../domain/text';
import { getBounds } from '../geometry';
import { getCenter, getOutline } from '../osm/osmGeometry';
import type { OsmFeature } from '../osm/osmTypes';
import { createTagLookup } from '../osm/tagTable';

export interface NamedFeature extends OsmFeature {
  name: string;
  center: Coordinates;
}

export interface VenueFeature extends NamedFeature {
  category: PlaceCategory;
}

export interface Settlement extends NamedFeature {
  /** The typical extent of a settlement of this kind. */
  radiusM: number;
}

export interface Boundary extends NamedFeature {
  bounds: Bounds;
}

export interface AddressPoint extends Coordinates {
  streetName: string;
  /** As tagged; can be a list such as "5067,5069". */
  houseNumber: string;
  city?: string;
}

const getSettlementRadiusM = createTagLookup([
  ['place=city', 8_000],
  ['place=town', 4_000],
  ['place=village', 2_000],
  ['place=hamlet', 500],
]);

const getEntranceKind = createTagLookup<'main' | 'other' | null>([
  ['access=private', null],
  ['entrance=main', 'main'],
  ['entrance=yes', 'other'],
  ['entrance=*', null],
  ['barrier=gate|entrance', 'other'],
]);

const isStreet = createTagLookup([
  ['highway=proposed|construction|platform|bus_stop|raceway|services|rest_area', false],
  ['highway=*', true],
]);

/** Keeps the parts of the feature stream that the place index and the region's description need. */
export class PlaceSources {
  readonly venues: VenueFeature[] = [];
  readonly streets: NamedFeature[] = [];
  readonly addresses: AddressPoint[] = [];
  readonly settlements: Settlement[] = [];
  readonly terminals: NamedFeature[] = [];
  readonly boundaries: Boundary[] = [];
  /** One point of every road, named or not. */
  readonly roadPoints: Coordinates[] = [];
  /** Keyed by `String(position)`, since an entrance is a vertex of its area's outline. */
  readonly entranceKinds = new Map<string, 'main' | 'other'>();

  addFeature(feature: OsmFeature): void {
    const { tags, geometry } = feature;
    const streetName = tags['addr:street'] ?? tags['addr:place'];
    const houseNumber = tags['addr:housenumber'];
    if (streetName && houseNumber) {
      const { lat, lon } = getCenter(geometry);
      this.addresses.push({ lat, lon, streetName, houseNumber, city: tags['addr:city'] });
    }
    if (geometry.type === 'Point') {
      const entranceKind = getEntranceKind(tags);
      if (entranceKind) this.entranceKinds.set(String(geometry.coordinates), entranceKind);
    } else if (tags.highway) {
      this.roadPoints.push(getCenter(geometry));
    }

    const name = tags.name ? truncateText(tags.name, MAX_PLACE_NAME_LENGTH) : '';
    if (tags.aeroway === 'terminal')
      this.terminals.push({ ...feature, name, center: getCenter(geometry) });
    if (name) this.addNamedFeature({ ...feature, name, center: getCenter(geometry) });
  }

  private addNamedFeature(feature: NamedFeature): void {
    const { tags, geometry } = feature;
    const category = getVenueCategory(tags);
    if (category) this.venues.push({ ...feature, category });
    if (geometry.type !== 'Point' && isStreet(tags)) this.streets.push(feature);

    const name = truncateText(feature.name, MAX_LABEL_LENGTH);
    const radiusM = getSettlementRadiusM(tags);
    if (radiusM) this.settlements.push({ ...feature, name, radiusM });
    if (geometry.type === 'MultiPolygon' && tags.boundary === 'administrative') {
      this.boundaries.push({ ...feature, name, bounds: getBounds(getOutline(geometry)) });
    }
  }
}
