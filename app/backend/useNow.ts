import { useState, useEffect } from 'react';

import { SECOND_MS } from '../../domain/time';
import type { Unsubscribe } from '../device/device';
import { useServices } from '../ServicesContext';

const STATUS_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

interface Ticker {
  listeners: Set<() => void>;
  timer?: ReturnType<typeof setInterval>;
}

const tickerByInterval = new Map<number, Ticker>();

/** Listeners of one interval share a timer, so that 20 rows update in one render. */
function subscribeToTicks(intervalMs: number, listener: () => void): Unsubscribe {
  const ticker: Ticker = tickerByInterval.get(intervalMs) ?? { listeners: new Set() };
  tickerByInterval.set(intervalMs, ticker);
  const { listeners } = ticker;
  if (listeners.size === 0) {
    ticker.timer = setInterval(
      () => listeners.forEach((notifyListener) => notifyListener()),
      intervalMs,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker.timer);
  };
}

/** Server time, refreshed every `intervalMs`, on return to the foreground and on a new offset. */
export function useNow(intervalMs: number): number {
  const { clock, status } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    function refreshNow(): void {
      if (status.getState().isForeground) setNow(clock.getNow());
    }
    const subscriptions = [
      subscribeToTicks(intervalMs, refreshNow),
      status.subscribe(refreshNow),
      clock.store.subscribe(refreshNow),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [clock, status, intervalMs]);

  return now;
}

/** Server time, fresh enough to decide statuses, lateness and staleness. */
export function useStatusTime(): number {
  return useNow(STATUS_REFRESH_INTERVAL_MS);
}
