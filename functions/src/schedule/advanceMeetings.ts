import { ACTIVATION_LEAD_MS } from '../../../domain/limits';
import { createActivationNotification } from '../../../domain/notification';
import { announceClosure, closeMeeting } from '../meetings/closeMeeting';
import { changeMeeting, readMeeting } from '../meetings/meetingRecord';
import { notifyUsers } from '../messaging/delivery';
import { getMeetings } from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { runTransaction, updateDocument } from '../shared/database';
import { processInPages } from '../shared/paging';

const OPEN_STATUSES = ['scheduled', 'active'];

// Both steps check their condition again, because an edit may commit after the query.

async function endExpiredMeeting(
  context: ServerContext,
  meetingId: string,
  now: number,
): Promise<void> {
  const closedRecord = await changeMeeting(meetingId, (transaction, record) => {
    const { status, expiresAt } = record.meeting;
    if (!OPEN_STATUSES.includes(status) || now < expiresAt) return undefined;
    return closeMeeting(transaction, record, 'ended', now);
  });
  if (closedRecord) await announceClosure(context, closedRecord);
}

async function activateDueMeeting(
  context: ServerContext,
  meetingId: string,
  now: number,
): Promise<void> {
  const activatedMeeting = await runTransaction(async (transaction) => {
    const meeting = await readMeeting(meetingId, transaction);
    // The planned time, not `now`: a late run must not extend the sharing window.
    const activatedAt = meeting.startAt - ACTIVATION_LEAD_MS;
    if (meeting.status !== 'scheduled' || now < activatedAt) return undefined;
    updateDocument(transaction, getMeetings().doc(meetingId), { status: 'active', activatedAt });
    return meeting;
  });

  // Phones schedule this notification themselves, but one that missed an edit has the old time.
  if (activatedMeeting?.isRescheduled) {
    const payload = createActivationNotification(activatedMeeting);
    await notifyUsers(context, activatedMeeting.joinedUserIds, payload);
  }
}

/** Ends the meetings that have expired and activates those that are due. */
export async function advanceMeetings(context: ServerContext, now: number): Promise<void> {
  const expiredMeetings = getMeetings()
    .where('status', 'in', OPEN_STATUSES)
    .where('expiresAt', '<=', new Date(now))
    .orderBy('expiresAt');
  await processInPages(expiredMeetings, ({ id }) => endExpiredMeeting(context, id, now));

  const dueMeetings = getMeetings()
    .where('status', '==', 'scheduled')
    .where('startAt', '<=', new Date(now + ACTIVATION_LEAD_MS))
    .orderBy('startAt');
  await processInPages(dueMeetings, ({ id }) => activateDueMeeting(context, id, now));
}
