import { useEffect, useState } from 'react';

import type { Coordinates } from '../../../domain/geo';
import { useServices } from '../../ServicesContext';
import { useLocationAccess } from '../../sharing/hooks/useLocationAccess';
import type { LocalPositions } from '../mapContent';

/** Remembers the fixes that are purged while this map is open, to draw paused markers. */
export function useLastPositions(meetingId: string): LocalPositions['lastPositionByUserId'] {
  const { store } = useServices().liveData.getQuery('fixes', meetingId);
  const [positions, setPositions] = useState<LocalPositions['lastPositionByUserId']>(new Map());

  useEffect(
    () =>
      store.subscribe((current, previous) => {
        if (!previous.isLive || !current.isLive) return;
        for (const fix of previous.documents ?? []) {
          if (current.documents?.some(({ userId }) => userId === fix.userId)) continue;
          setPositions((knownPositions) => new Map(knownPositions).set(fix.userId, fix));
        }
      }),
    [store],
  );
  return positions;
}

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
