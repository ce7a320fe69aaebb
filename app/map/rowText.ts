import type { ParticipantRow } from './participantRows';
import type { Formatter } from '../locale/formatter';
import { formatMinutes } from '../locale/phrases';
import type { ColorName } from '../theme/palettes';

interface ArrivalText {
  title: string;
  titleColor: ColorName;
  note: string;
  noteColor: ColorName;
}

/** The two lines at the end of a row. */
export function getArrivalText(row: ParticipantRow, formatter: Formatter): ArrivalText | undefined {
  const { hasArrived, participant, eta, estimate, minutesLate } = row;
  if (hasArrived && participant.arrivedAt !== undefined) {
    const note = formatter.formatTime(participant.arrivedAt);
    return { title: 'Arrived', titleColor: 'success', note, noteColor: 'secondaryText' };
  }
  if (!eta) return undefined;

  const title = estimate ? formatter.formatTime(estimate.arrivalAt) : '–';
  if (!estimate?.isCurrent) {
    const note = 'estimate unavailable';
    return { title, titleColor: 'secondaryText', note, noteColor: 'secondaryText' };
  }
  return minutesLate
    ? {
        title,
        titleColor: 'text',
        note: `${formatMinutes(minutesLate)} late`,
        noteColor: 'warning',
      }
    : { title, titleColor: 'text', note: 'On time', noteColor: 'success' };
}

/** The line under the name, without the age of the fix. */
export function getDetailText(
  row: ParticipantRow,
  { formatDistance, formatTime }: Formatter,
): string {
  const { arrivedAt } = row.participant;
  if (row.distanceM !== undefined) {
    return `${formatDistance(row.distanceM)}${row.estimate?.isCurrent ? '' : ' away'}`;
  }
  if (row.status === 'left' && arrivedAt) return `Arrived at ${formatTime(arrivedAt)}`;
  if (row.isOrganizer) return 'Organizer';
  if (row.isSmsUnsent) return 'Text not sent. Tap to resend.';
  return row.status === 'invited' ? 'No answer' : '';
}
