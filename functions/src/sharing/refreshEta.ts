import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '../../../domain/errors';
import { isFixStale, isWithinArrivalRadius, type LocationFix } from '../../../domain/fix';
import type { Meeting } from '../../../domain/meeting';
import { createNotification } from '../../../domain/notification';
import { getParticipantName, hasArrivedAt, type Participant } from '../../../domain/participant';
import { isSamePlace } from '../../../domain/place';
import type { Route } from '../../../domain/route';
import { assertActive } from '../meetings/access';
import { readMeeting } from '../meetings/meetingRecord';
import { notifyUsers } from '../messaging/delivery';
import { readJoinedParticipant, updateParticipant } from '../participants/participantRecord';
import { getEtas, getFixes, getParticipants } from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { readDocument, runTransaction } from '../shared/database';
import { logFailure } from '../shared/logging';

/** What an ETA is computed from. */
interface Journey {
  meeting: Meeting;
  participant: Participant;
  fix: LocationFix;
}

/** Returns `undefined` when the user shares but has no current fix to route from. */
export async function readJourney(
  meetingId: string,
  userId: string,
  now: number,
): Promise<Journey | undefined> {
  const [meeting, participant, fix] = await Promise.all([
    readMeeting(meetingId),
    readJoinedParticipant(meetingId, userId),
    readDocument(getFixes(meetingId).doc(userId)),
  ]);
  assertActive(meeting, now);
  if (!participant.sharing) throw new RefusalError('not-sharing', 'sharing (false) must be true');
  return fix && !isFixStale(fix, now) ? { meeting, participant, fix } : undefined;
}

/** A pause, leave, end or change of place while routing makes the result obsolete. */
async function isJourneyCurrent(
  transaction: Transaction,
  { meeting, fix }: Journey,
): Promise<boolean> {
  const { shareIdByUserId, place } = await readMeeting(meeting.id, transaction);
  return shareIdByUserId[fix.userId] === fix.shareId && isSamePlace(place, meeting.place);
}

async function markArrived(context: ServerContext, journey: Journey): Promise<void> {
  const { meeting, fix } = journey;
  const isNewArrival = await runTransaction(async (transaction) => {
    if (!(await isJourneyCurrent(transaction, journey))) return false;
    const reference = getParticipants(meeting.id).doc(journey.participant.id);
    const participant = await readDocument(reference, transaction);
    if (!participant || hasArrivedAt(participant, meeting.place)) return false;

    updateParticipant(transaction, participant, {
      arrived: true,
      arrivedAt: fix.recordedAt,
      arrivedPlaceId: meeting.place.providerId,
    });
    transaction.delete(getEtas(meeting.id).doc(fix.userId));
    return true;
  });
  if (!isNewArrival) return;

  const text = `${getParticipantName(journey.participant)} arrived at ${meeting.place.name}.`;
  const payload = createNotification('arrived', meeting, text);
  await notifyUsers(context, meeting.joinedUserIds, payload, fix.userId);
}

async function findRoute(
  context: ServerContext,
  { meeting, participant, fix }: Journey,
): Promise<Route | undefined> {
  try {
    const router = await context.getRouter();
    return await router.computeRoute(fix, meeting.place, participant.travelMode);
  } catch (error) {
    if (!(error instanceof RefusalError)) logFailure('computeRoute', error);
    return undefined;
  }
}

/** Marks the arrival or stores a new ETA. If routing fails, the last ETA becomes unavailable. */
export async function refreshEta(context: ServerContext, journey: Journey): Promise<void> {
  const { meeting, participant, fix } = journey;
  if (hasArrivedAt(participant, meeting.place)) return;
  if (isWithinArrivalRadius(fix, meeting.place)) return markArrived(context, journey);

  const route = await findRoute(context, journey);
  await runTransaction(async (transaction) => {
    if (!(await isJourneyCurrent(transaction, journey))) return;
    const reference = getEtas(meeting.id).doc(fix.userId);
    const estimate = route ?? (await readDocument(reference, transaction));
    transaction.set(reference, {
      meetingId: meeting.id,
      userId: fix.userId,
      mode: participant.travelMode,
      computedAt: context.getNow(),
      ...estimate,
      isAvailable: route !== undefined,
    });
  });
}

/** For recomputing after an edit, which succeeds whether or not there is anything to route. */
export async function refreshEtaIfSharing(
  context: ServerContext,
  meetingId: string,
  userId: string,
): Promise<void> {
  try {
    const journey = await readJourney(meetingId, userId, context.getNow());
    if (journey) await refreshEta(context, journey);
  } catch (error) {
    if (!(error instanceof RefusalError)) logFailure('refreshEta', error);
  }
}
