import { getStatusFields } from './getStatusFields';
import { RefusalError } from '../../../domain/errors';
import type { Meeting } from '../../../domain/meeting';
import { findScheduleRefusal } from '../../../domain/schedule';
import { requireUser } from '../accounts/users';
import { addParticipant } from '../participants/addParticipant';
import { getJoinedFields } from '../participants/profileFields';
import type { UserCall } from '../shared/callable';
import { getMeetings, getUsers } from '../shared/collections';
import { readDocumentPair, runTransaction } from '../shared/database';

export async function createMeeting(call: UserCall<'createMeeting'>): Promise<void> {
  const { user, now } = call;
  const { meetingId, ...details } = call.input;

  await runTransaction(async (transaction) => {
    const reference = getMeetings().doc(meetingId);
    // Reading the user here keeps a concurrent account deletion from missing the new meeting.
    const [existingMeeting, currentUser] = await readDocumentPair(
      [reference, getUsers().doc(user.id)],
      transaction,
    );
    requireUser(currentUser);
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
