import { addProtocol, LngLat, Map as MapLibreMap } from 'maplibre-gl';
import { Protocol, type PMTiles } from 'pmtiles';

import type { MapCamera, MapScene } from './protocol';
import { createStyle } from './style';

const REGION_ZOOM = 12;
const MIN_ZOOM = -2;
const MAX_ZOOM = 18.5;
const MAX_LATITUDE = 89;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** A north-up map that fills the page and reads its tiles from `archive`. */
export function createMap(
  archive: PMTiles,
  { colors, region }: Pick<MapScene, 'colors' | 'region'>,
  camera: MapCamera = { ...region.center, zoom: REGION_ZOOM },
): MapLibreMap {
  const protocol = new Protocol();
  protocol.add(archive);
  addProtocol('pmtiles', protocol.tile);

  const map = new MapLibreMap({
    container: 'map',
    style: createStyle(colors, region),
    center: [camera.lon, camera.lat],
    zoom: camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    // By default the world must fill the height, which cannot show two continents above the sheet.
    transformConstrain: ({ lng, lat }, zoom) => ({
      center: new LngLat(lng, clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE)),
      zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM),
    }),
    // The app draws the credit, where its own controls do not cover it.
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    validateStyle: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}
