import { useEffect } from 'react';
import { useStore } from 'zustand';

import { SECOND_MS } from '../../../domain/time';
import { useCurrentUser } from '../../auth/UserContext';
import { useIsForeground } from '../../device/statusHooks';
import { useMeetings } from '../../meetings/hooks/useMeetings';
import { useServices } from '../../ServicesContext';

const FOREGROUND_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Gives the publisher and the tracker what only a running UI knows. */
export function useSharingSync(): void {
  const { shareStore, publisher, tracker } = useServices();
  const userId = useCurrentUser().id;
  const { documents: meetings, isLive } = useMeetings();
  const isForeground = useIsForeground();
  const isPermitted = useStore(tracker.store, (state) => state.access === 'granted');
  const requestedMeetingIds = useStore(shareStore.store, (state) => state.requestedMeetingIds);

  useEffect(() => {
    if (meetings && isLive) void publisher.applyMeetings(meetings, userId);
  }, [publisher, meetings, isLive, userId]);

  useEffect(() => {
    const meeting = meetings?.find(({ id }) => requestedMeetingIds.includes(id));
    if (meeting && isPermitted) void publisher.changeIntent(meeting, 'share');
  }, [publisher, meetings, requestedMeetingIds, isPermitted]);

  // Revoked access, an inactive task and expiry produce no location callback.
  useEffect(() => {
    if (!isForeground) return undefined;
    const timer = setInterval(() => {
      void tracker.refreshAccess();
      void publisher.sendPending();
    }, FOREGROUND_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [publisher, tracker, isForeground]);
}
