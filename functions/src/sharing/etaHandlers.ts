import type { EtaInputs } from './etaInputs';
import { refreshEta, refreshEtaIfSharing } from './refreshEta';
import type { CallableOutput } from '../../../domain/callables';
import { RefusalError } from '../../../domain/errors';
import { pickCoordinates } from '../../../domain/geo';
import { assertActive, assertOpen, createNotJoinedRefusal } from '../meetings/access';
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
  { meeting, participant, fix }: Partial<EtaInputs>,
): Promise<CallableOutput<'computeEta'>> {
  if (!meeting || participant?.state !== 'joined')
    throw createNotJoinedRefusal(call.input.meetingId);
  assertActive(meeting, call.now);
  if (!participant.sharing) throw new RefusalError('not-sharing', 'sharing (false) must be true');

  if (fix) await refreshEta(call.context, { meeting, participant, fix });
  return { destination: pickCoordinates(meeting.place), expiresAt: meeting.expiresAt };
}

export async function setTravelMode(call: UserCall<'setTravelMode'>): Promise<void> {
  const { context, user, now } = call;
  const { meetingId, mode } = call.input;
  const { id: participantId } = await readJoinedParticipant(meetingId, user.id);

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
  ]);
  assertOpen(meeting, now);

  const router = await context.getRouter();
  const { etaSeconds, distanceM } = await router.computeRoute(input, meeting.place, travelMode);
  return { etaSeconds, distanceM, mode: travelMode };
}
