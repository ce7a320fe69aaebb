import type { Coordinates } from '../domain/geo';
import type { PlaceIconName } from '../domain/placeCategory';
import type { Region } from '../domain/region';

type BaseMapColorName =
  'land' | 'water' | 'park' | 'sand' | 'building' | 'minorRoad' | 'majorRoad' | 'label';
type MarkerColorName = 'surface' | 'text' | 'pin' | 'onFill' | 'inactive' | 'success';
export type MapColors = Record<BaseMapColorName | MarkerColorName, string>;

export interface MapMarker extends Coordinates {
  id: string;
  name: string;
  /** Follows the name in the label, such as "7 min". */
  detail?: string;
  initials: string;
  color?: string;
  heading?: number;
  /** `private` is the user's own position, which has not left the phone. */
  state: 'live' | 'stale' | 'paused' | 'arrived' | 'private';
}

/** The heights covered by the app's own controls, in pixels. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapContent {
  pin?: Coordinates & { name: string; iconName: PlaceIconName };
  markers: MapMarker[];
  focusedMarkerId?: string;
  route?: { polyline: string; color?: string };
  insets: MapInsets;
  /** The camera keeps these and the route in view. With none, it stays where it is. */
  cameraTargets: Coordinates[];
  /** Height above `insets.bottom` that the camera also keeps clear, for a floating button. */
  cameraClearance?: number;
  /** After a gesture, the camera holds until this number changes. */
  cameraRevision: number;
}

export interface MapScene extends MapContent {
  colors: MapColors;
  region: Region;
  isMotionReduced: boolean;
}

export type AppMessage =
  /** A page that was reloaded resumes from `lastCamera`. */
  | { type: 'scene'; scene: MapScene; lastCamera?: MapCamera }
  | { type: 'archiveBytes'; requestId: number; base64: string };

export type PageMessage =
  | { type: 'ready' }
  | { type: 'drawn' }
  | { type: 'failed' }
  | { type: 'readArchive'; requestId: number; offset: number; length: number }
  | { type: 'gesture' }
  | { type: 'cameraChange'; camera: MapCamera }
  /** `markerIds` is empty for the map itself, and has several entries for a group. */
  | { type: 'press'; markerIds: string[] };
