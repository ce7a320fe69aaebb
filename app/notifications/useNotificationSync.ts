import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import type { Meeting } from '../../domain/meeting';
import { useCurrentUser } from '../auth/UserContext';
import type { PermissionState } from '../device/permission';
import { useIsForeground, useIsOnline } from '../device/statusHooks';
import { useRetainedMeetings } from '../meetings/hooks/useMeetings';
import { useServices } from '../ServicesContext';
import { scheduleReminders } from './reminders';
import { useNotificationPermission } from './useNotificationPermission';

/** Registers on each return to the foreground, so pushes go to the phone that was used last. */
function usePushRegistration(isPermitted: boolean): void {
  const { backend, device, session } = useServices();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useQuery({
    queryKey: ['pushRegistration'],
    enabled: isPermitted && isOnline && isForeground,
    async queryFn() {
      const pushToken = (await device.notifications.getPushToken()) ?? null;
      if (pushToken && pushToken !== user.pushToken && !session.state.isSignOutPending) {
        await backend.callFunction('setPushToken', { pushToken });
      }
      return pushToken;
    },
  });
}

function useReminders(isPermitted: boolean): void {
  const services = useServices();
  const meetings = useRetainedMeetings();
  const estimates = useStore(services.accountPreferences.store).travelEstimateByMeetingId;
  // The scope runs replacements in order, so an earlier one cannot overwrite a later one.
  const { mutate: replaceReminders } = useMutation({
    scope: { id: 'reminders' },
    mutationFn: (currentMeetings: Meeting[]) => scheduleReminders(services, currentMeetings),
  });

  useEffect(() => {
    if (meetings && isPermitted) replaceReminders(meetings);
  }, [meetings, estimates, isPermitted, replaceReminders]);
}

/** Android drops the tracking notification of a service that started without the permission. */
function useTrackingNotification(permission: PermissionState | undefined): void {
  const { tracker } = useServices();
  const previousPermission = useRef<PermissionState>(undefined);
  useEffect(() => {
    if (permission === 'granted' && previousPermission.current) void tracker.restartTracking();
    previousPermission.current = permission;
  }, [permission, tracker]);
}

export function useNotificationSync(): void {
  const { permission } = useNotificationPermission();
  const isPermitted = permission === 'granted';
  useTrackingNotification(permission);
  usePushRegistration(isPermitted);
  useReminders(isPermitted);
}
