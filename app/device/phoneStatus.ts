import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { StatusService } from './device';

/** iOS reports `inactive` while a system prompt covers the app. */
function isForegroundState(appState: string): boolean {
  return appState === 'active' || appState === 'inactive';
}

export const phoneStatus: StatusService = {
  observeStatus(listener) {
    // The default reachability test polls a third party's server.
    configure({ reachabilityShouldRun: () => false });
    addEventListener(({ isConnected }) => listener({ isOnline: isConnected !== false }));

    listener({ isForeground: isForegroundState(AppState.currentState) });
    AppState.addEventListener('change', (appState) => {
      listener({ isForeground: isForegroundState(appState) });
      // iOS delivers no network changes to an app in the background.
      if (appState === 'active') void refresh();
    });
  },
};
