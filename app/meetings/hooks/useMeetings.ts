import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Meeting } from '../../../domain/meeting';
import { SECOND_MS } from '../../../domain/time';
import { useCurrentUser } from '../../auth/UserContext';
import { useLiveQuery, useNow, type LiveQueryResult } from '../../backend/hooks';
import { useServices } from '../../ServicesContext';

const STATUS_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** Server time, fresh enough to decide statuses, lateness and staleness. */
export function useStatusTime(): number {
  return useNow(STATUS_REFRESH_INTERVAL_MS);
}

/** The meetings that the user has joined. */
export function useMeetings(): LiveQueryResult<Meeting> {
  return useLiveQuery('meetings', useCurrentUser().id);
}

export function useMeeting(meetingId: string): LiveQueryResult<Meeting> & { meeting?: Meeting } {
  const result = useMeetings();
  return { ...result, meeting: result.documents?.find(({ id }) => id === meetingId) };
}

/** The user's meetings, without those that they left while offline. */
export function useRetainedMeetings(): Meeting[] | undefined {
  const meetings = useMeetings().documents;
  const leftIds = useStore(
    useServices().shareStore.store,
    useShallow(({ shares }) =>
      shares
        .filter(({ intent, isSynced }) => intent === 'leave' && !isSynced)
        .map(({ meetingId }) => meetingId),
    ),
  );
  return useMemo(() => meetings?.filter(({ id }) => !leftIds.includes(id)), [meetings, leftIds]);
}
