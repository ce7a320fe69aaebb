import { useEffect } from 'react';

import type { Services } from '../../createServices';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useServices } from '../../ServicesContext';

async function requestLocationIfNeeded(services: Services, meetingId: string): Promise<void> {
  const { device, shareStore, tracker } = services;
  const isRequested = shareStore.state.requestedMeetingIds.includes(meetingId);
  if (isRequested && (await device.location.getAccess()) === 'undetermined') {
    await tracker.requestPermission();
  }
}

/** Shows the system prompts that the user has not answered yet, to organizer and guest alike. */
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
