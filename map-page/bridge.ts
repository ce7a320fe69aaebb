import type { AppMessage, PageMessage } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function sendToApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToApp(listener: (message: AppMessage) => void): void {
  // Android dispatches on `document` and iOS on `window`; capturing on `window` receives both.
  window.addEventListener('message', (event) => listener(JSON.parse(event.data)), true);
}
