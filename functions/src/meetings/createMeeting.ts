import { getStatusFields } from './getStatusFields';
import { RefusalError } from '../../../domain/errors';
import type { Meeting } from '../../../domain/meeting';
import { findScheduleRefusal } from '../../../domain/schedule';
import { consumeRateLimit, RATE_LIMITS } from '../limits/rateLimits';
import { addParticipant } from '../participants/addParticipant';
import { getJoinedFields } from '../participants/profileFields';
import type { UserCall } from '../shared/callable';
import { getMeetings } from '../shared/collections';
import { readDocument, runTransaction } from '../shared/database';

export async function createMeeting(call: UserCall<'createMeeting'>): Promise<void> {
  const { context, user, now } = call;
  const { meetingId, ...details } = call.input;
  await consumeRateLimit(context, RATE_LIMITS.createMeeting, user.id);

  await runTransaction(async (transaction) => {
    const reference = getMeetings().doc(meetingId);
    const existingMeeting = await readDocument(reference, transaction);
    const isRetry = existingMeeting?.organizerId === user.id;
    if (isRetry) return;
    if (existingMeeting) {
      throw new RefusalError('meeting-id-taken', `meetingId (${meetingId}) already exists`);
    }
    const refusal = findScheduleRefusal(details, now);
    if (refusal) throw refusal;

    const meeting: Meeting = {
      ...details,
      ...getStatusFields(details, now),
      id: meetingId,
      organizerId: user.id,
      joinedUserIds: [user.id],
      shareIdByUserId: {},
      createdAt: now,
    };
    transaction.create(reference, meeting);
    addParticipant(transaction, meeting, { phone: user.phone }, now, getJoinedFields(user));
  });
}
