import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Meeting } from '../../../domain/meeting';
import { useCurrentUser } from '../../auth/UserContext';
import { useLiveQuery, type LiveQueryResult } from '../../backend/useLiveQuery';
import { useServices } from '../../ServicesContext';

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
