import { getArrivalEstimate, getMinutesLate, type Traveler } from '../../domain/arrival';
import type { Eta } from '../../domain/eta';
import { isFixStale, type LocationFix } from '../../domain/fix';
import { getDistanceM } from '../../domain/geo';
import type { Invite } from '../../domain/invite';
import { isMeetingOpen, type Meeting } from '../../domain/meeting';
import {
  getParticipantName,
  getParticipantStatus,
  type Participant,
  type ParticipantStatus,
} from '../../domain/participant';
import { getShortName } from '../locale/phrases';

/** Everything that the sheet and the map show about one person. */
export interface ParticipantRow extends Traveler {
  participant: Participant;
  name: string;
  shortName: string;
  isSelf: boolean;
  isOrganizer: boolean;
  status: ParticipantStatus;
  fix?: LocationFix;
  isStale: boolean;
  eta?: Eta;
  /** Along the route while the estimate is current, otherwise in a straight line. */
  distanceM?: number;
  /** Set only with a current estimate. */
  minutesLate?: number;
  /** Known only to the organizer. */
  isSmsUnsent: boolean;
}

export interface RowSources {
  meeting: Meeting;
  participants: Participant[];
  fixes: LocationFix[];
  etas: Eta[];
  invites: Invite[];
  userId: string;
  /** The user's pause counts before the server has it. */
  isSelfPaused: boolean;
  now: number;
}

function createRow(storedParticipant: Participant, sources: RowSources): ParticipantRow {
  const { meeting, now } = sources;
  const { id, userId } = storedParticipant;
  const isSelf = userId === sources.userId;
  const isOpen = isMeetingOpen(meeting, now);
  const isPaused = isOpen && (storedParticipant.isPaused || (isSelf && sources.isSelfPaused));
  const participant = { ...storedParticipant, isPaused };

  // A cached fix may belong to a share that has ended since.
  const fix = sources.fixes.find(
    (candidate) =>
      !isPaused &&
      candidate.userId === userId &&
      candidate.shareId === meeting.shareIdByUserId[userId],
  );
  const status = getParticipantStatus(participant, meeting.place, fix !== undefined);
  const isTraveling = fix !== undefined && status === 'sharing';
  const eta = isTraveling ? sources.etas.find((entry) => entry.userId === userId) : undefined;
  const estimate = getArrivalEstimate(eta, fix, now);
  const straightDistanceM = isTraveling ? getDistanceM(fix, meeting.place) : undefined;
  const invite = sources.invites.find(({ participantId }) => participantId === id);

  return {
    participant,
    name: isSelf ? 'You' : getParticipantName(participant, invite?.label),
    shortName: isSelf ? 'You' : getShortName(participant, invite?.label),
    isSelf,
    isOrganizer: userId === meeting.organizerId,
    status,
    hasArrived: status === 'arrived',
    fix,
    isStale: fix !== undefined && isFixStale(fix, now),
    eta,
    estimate,
    distanceM: estimate?.isCurrent ? eta?.distanceM : straightDistanceM,
    minutesLate: estimate?.isCurrent
      ? getMinutesLate(estimate.arrivalAt, meeting.startAt)
      : undefined,
    isSmsUnsent: isOpen && status === 'invited' && invite !== undefined && !invite.sentAt,
  };
}

export function createRows(sources: RowSources): ParticipantRow[] {
  return sources.participants.map((participant) => createRow(participant, sources));
}
