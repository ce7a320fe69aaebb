import { useEffect } from 'react';

import type { Services } from '../../createServices';
import { canPrompt } from '../../device/permission';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useServices } from '../../ServicesContext';

/** Prompts once per meeting, also after `denied`: Android reports an expired one-time grant so. */
async function requestLocationIfNeeded(services: Services, meetingId: string): Promise<void> {
  const { device, shareStore, tracker } = services;
  const { requestedMeetingIds, promptedMeetingIds = [] } = shareStore.state;
  if (!requestedMeetingIds.includes(meetingId) || promptedMeetingIds.includes(meetingId)) return;
  if (!canPrompt(await device.location.getAccess())) return;
  await shareStore.updateState({ promptedMeetingIds: requestedMeetingIds });
  await tracker.requestPermission();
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
