import { useEffect } from 'react';

import { isMeetingActive } from '../../../domain/meeting';
import { useCurrentUser } from '../../auth/UserContext';
import { holdsPositions } from '../../backend/LiveData';
import { useServices } from '../../ServicesContext';
import { useRetainedMeetings, useStatusTime } from './useMeetings';

/** Keeps positions only for active meetings, and other results only for the user's meetings. */
export function useCacheCleanup(): void {
  const { liveData } = useServices();
  const userId = useCurrentUser().id;
  const meetings = useRetainedMeetings();
  const now = useStatusTime();

  useEffect(() => {
    if (!meetings) return;
    void liveData.eraseResults((queryName, scopeId) => {
      const meeting = meetings.find(({ id }) => id === scopeId);
      if (!meeting) return scopeId !== userId;
      return holdsPositions(queryName) && !isMeetingActive(meeting, now);
    });
  }, [liveData, meetings, now, userId]);
}
