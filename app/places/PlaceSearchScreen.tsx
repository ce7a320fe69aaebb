import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { MAX_QUERY_LENGTH } from '../../domain/limits';
import { normalizeText } from '../../domain/text';
import { Banner } from '../components/Banner';
import { Divider } from '../components/Card';
import { EmptyState, ErrorState } from '../components/EmptyState';
import { FormScreen } from '../components/Screen';
import { LIST_PROPS, PinnedSection } from '../components/scrolling';
import { SearchField } from '../components/SearchField';
import { Skeleton } from '../components/Skeleton';
import { useIsOnline } from '../device/statusHooks';
import { useDeviceQuery } from '../device/useDeviceQuery';
import { getReasonText } from '../errors/getErrorText';
import { useServices } from '../ServicesContext';
import { PlaceRow } from './components/PlaceRow';
import { PlaceSuggestions } from './components/PlaceSuggestions';
import { useChoosePlace } from './hooks/useChoosePlace';
import { usePlaceSearch } from './hooks/usePlaceSearch';
import { useLocationAccess } from '../sharing/hooks/useLocationAccess';

export function PlaceSearchScreen(): ReactNode {
  const { device, region } = useServices();
  const choosePlace = useChoosePlace();
  const isOnline = useIsOnline();
  const { access, recoveryAction } = useLocationAccess();
  const canLocate = access === 'granted' || access === 'approximate';
  const position = useDeviceQuery('position', device.location.getCurrentPosition, canLocate).data;
  const origin = position ?? region.center;

  const [text, setText] = useState('');
  const isTooLong = normalizeText(text).length > MAX_QUERY_LENGTH;
  const query = isTooLong ? '' : normalizeText(text);
  const search = usePlaceSearch(query, origin);
  const isSearching = isOnline && query !== '';

  function renderEmptyState(): ReactElement {
    if (search.error) {
      return (
        <ErrorState title="Search didn’t work" error={search.error} onRetry={search.refetch} />
      );
    }
    if (!search.data) return <Skeleton rowCount={6} />;
    return (
      <EmptyState
        icon="search"
        title="No places found"
        message={`Nearly searches ${region.name}. Check the spelling, or try a street and number.`}
      />
    );
  }

  return (
    <FormScreen title="Where to meet">
      <PinnedSection>
        <SearchField
          label="Search places or addresses"
          autoFocus
          value={text}
          onChangeText={setText}
          errorText={isTooLong ? getReasonText('query-too-long') : undefined}
        />
        {!isOnline && (
          <Banner icon="cloud-offline" tone="warning" message="Search needs a connection" />
        )}
        {isSearching && !position && (
          <Banner
            icon="navigate"
            tone="neutral"
            message={`Distances are from the centre of ${region.name}.`}
            action={recoveryAction && { ...recoveryAction, label: 'Use my location' }}
          />
        )}
      </PinnedSection>
      {isSearching ? (
        <FlatList
          {...LIST_PROPS}
          data={search.data}
          keyExtractor={({ providerId }) => providerId}
          keyboardDismissMode="on-drag"
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <PlaceRow place={item} origin={origin} onPress={() => choosePlace(item)} />
          )}
          ListEmptyComponent={renderEmptyState()}
        />
      ) : (
        <PlaceSuggestions origin={origin} onChooseCategory={setText} />
      )}
    </FormScreen>
  );
}
