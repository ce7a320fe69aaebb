import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { z } from 'zod';

import type { NotificationService } from './device';
import { toPermissionState } from './permission';
import { idSchema } from '../../domain/fields';
import { ANDROID_CHANNEL_ID } from '../../domain/notification';

const PUSH_TASK_NAME = 'handle-push';

const notificationDataSchema = z.object({ meetingId: idSchema });

/** Android shows its permission prompt only once a channel exists. iOS ignores channels. */
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Meetings',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const expoNotifications: NotificationService = {
  async getPermission() {
    return toPermissionState(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },

  async getPushToken() {
    await ensureChannel();
    // It rejects in an Android build without `googleServicesFile`.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => undefined);
    return token && `${token.type === 'ios' ? 'apns' : 'fcm'}:${token.data}`;
  },

  async replaceReminders(reminders) {
    await ensureChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { notificationId, meetingId, title, body, triggerAt } of reminders) {
      await Notifications.scheduleNotificationAsync({
        identifier: notificationId,
        content: { title, body, sound: true, data: { meetingId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: ANDROID_CHANNEL_ID,
        },
      });
    }
  },

  setPushHandler(handlePush) {
    defineTask(PUSH_TASK_NAME, handlePush);
    void Notifications.registerTaskAsync(PUSH_TASK_NAME);
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const data = notificationDataSchema.safeParse(response?.notification.request.content.data);
      if (!data.success) return;
      Notifications.clearLastNotificationResponse();
      listener(data.data.meetingId);
    }

    // Without a handler, notifications that arrive in the foreground are dropped.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
