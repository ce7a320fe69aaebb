import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pickCoordinates } from '../../domain/geo';
import { createPinPlace } from '../../domain/place';
import { applyTimeout } from '../backend/applyTimeout';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { FormScreen } from '../components/Screen';
import { CoverageBanner } from '../map/components/CoverageBanner';
import { MapView } from '../map/components/MapView';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../ServicesContext';
import { PlaceRow } from './components/PlaceRow';
import { useChoosePlace } from './hooks/useChoosePlace';

const PIN_SIZE = 52;

/** The pin stays in the centre while the user moves the map beneath it. */
export function PinPickerScreen({ route }: ScreenProps<'PinPicker'>): ReactNode {
  const { backend } = useServices();
  const choosePlace = useChoosePlace();
  const [center, setCenter] = useState(route.params.center);
  const lookup = useQuery({
    queryKey: ['address', center],
    queryFn: () => applyTimeout(backend.callFunction('reverseGeocode', center)),
  });
  // Without an address, the pin is still exact.
  const place = lookup.data?.place ?? createPinPlace(center);

  return (
    <FormScreen
      title="Choose on map"
      footer={
        <>
          <CoverageBanner points={[center]} />
          {lookup.isPending ? (
            <ListRow
              icon="location"
              title="Finding the address…"
              detail="Drag the map to move the pin"
            />
          ) : (
            <PlaceRow place={place} />
          )}
          <Button label="Meet here" isBusy={lookup.isPending} onPress={() => choosePlace(place)} />
        </>
      }
    >
      <MapView
        markers={[]}
        insets={{ top: 0, bottom: 0 }}
        cameraTargets={[route.params.center]}
        cameraRevision={0}
        onCameraChange={(camera) => setCenter(pickCoordinates(camera))}
      />
      <View style={[StyleSheet.absoluteFill, styles.pin]}>
        <Icon name="location" size={PIN_SIZE} color="pin" />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    // Puts the tip of the icon on the centre.
    paddingBottom: PIN_SIZE * 0.88,
    pointerEvents: 'none',
  },
});
