import { LngLatBounds, type Map as MapLibreMap, type PaddingOptions } from 'maplibre-gl';

import type { MapScene } from './protocol';
import { decodeRoute } from '../domain/route';

const FIT_PADDING_PX = 60;
const STREET_ZOOM = 16;
const MOVE_DURATION_MS = 900;
/** The camera stays still until the targets could be shown this much closer. */
const ZOOM_IN_THRESHOLD = 0.6;
/** Extra room after following a target, so that its next fix does not move the camera again. */
const FOLLOW_ZOOM_MARGIN = 0.15;

/** Keeps the scene's targets inside the uncovered part of the map, moving as rarely as it can. */
export class CameraController {
  private scene?: MapScene;
  private heldRevision?: number;
  private fittedLayout?: string;
  private isCheckDeferred = false;

  constructor(private readonly map: MapLibreMap) {
    map.on('resize', () => this.fitTargets());
    map.on('moveend', () => this.isCheckDeferred && this.fitTargets());
  }

  applyScene(scene: MapScene): void {
    this.scene = scene;
    this.fitTargets();
  }

  /** Takes effect at once: scenes sent before the app heard of the gesture still have targets. */
  holdPosition(): void {
    this.heldRevision = this.scene?.cameraRevision;
  }

  private fitTargets(): void {
    const { map, scene } = this;
    if (!scene?.cameraTargets.length || scene.cameraRevision === this.heldRevision) return;

    const { clientWidth: width, clientHeight: height } = map.getContainer();
    const layout = JSON.stringify([width, height, scene.insets, scene.cameraRevision, scene.pin]);
    const hasLayoutChanged = layout !== this.fittedLayout;
    this.isCheckDeferred = map.isMoving() && !hasLayoutChanged;
    if (this.isCheckDeferred) return;

    const padding = getPadding(scene, height);
    const targets = [...scene.cameraTargets, ...decodeRoute(scene.route?.polyline ?? '')];
    const bounds = targets.reduce(
      (partialBounds, { lon, lat }) => partialBounds.extend([lon, lat]),
      new LngLatBounds(),
    );
    const { center, zoom } = map.cameraForBounds(bounds, { padding, maxZoom: STREET_ZOOM }) ?? {};
    if (zoom === undefined) return;

    const areTargetsVisible = targets.every(({ lon, lat }) => {
      const { x, y } = map.project([lon, lat]).round();
      const isInsideColumn = x >= padding.left && x <= width - padding.right;
      return isInsideColumn && y >= padding.top && y <= height - padding.bottom;
    });
    if (!hasLayoutChanged && areTargetsVisible && zoom - map.getZoom() < ZOOM_IN_THRESHOLD) return;

    const isAnimated = this.fittedLayout !== undefined && !scene.isMotionReduced;
    this.fittedLayout = layout;
    map.easeTo({
      center,
      zoom: hasLayoutChanged ? zoom : zoom - FOLLOW_ZOOM_MARGIN,
      duration: isAnimated ? MOVE_DURATION_MS : 0,
    });
  }
}

function getPadding(scene: MapScene, mapHeight: number): Required<PaddingOptions> {
  const { top } = scene.insets;
  const bottom = scene.insets.bottom + (scene.cameraClearance ?? 0);
  // A small phone with large text may not have room for the full padding.
  const visibleHeight = mapHeight - top - bottom;
  const verticalPadding = Math.min(FIT_PADDING_PX, visibleHeight / 3);
  return {
    top: Math.round(top + verticalPadding),
    bottom: Math.round(bottom + verticalPadding),
    left: FIT_PADDING_PX,
    right: FIT_PADDING_PX,
  };
}
