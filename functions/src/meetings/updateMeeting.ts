import { assertOpen, assertOrganizer } from './access';
import { getStatusFields } from './getStatusFields';
import { changeMeeting, writeMeetingChanges, type MeetingRecord } from './meetingRecord';
import { notifyGuests } from './notifyGuests';
import type { Meeting } from '../../../domain/meeting';
import { createActivationNotification, createNotification } from '../../../domain/notification';
import { isSamePlace } from '../../../domain/place';
import { findScheduleRefusal } from '../../../domain/schedule';
import { formatMeetingStart } from '../../../domain/smsText';
import { notifyUsers, sendPush } from '../messaging/delivery';
import type { UserCall } from '../shared/callable';
import { getEtas } from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { refreshEtaIfSharing } from '../sharing/refreshEta';

async function announceEdit(
  context: ServerContext,
  previousRecord: MeetingRecord,
  meeting: Meeting,
): Promise<void> {
  const previousMeeting = previousRecord.meeting;
  const sentences = [
    !isSamePlace(meeting.place, previousMeeting.place) && `New place: ${meeting.place.name}.`,
    meeting.startAt !== previousMeeting.startAt && `New time: ${formatMeetingStart(meeting)}.`,
  ].filter(Boolean);
  if (sentences.length === 0 && meeting.endAt !== previousMeeting.endAt) {
    sentences.push('The end time changed. Sharing lasts until the meeting ends.');
  }

  if (sentences.length > 0) {
    const payload = createNotification('changed', meeting, sentences.join(' '));
    await notifyGuests(previousRecord, ({ user }) => sendPush(context, user, payload));
  }
  if (meeting.status !== previousMeeting.status) {
    const payload = createActivationNotification(meeting);
    await notifyUsers(context, meeting.joinedUserIds, payload, meeting.organizerId);
  }
}

export async function updateMeeting(call: UserCall<'updateMeeting'>): Promise<void> {
  const { context, user, now } = call;
  const { meetingId, title, place, startAt, endAt, timeZone } = call.input;

  const { record, meeting, hasMoved } = await changeMeeting(meetingId, (transaction, record) => {
    const storedMeeting = record.meeting;
    assertOrganizer(storedMeeting, user.id);
    assertOpen(storedMeeting, now);
    const refusal = findScheduleRefusal({ startAt, endAt }, now, storedMeeting);
    if (refusal) throw refusal;

    const changes = {
      title,
      place,
      startAt,
      endAt,
      timeZone,
      isRescheduled: storedMeeting.isRescheduled || startAt !== storedMeeting.startAt,
      ...getStatusFields({ startAt, endAt, activatedAt: storedMeeting.activatedAt }, now),
    };
    writeMeetingChanges(transaction, record, changes);

    const hasMoved = !isSamePlace(place, storedMeeting.place);
    if (hasMoved) {
      for (const userId of storedMeeting.joinedUserIds) {
        transaction.delete(getEtas(meetingId).doc(userId));
      }
    }
    return { record, meeting: { ...storedMeeting, ...changes }, hasMoved };
  });

  const reroutedUserIds = hasMoved ? Object.keys(meeting.shareIdByUserId) : [];
  await Promise.all([
    announceEdit(context, record, meeting),
    ...reroutedUserIds.map((userId) => refreshEtaIfSharing(context, meetingId, userId)),
  ]);
}
