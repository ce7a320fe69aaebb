import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import type { LocationAccess } from '../../device/device';
import { useServices } from '../../ServicesContext';
import { useLocationAccess } from '../hooks/useLocationAccess';

const CAUSE_BY_ACCESS: Record<Exclude<LocationAccess, 'granted'>, string> = {
  undetermined: 'Nearly needs your permission to use location.',
  denied: 'Location permission was denied.',
  blocked: 'Location is blocked for Nearly in Settings.',
  approximate: 'Approximate location isn’t enough. Turn on Precise Location.',
  'services-off': 'Location services are turned off on this phone.',
};

/** Names whatever keeps this phone's position from reaching the others, with its recovery action. */
export function SharingProblemBanner({ isSharingOn }: { isSharingOn: boolean }): ReactNode {
  const { device, publisher, tracker } = useServices();
  const { access = 'granted', recoveryAction } = useLocationAccess();
  const signal = useStore(tracker.store, (state) => state.signal);
  const isRefused = useStore(publisher.store, (state) => state.failure === 'refused');

  if (access !== 'granted') {
    const message = `${isSharingOn ? 'Sharing stopped.' : 'Sharing is off.'} ${CAUSE_BY_ACCESS[access]}`;
    return <Banner icon="location" tone="warning" message={message} action={recoveryAction} />;
  }
  if (!isSharingOn) return null;
  if (signal === 'none') {
    return (
      <Banner
        icon="warning"
        tone="warning"
        message="Your phone isn’t giving Nearly your location. Check its battery settings."
        action={{ label: 'Open Settings', onPress: device.links.openAppSettings }}
      />
    );
  }
  if (signal === 'weak') {
    const message = 'Weak GPS signal, so your position isn’t updating. Try going outside.';
    return <Banner icon="locate" tone="warning" message={message} />;
  }
  if (isRefused) {
    const message = 'Your last position was refused. Nearly will keep trying.';
    return <Banner icon="alert-circle" tone="error" message={message} />;
  }
  return null;
}
