import { useEffect } from 'react';

import { useRetainedMeetings } from './useMeetings';
import { isMeetingActive } from '../../../domain/meeting';
import { useCurrentUser } from '../../auth/UserContext';
import { isPositionQuery } from '../../backend/LiveData';
import { useStatusTime } from '../../backend/useNow';
import { useServices } from '../../ServicesContext';

/** Keeps positions only for active meetings, and other results only for the user's meetings. */
export function useCacheCleanup(): void {
  const { liveData } = useServices();
  const userId = useCurrentUser().id;
  const meetings = useRetainedMeetings();
  const now = useStatusTime();

  useEffect(() => {
    if (!meetings) return undefined;
    // Erasing is asynchronous, and must not apply an outdated list to a new meeting.
    let isCurrent = true;
    void liveData.eraseResults((queryName, scopeId) => {
      if (!isCurrent || scopeId === userId) return false;
      const meeting = meetings.find(({ id }) => id === scopeId);
      return !meeting || (isPositionQuery(queryName) && !isMeetingActive(meeting, now));
    });
    return () => {
      isCurrent = false;
    };
  }, [liveData, meetings, now, userId]);
}
