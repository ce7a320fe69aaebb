import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { canPrompt } from '../../device/permission';
import { useDeviceQuery } from '../../device/useDeviceQuery';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../ServicesContext';

/** The first time that sharing starts, opens the screen that precedes the background prompt. */
export function useBackgroundPrompt(): void {
  const { device, devicePreferences, shareStore, tracker } = useServices();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isTracking = useStore(tracker.store, (state) => state.isTracking);
  const hasSeenPrompt = useStore(devicePreferences.store, (state) => state.hasSeenBackgroundPrompt);
  const isDue = isFocused && isTracking && !hasSeenPrompt;
  const { data: permission } = useDeviceQuery(
    'backgroundPermission',
    device.location.getBackgroundPermission,
    isDue,
  );

  useEffect(() => {
    const meetingId = shareStore.findLiveShare()?.meetingId;
    if (!isDue || !meetingId || !canPrompt(permission)) return;
    void devicePreferences.updateState({ hasSeenBackgroundPrompt: true });
    navigation.navigate('BackgroundSharing', { meetingId });
  }, [isDue, permission, devicePreferences, navigation, shareStore]);
}
