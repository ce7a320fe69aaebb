import isEqual from 'fast-deep-equal';
import { prewarm, type GeoJSONSource, type Map as MapLibreMap } from 'maplibre-gl';
import { PMTiles } from 'pmtiles';

import { sendToApp, subscribeToApp } from './bridge';
import { CameraController } from './CameraController';
import { createMap } from './createMap';
import { MarkerLayer } from './MarkerLayer';
import type { MapCamera, MapScene } from './protocol';
import { createStyle, ROUTE_SOURCE_ID } from './style';
import { createAppTileSource } from './tileSource';
import { decodeRoute } from '../domain/route';

const archive = new PMTiles(createAppTileSource());

function drawRoute(map: MapLibreMap, { route, colors }: MapScene): void {
  const coordinates = decodeRoute(route?.polyline ?? '').map(({ lon, lat }) => [lon, lat]);
  map.getSource<GeoJSONSource>(ROUTE_SOURCE_ID)?.setData({
    type: 'Feature',
    properties: { color: route?.color ?? colors.inactive },
    geometry: { type: 'LineString', coordinates },
  });
}

function applyPageColors({ colors }: MapScene): void {
  for (const [name, color] of Object.entries(colors)) {
    document.body.style.setProperty(`--${name}`, color);
  }
}

/** Creates the map and returns the function that draws each scene on it. */
function startMap(initialScene: MapScene, camera?: MapCamera): (scene: MapScene) => void {
  let currentScene = initialScene;
  const map = createMap(archive, initialScene, camera);
  const cameraController = new CameraController(map);
  const markerLayer = new MarkerLayer(map, (markerIds) => sendToApp({ type: 'press', markerIds }));
  applyPageColors(initialScene);

  // The first frames are all sea. At opacity 0 they would not be drawn, delaying the shaders.
  map.getCanvas().style.opacity = '0.01';
  map.on('load', () => {
    map.getCanvas().style.opacity = '1';
    drawRoute(map, currentScene);
    sendToApp({ type: 'drawn' });
  });
  map.on('click', () => sendToApp({ type: 'press', markerIds: [] }));
  map.on('movestart', ({ originalEvent }) => {
    // Only the user's own moves carry a DOM event.
    if (!originalEvent) return;
    cameraController.holdPosition();
    sendToApp({ type: 'gesture' });
  });
  map.on('moveend', () => {
    const { lat, lng } = map.getCenter().wrap();
    sendToApp({ type: 'cameraChange', camera: { lat, lon: lng, zoom: map.getZoom() } });
  });

  return (scene) => {
    const hasNewColors = !isEqual(scene.colors, currentScene.colors);
    if (hasNewColors) {
      applyPageColors(scene);
      map.setStyle(createStyle(scene.colors, scene.region));
    }
    if (hasNewColors || !isEqual(scene.route, currentScene.route)) drawRoute(map, scene);
    currentScene = scene;
    markerLayer.applyScene(scene);
    cameraController.applyScene(scene);
  };
}

let drawScene: ((scene: MapScene) => void) | undefined;

subscribeToApp((message) => {
  if (message.type !== 'scene') return;
  try {
    drawScene ??= startMap(message.scene, message.lastCamera);
  } catch {
    // MapLibre throws when WebGL is unavailable.
    return sendToApp({ type: 'failed' });
  }
  drawScene(message.scene);
});
sendToApp({ type: 'ready' });

// The worker and the archive's directory load while the app prepares the first scene.
prewarm();
void archive.getHeader();
