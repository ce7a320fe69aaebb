import { useCallback } from 'react';

import { canPrompt, type PermissionState } from '../device/permission';
import { useDeviceQuery } from '../device/useDeviceQuery';
import { useServices } from '../ServicesContext';

interface NotificationPermission {
  permission?: PermissionState;
  requestPermission: () => Promise<void>;
  /** Prompts where the system still allows it, and opens the settings otherwise. */
  changePermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { device, devicePreferences } = useServices();
  const { data: permission, refetch } = useDeviceQuery(
    'notificationPermission',
    device.notifications.getPermission,
  );

  const requestPermission = useCallback(async () => {
    await device.notifications.requestPermission();
    await refetch();
    await devicePreferences.updateState({ hasRequestedNotifications: true });
  }, [device, devicePreferences, refetch]);

  const changePermission = canPrompt(permission) ? requestPermission : device.links.openAppSettings;
  return { permission, requestPermission, changePermission };
}
