import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../components/Banner';
import { useServices } from '../ServicesContext';
import { useNotificationPermission } from './useNotificationPermission';

export function NotificationBanner(): ReactNode {
  const { devicePreferences } = useServices();
  const preferences = useStore(devicePreferences.store);
  const { permission = 'granted', changePermission } = useNotificationPermission();
  const wasRefused = preferences.hasRequestedNotifications && permission !== 'granted';

  if (!wasRefused || preferences.hasDismissedNotificationBanner) return null;
  return (
    <Banner
      icon="notifications-off"
      tone="neutral"
      message="Notifications are off, so you’ll miss reminders."
      action={{ label: 'Turn on', onPress: changePermission }}
      onDismiss={() => devicePreferences.updateState({ hasDismissedNotificationBanner: true })}
    />
  );
}
