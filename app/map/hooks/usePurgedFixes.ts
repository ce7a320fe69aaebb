import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import type { LocationFix } from '../../../domain/fix';
import { useServices } from '../../ServicesContext';

/** Remembers the fixes that are purged while this map is open, to draw paused markers. */
export function usePurgedFixes(meetingId: string): LocationFix[] {
  const { store } = useServices().liveData.getQuery('fixes', meetingId);
  const [fixes, setFixes] = useState<LocationFix[]>([]);

  useEffect(
    () =>
      store.subscribe((current, previous) => {
        if (!current.isLive) return;
        const sharingIds = new Set(current.documents?.map(({ userId }) => userId));
        // A fix from before a gap in the subscription is not where its owner paused.
        const previousFixes = previous.isLive ? (previous.documents ?? []) : [];
        setFixes((knownFixes) => {
          const purgedFixes = [...knownFixes, ...previousFixes].filter(
            ({ userId }) => !sharingIds.has(userId),
          );
          return isEqual(purgedFixes, knownFixes) ? knownFixes : purgedFixes;
        });
      }),
    [store],
  );
  return fixes;
}
