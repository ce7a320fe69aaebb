import type { NotificationPayload } from '../../../domain/notification';
import type { User } from '../../../domain/user';
import { getUsers } from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { readDocument } from '../shared/database';
import { logFailure } from '../shared/logging';

/** Returns whether the gateway accepted the message. */
export async function sendSms(
  context: ServerContext,
  phone: string,
  text: string,
): Promise<boolean> {
  try {
    await context.smsSender.send(phone, text);
    return true;
  } catch (error) {
    logFailure('sendSms', error);
    return false;
  }
}

/** Never rejects: a failed push must not fail the action that caused it. */
export async function sendPush(
  context: ServerContext,
  user: User | undefined,
  payload: NotificationPayload,
): Promise<void> {
  try {
    if (user?.pushToken) await context.pushSender.send(user.pushToken, payload);
  } catch (error) {
    logFailure('sendPush', error);
  }
}

/** Pushes `payload` to each of `userIds` except `actorId`, whose action it reports. */
export async function notifyUsers(
  context: ServerContext,
  userIds: string[],
  payload: NotificationPayload,
  actorId?: string,
): Promise<void> {
  await Promise.allSettled(
    userIds
      .filter((userId) => userId !== actorId)
      .map(async (userId) =>
        sendPush(context, await readDocument(getUsers().doc(userId)), payload),
      ),
  );
}
