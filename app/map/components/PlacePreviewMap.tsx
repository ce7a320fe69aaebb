import type { ReactNode } from 'react';

import type { Place } from '../../../domain/place';
import type { MapInsets } from '../../../map-page/protocol';
import { createPin } from '../mapContent';
import { MapView } from './MapView';

/** The pin rises above its position; this offset centres it instead of its tip. */
const PIN_HEIGHT = 48;

interface PlacePreviewMapProps {
  place: Place;
  insets?: MapInsets;
}

export function PlacePreviewMap(props: PlacePreviewMapProps): ReactNode {
  const { place, insets = { top: 0, bottom: 0 } } = props;
  const pin = createPin(place);
  return (
    <MapView
      isStatic
      pin={pin}
      markers={[]}
      insets={{ ...insets, top: insets.top + PIN_HEIGHT }}
      cameraTargets={[pin]}
      cameraRevision={0}
    />
  );
}
