import type { Map as MapLibreMap } from 'maplibre-gl';

import { renderGroup, renderPin } from './markerElements';
import { groupMarkers, layOutLabels, type Point } from './markerLayout';
import type { MapMarker, MapScene } from './protocol';
import type { Coordinates } from '../domain/geo';

const ANIMATION_DURATION_MS = 1_500;
const MIN_TIMER_DELAY_MS = 33;

/** A marker on its way from `origin` to its latest fix. */
interface MarkerAnimation {
  marker: MapMarker;
  origin: Coordinates;
  endsAt: number;
}

function interpolatePosition(
  { marker, origin, endsAt }: MarkerAnimation,
  now: number,
): Coordinates {
  const remainingFraction = Math.max(0, endsAt - now) / ANIMATION_DURATION_MS;
  return {
    lat: marker.lat + (origin.lat - marker.lat) * remainingFraction,
    lon: marker.lon + (origin.lon - marker.lon) * remainingFraction,
  };
}

/** Whole device pixels keep text sharp, and a slow animation then repaints only when it shows. */
function moveElement(element: HTMLElement, { x, y }: Point): void {
  const offsets = [x, y].map((offset) => Math.round(offset * devicePixelRatio) / devicePixelRatio);
  element.style.setProperty('--position', `translate(${offsets.join('px, ')}px)`);
}

/** Draws the pin and the people as DOM elements above the map. */
export class MarkerLayer {
  private readonly pinElement = document.createElement('div');
  private readonly elementByGroupKey = new Map<string, HTMLElement>();
  private animations: MarkerAnimation[] = [];
  private scene?: MapScene;
  private frameId = 0;
  private timerId = 0;

  constructor(
    private readonly map: MapLibreMap,
    private readonly onPress: (markerIds: string[]) => void,
  ) {
    map.getCanvasContainer().append(this.pinElement);
    map.on('move', () => this.renderFrame());
  }

  applyScene(scene: MapScene): void {
    const now = performance.now();
    this.scene = scene;
    this.animations = scene.markers.map((marker) => {
      const previous = this.animations.find((animation) => animation.marker.id === marker.id);
      if (!previous || scene.isMotionReduced) return { marker, origin: marker, endsAt: now };
      const hasMoved = previous.marker.lat !== marker.lat || previous.marker.lon !== marker.lon;
      if (!hasMoved) return { ...previous, marker };
      return {
        marker,
        origin: interpolatePosition(previous, now),
        endsAt: now + ANIMATION_DURATION_MS,
      };
    });
    renderPin(this.pinElement, scene.pin);
    this.renderFrame();
  }

  private projectPoint({ lon, lat }: Coordinates): Point {
    const { x, y } = this.map.project([lon, lat]);
    return { x, y };
  }

  private renderFrame(): void {
    const now = performance.now();
    const pinPoint = this.scene?.pin && this.projectPoint(this.scene.pin);
    if (pinPoint) moveElement(this.pinElement, pinPoint);

    const projectedMarkers = this.animations.map((animation) => ({
      marker: animation.marker,
      ...this.projectPoint(interpolatePosition(animation, now)),
    }));
    const groups = groupMarkers(projectedMarkers, pinPoint, this.scene?.focusedMarkerId);
    const labels = layOutLabels(groups);

    const unusedKeys = new Set(this.elementByGroupKey.keys());
    for (const [index, group] of groups.entries()) {
      if (group.markers.length === 0) continue;
      const markerIds = group.markers.map(({ id }) => id).sort();
      const element = this.elementByGroupKey.get(markerIds.join()) ?? this.addElement(markerIds);
      unusedKeys.delete(markerIds.join());
      renderGroup(element, group, labels[index]);
      moveElement(element, group);
    }
    for (const key of unusedKeys) {
      this.elementByGroupKey.get(key)?.remove();
      this.elementByGroupKey.delete(key);
    }

    this.scheduleFrame(now);
  }

  /** At city scale a fix is a few pixels away, so most display frames would change nothing. */
  private scheduleFrame(now: number): void {
    cancelAnimationFrame(this.frameId);
    clearTimeout(this.timerId);
    const delaysMs = this.animations
      .filter(({ endsAt }) => endsAt > now)
      .map((animation) => Math.min(this.getMsPerDevicePixel(animation), animation.endsAt - now));
    if (delaysMs.length === 0) return;

    const delayMs = Math.min(...delaysMs);
    if (delayMs < MIN_TIMER_DELAY_MS)
      this.frameId = requestAnimationFrame(() => this.renderFrame());
    else this.timerId = window.setTimeout(() => this.renderFrame(), delayMs);
  }

  private getMsPerDevicePixel({ origin, marker }: MarkerAnimation): number {
    const from = this.projectPoint(origin);
    const to = this.projectPoint(marker);
    return ANIMATION_DURATION_MS / (Math.hypot(to.x - from.x, to.y - from.y) * devicePixelRatio);
  }

  private addElement(markerIds: string[]): HTMLElement {
    const element = document.createElement('button');
    element.addEventListener('click', (event) => {
      event.stopPropagation();
      this.onPress(markerIds);
    });
    this.map.getCanvasContainer().append(element);
    this.elementByGroupKey.set(markerIds.join(), element);
    return element;
  }
}
