import { RefusalError } from '../../../domain/errors';
import type { Invite } from '../../../domain/invite';
import { createInviteUrl } from '../../../domain/inviteLink';
import type { Meeting } from '../../../domain/meeting';
import { createNotification } from '../../../domain/notification';
import { createInvitationSms, getOrganizerName } from '../../../domain/smsText';
import type { User } from '../../../domain/user';
import { addInvitedMeeting, findUserByPhone } from '../accounts/users';
import { consumeInvitationQuota } from '../limits/smsQuotas';
import { sendPush, sendSms } from '../messaging/delivery';
import { getInvites } from '../shared/collections';
import type { ServerContext } from '../shared/context';

/**
 * Lists the invitation on the invitee's Home and sends the SMS and the push. Throws a
 * `RefusalError` when a rate limit or the gateway refuses the SMS.
 */
export async function deliverInvite(
  context: ServerContext,
  organizer: User,
  meeting: Meeting,
  { phone, token }: Invite,
): Promise<void> {
  const invitee = await findUserByPhone(phone);
  if (invitee) await addInvitedMeeting(invitee.id, meeting.id);

  await consumeInvitationQuota(context, organizer.phone, phone);

  const inviteUrl = createInviteUrl(context.settings.LINK_ORIGIN, token);
  const pushText = `${getOrganizerName(organizer.displayName)} invited you. Tap to join.`;
  const [isSent] = await Promise.all([
    sendSms(context, phone, createInvitationSms(organizer.displayName, meeting, inviteUrl)),
    sendPush(context, invitee, createNotification('invited', meeting, pushText)),
  ]);
  if (!isSent) throw new RefusalError('sms-failed', 'the SMS gateway did not accept the invite');

  await getInvites()
    .doc(token)
    .update({ sentAt: new Date(context.getNow()) });
}
