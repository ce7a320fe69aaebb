import { replaceShare } from './shares';
import { SECOND_MS } from '../../../domain/time';
import { assertJoined, assertOpen } from '../meetings/access';
import {
  changeParticipant,
  readJoinedParticipant,
  updateParticipant,
} from '../participants/participantRecord';
import type { UserCall } from '../shared/callable';

/** Bounds how long a `changedAt` from a fast clock can outrank later calls. */
const MAX_CLOCK_SKEW_MS = 30 * SECOND_MS;

export async function setSharing({ user, input, now }: UserCall<'setSharing'>): Promise<void> {
  const { meetingId, changedAt } = input;
  const shareId = input.shareId ?? undefined;
  const isPause = shareId === undefined;
  const { id: participantId } = await readJoinedParticipant(meetingId, user.id);

  await changeParticipant(meetingId, participantId, (transaction, participant, meeting) => {
    assertJoined(meeting, user.id);
    assertOpen(meeting, now);

    // Requests can arrive out of order. At equal times, the pause wins.
    const appliedAt = participant.sharingChangedAt ?? -Infinity;
    const isOutdated = isPause ? changedAt < appliedAt : changedAt <= appliedAt;
    const isRetry = !isPause && shareId === meeting.shareIdByUserId[user.id];
    if (isOutdated || isRetry) return;

    replaceShare(transaction, meetingId, user.id, shareId);
    updateParticipant(transaction, participant, {
      sharing: !isPause,
      isPaused: isPause,
      sharingChangedAt: Math.min(changedAt, now + MAX_CLOCK_SKEW_MS),
    });
  });
}
