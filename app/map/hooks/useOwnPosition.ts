import { useState, useEffect } from 'react';

import type { Coordinates } from '../../../domain/geo';
import { useServices } from '../../ServicesContext';
import { useLocationAccess } from '../../sharing/hooks/useLocationAccess';

/** The user's position for their own map. It is neither stored nor sent. */
export function useOwnPosition(isNeeded: boolean): Coordinates | undefined {
  const { location } = useServices().device;
  const isEnabled = useLocationAccess().access === 'granted' && isNeeded;
  const [position, setPosition] = useState<Coordinates>();

  useEffect(() => {
    if (!isEnabled) return undefined;
    const unsubscribe = location.watchPosition(setPosition);
    return () => {
      unsubscribe();
      setPosition(undefined);
    };
  }, [location, isEnabled]);
  return isEnabled ? position : undefined;
}
