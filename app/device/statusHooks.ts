import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';

export function useIsOnline(): boolean {
  return useStore(useServices().status, (status) => status.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useServices().status, (status) => status.isForeground);
}
