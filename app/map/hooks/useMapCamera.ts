import { useState } from 'react';

import type { MapMarker } from '../../../map-page/protocol';

interface CameraState {
  focusedId?: string;
  /** Set by a gesture; only the user's next request releases the camera. */
  isHeld: boolean;
  revision: number;
}

interface MapCameraControls extends Omit<CameraState, 'focusedId'> {
  focusedMarker?: MapMarker;
  holdCamera: () => void;
  /** Follows one person, or everyone when `markerId` is absent. */
  focusMarker: (markerId?: string) => void;
}

export function useMapCamera(markers: MapMarker[]): MapCameraControls {
  const [state, setState] = useState<CameraState>({ isHeld: false, revision: 0 });
  return {
    ...state,
    focusedMarker: markers.find(({ id }) => id === state.focusedId),
    holdCamera: () => setState((current) => ({ ...current, isHeld: true })),
    focusMarker: (focusedId) =>
      setState(({ revision }) => ({ focusedId, isHeld: false, revision: revision + 1 })),
  };
}
