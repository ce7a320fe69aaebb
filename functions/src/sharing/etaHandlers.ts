import { readJourney, refreshEta, refreshEtaIfSharing } from './refreshEta';
import type { CallableOutput } from '../../../domain/callables';
import { pickCoordinates } from '../../../domain/geo';
import { consumeRateLimit, getRateCounter, RATE_LIMITS } from '../limits/rateLimits';
import { assertOpen } from '../meetings/access';
import { readMeeting } from '../meetings/meetingRecord';
import {
  changeParticipant,
  readJoinedParticipant,
  updateParticipant,
} from '../participants/participantRecord';
import type { UserCall } from '../shared/callable';
import { getEtas } from '../shared/collections';

export async function computeEta(
  call: UserCall<'computeEta'>,
): Promise<CallableOutput<'computeEta'>> {
  const { context, user, input, now } = call;
  // The most frequent call counts its use while it routes. A burst can overshoot the limit once.
  const counter = getRateCounter(context, RATE_LIMITS.routing, user.id);
  const [journey] = await Promise.all([
    readJourney(input.meetingId, user.id, now),
    counter.assertWithinLimit(1),
  ]);
  await Promise.all([journey && refreshEta(context, journey), counter.countUse()]);

  const { place, expiresAt } = journey?.meeting ?? (await readMeeting(input.meetingId));
  return { destination: pickCoordinates(place), expiresAt };
}

export async function setTravelMode(call: UserCall<'setTravelMode'>): Promise<void> {
  const { context, user, now } = call;
  const { meetingId, mode } = call.input;
  const { id: participantId } = await readJoinedParticipant(meetingId, user.id);
  await consumeRateLimit(context, RATE_LIMITS.routing, user.id);

  await changeParticipant(meetingId, participantId, (transaction, participant, meeting) => {
    assertOpen(meeting, now);
    if (participant.travelMode === mode) return;
    updateParticipant(transaction, participant, { travelMode: mode });
    transaction.delete(getEtas(meetingId).doc(user.id));
  });
  await refreshEtaIfSharing(context, meetingId, user.id);
}

/** Answers the caller alone and stores neither the position nor the result. */
export async function estimateTravelTime(
  call: UserCall<'estimateTravelTime'>,
): Promise<CallableOutput<'estimateTravelTime'>> {
  const { context, user, input, now } = call;
  const [meeting, { travelMode }] = await Promise.all([
    readMeeting(input.meetingId),
    readJoinedParticipant(input.meetingId, user.id),
    consumeRateLimit(context, RATE_LIMITS.routing, user.id),
  ]);
  assertOpen(meeting, now);

  const router = await context.getRouter();
  const { etaSeconds, distanceM } = await router.computeRoute(input, meeting.place, travelMode);
  return { etaSeconds, distanceM, mode: travelMode };
}
