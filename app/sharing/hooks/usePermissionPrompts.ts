import { useEffect } from 'react';

import type { Services } from '../../createServices';
import { canPrompt } from '../../device/permission';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useServices } from '../../ServicesContext';

async function requestLocationIfNeeded(services: Services, meetingId: string): Promise<void> {
  const { device, shareStore, tracker } = services;
  const isRequested = shareStore.state.requestedMeetingIds.includes(meetingId);
  // Android reports an expired one-time permission as denied.
  if (isRequested && canPrompt(await device.location.getAccess())) {
    await tracker.requestPermission();
  }
}

/** Shows the system prompts that a meeting needs, to organizer and guest alike. */
export function usePermissionPrompts(meetingId: string, isMeetingOpen: boolean): void {
  const services = useServices();
  const { requestPermission } = useNotificationPermission();

  useEffect(() => {
    if (!isMeetingOpen) return;
    void requestLocationIfNeeded(services, meetingId).then(async () => {
      if (!services.devicePreferences.state.hasRequestedNotifications) await requestPermission();
    });
  }, [services, meetingId, isMeetingOpen, requestPermission]);
}
