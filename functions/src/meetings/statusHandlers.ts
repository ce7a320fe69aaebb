import { assertActive, assertOpen, assertOrganizer } from './access';
import { announceClosure, closeMeeting } from './closeMeeting';
import { getStatusFields } from './getStatusFields';
import { changeMeeting, writeMeetingChanges } from './meetingRecord';
import { RefusalError } from '../../../domain/errors';
import { createActivationNotification } from '../../../domain/notification';
import { notifyUsers } from '../messaging/delivery';
import type { UserCall } from '../shared/callable';

export async function startMeeting(call: UserCall<'startMeeting'>): Promise<void> {
  const { context, user, input, now } = call;
  const startedMeeting = await changeMeeting(input.meetingId, (transaction, record) => {
    const { meeting } = record;
    assertOrganizer(meeting, user.id);
    assertOpen(meeting, now);
    if (meeting.status === 'active') return undefined;
    writeMeetingChanges(
      transaction,
      record,
      getStatusFields({ ...meeting, activatedAt: now }, now),
    );
    return meeting;
  });
  if (!startedMeeting) return;
  const payload = createActivationNotification(startedMeeting);
  await notifyUsers(context, startedMeeting.joinedUserIds, payload, user.id);
}

export async function endMeeting(call: UserCall<'endMeeting'>): Promise<void> {
  const { context, user, input, now } = call;
  const closedRecord = await changeMeeting(input.meetingId, (transaction, record) => {
    assertOrganizer(record.meeting, user.id);
    if (record.meeting.status === 'ended') return undefined;
    assertActive(record.meeting, now);
    return closeMeeting(transaction, record, 'ended', now);
  });
  if (closedRecord) await announceClosure(context, closedRecord);
}

export async function cancelMeeting(call: UserCall<'cancelMeeting'>): Promise<void> {
  const { context, user, input, now } = call;
  const closedRecord = await changeMeeting(input.meetingId, (transaction, record) => {
    const { meeting } = record;
    assertOrganizer(meeting, user.id);
    if (meeting.status === 'cancelled') return undefined;
    assertOpen(meeting, now);
    if (meeting.status === 'active') {
      throw new RefusalError('meeting-already-active', 'status (active) must be scheduled');
    }
    return closeMeeting(transaction, record, 'cancelled', now);
  });
  if (closedRecord) await announceClosure(context, closedRecord, user.displayName);
}
