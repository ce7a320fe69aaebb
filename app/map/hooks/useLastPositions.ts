import { useEffect, useState } from 'react';

import { useServices } from '../../ServicesContext';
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
