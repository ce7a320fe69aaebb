import type { NotificationPayload } from '../../../domain/notification';

export interface SmsSender {
  /** Rejects when the message was not accepted for delivery. */
  send(phone: string, text: string): Promise<void>;
}

export interface PushSender {
  /** `token` is `apns:` or `fcm:` followed by the device's own push token. */
  send(token: string, payload: NotificationPayload): Promise<void>;
}
