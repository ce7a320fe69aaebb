import { useStore } from 'zustand';

import { useIsOnline } from '../device/statusHooks';
import { useServices } from '../ServicesContext';

/** False also when the phone has a network but the publisher's requests do not get through. */
export function useIsReachable(): boolean {
  const failure = useStore(useServices().publisher.store, (state) => state.failure);
  return useIsOnline() && failure !== 'unreachable';
}
