import {
  describeMarker,
  MAX_GROUP_AVATAR_COUNT,
  type MarkerGroup,
  type MarkerLabel,
} from './markerLayout';
import type { MapMarker, MapScene } from './protocol';
import type { PlaceIconName } from '../domain/placeCategory';

type IconName = PlaceIconName | 'pause' | 'checkmark';

/** Ionicons markup, inlined by buildMapPage.ts. */
declare const ICON_SVG_BY_NAME: Record<IconName, string>;

/** User text reaches the page only through `textContent`. */
function createSpan(className: string, text = ''): HTMLElement {
  const element = document.createElement('span');
  element.className = className;
  element.textContent = text;
  return element;
}

function createIcon(className: string, iconName: IconName): HTMLElement {
  const element = createSpan(className);
  element.innerHTML = ICON_SVG_BY_NAME[iconName];
  return element;
}

function createAvatar({ initials, color, state }: MapMarker): HTMLElement {
  const element = createSpan(`avatar ${state}`, initials);
  if (color) element.style.setProperty('--avatar', color);
  if (state === 'paused') element.append(createIcon('badge', 'pause'));
  if (state === 'arrived') element.append(createIcon('badge', 'checkmark'));
  return element;
}

function createAvatars(markers: MapMarker[]): HTMLElement[] {
  if (markers.length <= MAX_GROUP_AVATAR_COUNT) return markers.map(createAvatar);
  const shownMarkers = markers.slice(0, MAX_GROUP_AVATAR_COUNT - 1);
  const hiddenCount = markers.length - shownMarkers.length;
  return [...shownMarkers.map(createAvatar), createSpan('avatar', `+${hiddenCount}`)];
}

/** Called on every frame, so the children are replaced only when their content changes. */
export function renderGroup(
  element: HTMLElement,
  { markers, isAtPin, isFocused }: MarkerGroup,
  label: MarkerLabel | undefined,
): void {
  const soleMarker = markers.length === 1 && !isAtPin ? markers[0] : undefined;
  const hasHeading = soleMarker?.heading !== undefined;
  if (hasHeading) element.style.setProperty('--heading', `${soleMarker.heading}deg`);

  const description = markers.map(describeMarker).join(', ');
  const appearances = markers.map(({ initials, color, state }) => [initials, color, state]);
  const contentKey = JSON.stringify([
    description,
    appearances,
    isAtPin,
    isFocused,
    hasHeading,
    label,
  ]);
  if (element.dataset.contentKey === contentKey) return;
  element.dataset.contentKey = contentKey;

  element.ariaLabel = description;
  element.className = `marker ${isAtPin ? 'at-pin' : soleMarker ? 'single' : 'group'}`;
  if (isFocused) element.classList.add('focused');
  element.style.setProperty('--pointer', soleMarker?.color ?? null);
  element.replaceChildren(...createAvatars(markers));
  if (hasHeading) element.prepend(createSpan('pointer'));
  if (label) element.append(createSpan(`label ${label.side}`, label.text));
}

export function renderPin(element: HTMLElement, pin: MapScene['pin']): void {
  element.hidden = !pin;
  element.ariaLabel = pin?.name ?? null;
  if (!pin || element.dataset.iconName === pin.iconName) return;
  element.dataset.iconName = pin.iconName;
  element.className = 'pin';
  element.role = 'img';
  element.replaceChildren(createIcon('pin-head', pin.iconName));
}
