import type { Unsubscribe } from '../../app/device/device';

/** What a phone's operating system would deliver to the app. */
type SystemEventName = 'open-url' | 'tap-notification';

export function emitSystemEvent(name: SystemEventName, detail: string): void {
  window.dispatchEvent(new CustomEvent(name, { detail }));
}

export function subscribeToSystemEvent(
  name: SystemEventName,
  listener: (detail: string) => void,
): Unsubscribe {
  const controller = new AbortController();
  window.addEventListener(name, (event) => listener((event as CustomEvent<string>).detail), {
    signal: controller.signal,
  });
  return () => controller.abort();
}
