import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { Coordinates } from '../../../domain/geo';
import type { Place } from '../../../domain/place';
import { useIsOnline } from '../../device/statusHooks';
import { useServices } from '../../ServicesContext';

const DEBOUNCE_MS = 150;

export function usePlaceSearch(query: string, { lat, lon }: Coordinates): UseQueryResult<Place[]> {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const input = { q: debouncedQuery, lat, lon };
  return useQuery({
    queryKey: ['places', input],
    queryFn: async () => (await backend.callFunction('searchPlaces', input)).places,
    enabled: isOnline && debouncedQuery !== '',
    placeholderData: debouncedQuery ? keepPreviousData : undefined,
  });
}
