import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsForeground } from './statusHooks';

/** Reads from the device again on each return to the foreground, when settings may have changed. */
export function useDeviceQuery<Value>(
  name: string,
  readValue: () => Promise<Value>,
  isEnabled = true,
): UseQueryResult<Value> {
  const isForeground = useIsForeground();
  return useQuery({ queryKey: [name], queryFn: readValue, enabled: isEnabled && isForeground });
}
