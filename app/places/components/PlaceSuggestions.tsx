import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { PlaceRow } from './PlaceRow';
import { pickCoordinates, type Coordinates } from '../../../domain/geo';
import { SUGGESTED_CATEGORIES, getPlaceIconName } from '../../../domain/placeCategory';
import { ListCard, SectionTitle } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/scrolling';
import { getErrorText } from '../../errors/getErrorText';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../ServicesContext';
import { locateUser } from '../../sharing/locateUser';
import { useChoosePlace } from '../hooks/useChoosePlace';

interface PlaceSuggestionsProps {
  origin: Coordinates;
  onChooseCategory: (category: string) => void;
}

/** What Place Search offers before anything is typed. */
export function PlaceSuggestions({ origin, onChooseCategory }: PlaceSuggestionsProps): ReactNode {
  const services = useServices();
  const { accountPreferences, backend } = services;
  const navigation = useStackNavigation();
  const choosePlace = useChoosePlace();
  const recentPlaces = useStore(accountPreferences.store, (state) => state.recentPlaces);

  const lookup = useMutation({
    mutationFn: async () => backend.callFunction('reverseGeocode', await locateUser(services)),
  });

  return (
    <ScrollBody>
      <Row gap={6} isWrapping>
        {SUGGESTED_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={category}
            icon={getPlaceIconName(category)}
            onPress={() => onChooseCategory(category)}
          />
        ))}
      </Row>
      <ListCard>
        <ListRow
          icon="navigate"
          title="My current location"
          trailing={lookup.isPending && <ActivityIndicator aria-label="Finding you" />}
          onPress={() => lookup.mutate(undefined, { onSuccess: ({ place }) => choosePlace(place) })}
        />
        <ListRow
          icon="map"
          title="Choose on map"
          hasChevron
          onPress={() => navigation.navigate('PinPicker', { center: pickCoordinates(origin) })}
        />
      </ListCard>
      <ErrorText text={getErrorText(lookup.error)} />
      {recentPlaces.length > 0 && (
        <>
          <SectionTitle>Recent</SectionTitle>
          <ListCard>
            {recentPlaces.map((place) => (
              <PlaceRow key={place.providerId} place={place} onPress={() => choosePlace(place)} />
            ))}
          </ListCard>
        </>
      )}
    </ScrollBody>
  );
}
