import { areInputsCurrent, readEtaInputs, type EtaInputs } from './etaInputs';
import { RefusalError } from '../../../domain/errors';
import { isFixStale, isWithinArrivalRadius } from '../../../domain/fix';
import { createNotification } from '../../../domain/notification';
import { getParticipantName, hasArrivedAt } from '../../../domain/participant';
import type { Route } from '../../../domain/route';
import { notifyUsers } from '../messaging/delivery';
import { updateParticipant } from '../participants/participantRecord';
import { getEtas } from '../shared/collections';
import type { ServerContext } from '../shared/context';
import { readDocument, runTransaction } from '../shared/database';
import { logFailure } from '../shared/logging';

async function markArrived(context: ServerContext, inputs: EtaInputs): Promise<void> {
  const { meeting, participant, fix } = inputs;
  const isNewArrival = await runTransaction(async (transaction) => {
    if (!(await areInputsCurrent(transaction, inputs))) return false;
    updateParticipant(transaction, participant, {
      arrived: true,
      arrivedAt: fix.recordedAt,
      arrivedPlaceId: meeting.place.providerId,
    });
    transaction.delete(getEtas(meeting.id).doc(fix.userId));
    return true;
  });
  if (!isNewArrival) return;

  const text = `${getParticipantName(participant)} arrived at ${meeting.place.name}.`;
  const payload = createNotification('arrived', meeting, text);
  await notifyUsers(context, meeting.joinedUserIds, payload, fix.userId);
}

async function findRoute(
  context: ServerContext,
  { meeting, participant, fix }: EtaInputs,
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
export async function refreshEta(context: ServerContext, inputs: EtaInputs): Promise<void> {
  const { meeting, participant, fix } = inputs;
  if (isFixStale(fix, context.getNow()) || hasArrivedAt(participant, meeting.place)) return;
  if (isWithinArrivalRadius(fix, meeting.place)) return markArrived(context, inputs);

  const route = await findRoute(context, inputs);
  await runTransaction(async (transaction) => {
    if (!(await areInputsCurrent(transaction, inputs))) return;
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
    const { meeting, participant, fix } = await readEtaInputs(meetingId, userId);
    if (meeting && participant && fix) await refreshEta(context, { meeting, participant, fix });
  } catch (error) {
    logFailure('refreshEta', error);
  }
}
