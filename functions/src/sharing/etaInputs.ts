import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '../../../domain/errors';
import { isFixStale, type LocationFix } from '../../../domain/fix';
import type { Meeting } from '../../../domain/meeting';
import { hasArrivedAt, type Participant } from '../../../domain/participant';
import { isSamePlace } from '../../../domain/place';
import { assertActive, createNotJoinedRefusal } from '../meetings/access';
import { readJoinedParticipant } from '../participants/participantRecord';
import { getFixes, getMeetings, getParticipants } from '../shared/collections';
import { readDocumentPair } from '../shared/database';

export interface EtaInputs {
  meeting: Meeting;
  participant: Participant;
  fix: LocationFix;
}

/** `fix` is absent when the user shares but has no current fix to route from. */
export async function readEtaInputs(
  meetingId: string,
  userId: string,
  now: number,
): Promise<Omit<EtaInputs, 'fix'> & { fix?: LocationFix }> {
  const [[meeting, fix], participant] = await Promise.all([
    readDocumentPair([getMeetings().doc(meetingId), getFixes(meetingId).doc(userId)]),
    readJoinedParticipant(meetingId, userId),
  ]);
  if (!meeting) throw createNotJoinedRefusal(meetingId);
  assertActive(meeting, now);
  if (!participant.sharing) throw new RefusalError('not-sharing', 'sharing (false) must be true');
  return { meeting, participant, fix: fix && !isFixStale(fix, now) ? fix : undefined };
}

/** A pause, leave, end, arrival, or change of place or travel mode makes a result obsolete. */
export async function areInputsCurrent(
  transaction: Transaction,
  inputs: EtaInputs,
): Promise<boolean> {
  const { meetingId, userId, shareId } = inputs.fix;
  const [meeting, participant] = await readDocumentPair(
    [getMeetings().doc(meetingId), getParticipants(meetingId).doc(inputs.participant.id)],
    transaction,
  );
  return (
    meeting?.shareIdByUserId[userId] === shareId &&
    isSamePlace(meeting.place, inputs.meeting.place) &&
    participant?.travelMode === inputs.participant.travelMode &&
    !hasArrivedAt(participant, meeting.place)
  );
}
