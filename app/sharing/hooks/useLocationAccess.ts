import { useStore } from 'zustand';

import type { Action } from '../../components/Button';
import type { LocationAccess } from '../../device/device';
import { useServices } from '../../ServicesContext';

interface LocationAccessResult {
  access?: LocationAccess;
  /** What the user can do to grant access; absent when nothing is needed. */
  recoveryAction?: Action;
}

export function useLocationAccess(): LocationAccessResult {
  const { device, tracker } = useServices();
  const access = useStore(tracker.store, (state) => state.access);
  switch (access) {
    case 'undetermined':
    case 'denied':
      return {
        access,
        recoveryAction: { label: 'Allow', onPress: () => tracker.requestPermission() },
      };
    case 'blocked':
    case 'approximate':
      return {
        access,
        recoveryAction: { label: 'Open Settings', onPress: device.links.openAppSettings },
      };
    case 'services-off':
      return {
        access,
        recoveryAction: { label: 'Turn on', onPress: device.links.openLocationSettings },
      };
    default:
      return { access };
  }
}
