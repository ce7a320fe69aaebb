import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkService } from './device';
import type { TravelMode } from '../../domain/eta';

const APPLE_MAPS_MODES: Record<TravelMode, string> = { drive: 'd', walk: 'w', bicycle: 'c' };

export const expoLinks: LinkService = {
  subscribeToUrls(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  async openDirections({ lat, lon, name }, mode) {
    // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them as they are.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=${APPLE_MAPS_MODES[mode]}`
        : `geo:0,0?q=${lat},${lon}(${label})`,
    );
  },

  openAppSettings: () => Linking.openSettings(),

  async openLocationSettings() {
    // iOS has no public link to the system-wide location switch.
    if (Platform.OS === 'ios') await Linking.openSettings();
    else await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  },
};
