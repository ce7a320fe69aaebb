import type { MapMarker } from './protocol';

export const MAX_GROUP_AVATAR_COUNT = 3;

// These sizes match page.css.
const AVATAR_SIZE_PX = 42;
const AVATAR_STEP_PX = 26;
const PIN_HEIGHT_PX = 52;
const BADGE_STEP_PX = 24;
const LABEL_HEIGHT_PX = 22;
const LABEL_GAP_PX = 2;
const LABEL_PADDING_PX = 16;
const LABEL_CHARACTER_WIDTH_PX = 6.2;

export interface Point {
  x: number;
  y: number;
}

export interface ProjectedMarker extends Point {
  marker: MapMarker;
}

/** One or more markers drawn as one element at `x`, `y`. */
export interface MarkerGroup extends Point {
  markers: MapMarker[];
  /** The markers overlap the pin, so they are drawn as badges on it. */
  isAtPin: boolean;
  isFocused?: boolean;
}

export interface MarkerLabel {
  text: string;
  side: 'below' | 'above';
}

/** A rectangle given by its centre. */
interface Box extends Point {
  width: number;
  height: number;
}

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function getGroupBox({ x, y, markers, isAtPin }: MarkerGroup): Box {
  const avatarCount = Math.min(markers.length, MAX_GROUP_AVATAR_COUNT);
  if (!isAtPin) {
    const width = AVATAR_SIZE_PX + (avatarCount - 1) * AVATAR_STEP_PX;
    return { x, y, width, height: AVATAR_SIZE_PX };
  }
  const badgesWidth = avatarCount * BADGE_STEP_PX;
  return {
    x: x + badgesWidth / 2,
    y: y - PIN_HEIGHT_PX / 2,
    width: AVATAR_SIZE_PX + badgesWidth,
    height: PIN_HEIGHT_PX,
  };
}

function mergeGroups(first: MarkerGroup, second: MarkerGroup): MarkerGroup {
  const markers = [...first.markers, ...second.markers];
  const pinGroup = [first, second].find((group) => group.isAtPin);
  if (pinGroup) return { ...pinGroup, markers };
  const weight = second.markers.length / markers.length;
  return {
    x: first.x + (second.x - first.x) * weight,
    y: first.y + (second.y - first.y) * weight,
    markers,
    isAtPin: false,
  };
}

/** A merged group is larger and elsewhere, so it is inserted again. */
function insertGroup(groups: MarkerGroup[], group: MarkerGroup): MarkerGroup[] {
  const overlapped = groups.find((other) => doBoxesOverlap(getGroupBox(other), getGroupBox(group)));
  if (!overlapped) return [...groups, group];
  const otherGroups = groups.filter((other) => other !== overlapped);
  return insertGroup(otherGroups, mergeGroups(overlapped, group));
}

/**
 * Merges markers until none overlap. With a pin, one group is the pin's and may be empty. The
 * focused marker is never merged, and its group comes first.
 */
export function groupMarkers(
  markers: ProjectedMarker[],
  pin: Point | undefined,
  focusedMarkerId?: string,
): MarkerGroup[] {
  const pinGroups = pin ? [{ x: pin.x, y: pin.y, markers: [], isAtPin: true }] : [];
  const groups = markers.map(({ x, y, marker }) => ({
    x,
    y,
    markers: [marker],
    isAtPin: false,
    isFocused: marker.id === focusedMarkerId,
  }));
  return [
    ...groups.filter((group) => group.isFocused),
    ...groups.filter((group) => !group.isFocused).reduce<MarkerGroup[]>(insertGroup, pinGroups),
  ];
}

export function describeMarker({ name, detail }: MapMarker): string {
  return detail ? `${name} · ${detail}` : name;
}

function getLabelText(group: MarkerGroup): string | undefined {
  const [first, ...others] = group.markers.filter(
    ({ state }) => !group.isAtPin || state !== 'arrived',
  );
  if (!first) return undefined;
  return others.length > 0 ? `${first.name} +${others.length}` : describeMarker(first);
}

/** Returns each group's label on a side where it covers nothing; only a focused one may overlap. */
export function layOutLabels(groups: MarkerGroup[]): (MarkerLabel | undefined)[] {
  const occupiedBoxes = groups.map(getGroupBox);
  return groups.map((group) => {
    const text = getLabelText(group);
    if (!text) return undefined;
    const groupBox = getGroupBox(group);
    const offsetY = groupBox.height / 2 + LABEL_GAP_PX + LABEL_HEIGHT_PX / 2;
    const width = text.length * LABEL_CHARACTER_WIDTH_PX + LABEL_PADDING_PX;

    for (const side of ['below', 'above'] as const) {
      const y = groupBox.y + (side === 'below' ? offsetY : -offsetY);
      const labelBox = { x: group.x, y, width, height: LABEL_HEIGHT_PX };
      if (occupiedBoxes.some((box) => doBoxesOverlap(box, labelBox))) continue;
      occupiedBoxes.push(labelBox);
      return { text, side };
    }
    return group.isFocused ? { text, side: 'below' } : undefined;
  });
}
