import { useState, useEffect } from 'react';

import { SECOND_MS } from '../../domain/time';
import { useServices } from '../ServicesContext';

const STATUS_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** Server time, refreshed every `intervalMs`, on return to the foreground and on a new offset. */
export function useNow(intervalMs: number): number {
  const { clock, status } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    function refreshNow(): void {
      if (status.getState().isForeground) setNow(clock.getNow());
    }
    const timer = setInterval(refreshNow, intervalMs);
    const subscriptions = [status.subscribe(refreshNow), clock.store.subscribe(refreshNow)];
    return () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [clock, status, intervalMs]);

  return now;
}

/** Server time, fresh enough to decide statuses, lateness and staleness. */
export function useStatusTime(): number {
  return useNow(STATUS_REFRESH_INTERVAL_MS);
}
