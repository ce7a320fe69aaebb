import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { useIsReachable } from '../backend/useIsReachable';

export function OfflineBanner(): ReactNode {
  if (useIsReachable()) return null;
  return (
    <Banner
      icon="cloud-offline"
      tone="neutral"
      message="You’re offline. Showing the last update."
    />
  );
}
