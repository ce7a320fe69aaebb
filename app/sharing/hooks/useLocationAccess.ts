import { useStore } from 'zustand';

import type { Action } from '../../components/Button';
import type { LocationAccess } from '../../device/device';
import { useServices } from '../../ServicesContext';

interface LocationAccessResult {
  access?: LocationAccess;
  /** What the user can do to grant access; absent when nothing is needed. */
  remedy?: Action;
}

export function useLocationAccess(): LocationAccessResult {
  const { device, tracker } = useServices();
  const access = useStore(tracker.store, (state) => state.access);
  switch (access) {
    case 'undetermined':
    case 'denied':
      return { access, remedy: { label: 'Allow', onPress: () => tracker.requestPermission() } };
    case 'blocked':
    case 'approximate':
      return { access, remedy: { label: 'Open Settings', onPress: device.links.openAppSettings } };
    case 'services-off':
      return { access, remedy: { label: 'Turn on', onPress: device.links.openLocationSettings } };
    default:
      return { access };
  }
}
