import type { Transaction } from 'firebase-admin/firestore';

import type { LocationFix } from '../../../domain/fix';
import type { Meeting } from '../../../domain/meeting';
import { hasArrivedAt, type Participant } from '../../../domain/participant';
import { isSamePlace } from '../../../domain/place';
import { findParticipant } from '../participants/participantRecord';
import { getFixes, getMeetings, getParticipants } from '../shared/collections';
import { readDocumentPair } from '../shared/database';

export interface EtaInputs {
  meeting: Meeting;
  participant: Participant;
  fix: LocationFix;
}

export async function readEtaInputs(
  meetingId: string,
  userId: string,
): Promise<Partial<EtaInputs>> {
  const [[meeting, fix], participant] = await Promise.all([
    readDocumentPair([getMeetings().doc(meetingId), getFixes(meetingId).doc(userId)]),
    findParticipant(meetingId, userId),
  ]);
  return { meeting, participant, fix };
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
