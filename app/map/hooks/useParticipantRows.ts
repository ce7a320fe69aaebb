import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import type { Invite } from '../../../domain/invite';
import { isMeetingActive, type Meeting } from '../../../domain/meeting';
import { useCurrentUser } from '../../auth/UserContext';
import { useLiveQuery } from '../../backend/useLiveQuery';
import { useOwnSharing } from '../../sharing/hooks/useOwnSharing';
import { createRows, type ParticipantRow } from '../participantRows';
import { orderRows } from '../rowOrder';

export interface ParticipantRowsResult {
  /** Empty until the participants have loaded. */
  rows: ParticipantRow[];
  /** Empty unless the user is the organizer. */
  invites: Invite[];
  error?: Error;
  retryQuery: () => void;
}

/** Positions are received only while the meeting is active and `isVisible` is true. */
export function useParticipantRows(
  meeting: Meeting,
  isVisible: boolean,
  now: number,
): ParticipantRowsResult {
  const userId = useCurrentUser().id;
  const isActive = isMeetingActive(meeting, now);
  const participants = useLiveQuery('participants', meeting.id);
  const fixes = useLiveQuery('fixes', meeting.id, isActive && isVisible);
  const etas = useLiveQuery('etas', meeting.id, isActive && isVisible);
  const invites =
    useLiveQuery('invites', meeting.id, meeting.organizerId === userId).documents ?? [];

  const unorderedRows = createRows({
    meeting,
    participants: participants.documents ?? [],
    fixes: isActive ? (fixes.documents ?? []) : [],
    etas: etas.documents ?? [],
    invites,
    userId,
    isSelfPaused: useOwnSharing(meeting).isPaused,
    now,
  });

  // Only rows with an estimate hold their position, so that a first estimate is sorted exactly.
  const [previousIds, setPreviousIds] = useState<string[]>([]);
  const rows = orderRows(unorderedRows, previousIds);
  const currentIds = rows.filter((row) => row.estimate).map((row) => row.participant.id);
  if (!isEqual(currentIds, previousIds)) setPreviousIds(currentIds);

  const error = participants.error ?? fixes.error ?? etas.error;
  return { rows, invites, error, retryQuery: participants.retryQuery };
}
