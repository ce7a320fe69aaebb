import { simulation } from './simulation';

/** While the simulation is offline, every request of this tab fails and open streams are cut. */
export function installOfflineSwitch(): void {
  const fetchOnline = window.fetch.bind(window);
  let connection = new AbortController();

  simulation.subscribe(({ isOnline }, previous) => {
    if (isOnline === previous.isOnline) return;
    connection.abort(new TypeError('the simulated network was disconnected'));
    connection = new AbortController();
  });

  window.fetch = async (input, init) => {
    // A phone has the app's own assets on disk.
    const url = new URL(input instanceof Request ? input.url : input, location.href);
    if (url.origin === location.origin) return fetchOnline(input, init);
    if (!simulation.getState().isOnline) throw new TypeError('the simulated network is offline');
    const signals = init?.signal ? [init.signal, connection.signal] : [connection.signal];
    return fetchOnline(input, { ...init, signal: AbortSignal.any(signals) });
  };
}
