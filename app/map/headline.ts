import type { ParticipantRow } from './participantRows';
import { getGroupArrival } from '../../domain/arrival';
import { getMeetingStatus, type Meeting } from '../../domain/meeting';
import { isAttending } from '../../domain/participant';
import { getSharingWindow } from '../../domain/schedule';
import type { Formatter } from '../locale/formatter';
import { formatPeopleCount, joinDetails } from '../locale/phrases';

interface Headline {
  title: string;
  detail: string;
}

function describeLateness(lateRows: ParticipantRow[]): string | undefined {
  const [row] = lateRows;
  if (lateRows.length > 1) return `${lateRows.length} are running late`;
  return row && `${row.isSelf ? 'You’re' : `${row.shortName} is`} running late`;
}

function describeMissingEstimates(rowsWithoutEstimate: ParticipantRow[]): string | undefined {
  const [row, ...otherRows] = rowsWithoutEstimate;
  if (!row) return undefined;
  const name = row.isSelf ? 'you' : row.shortName;
  return `No estimate for ${otherRows.length > 0 ? formatPeopleCount(otherRows.length + 1) : name}`;
}

function getActiveTitle(rows: ParticipantRow[], startAt: number, formatter: Formatter): string {
  const arrival = getGroupArrival(rows, startAt);
  switch (arrival.kind) {
    case 'all-arrived':
      return 'Everyone’s here';
    case 'all-on-time':
      return 'Everyone can make it on time';
    case 'all-estimated':
      return `Everyone there by ${formatter.formatTime(arrival.lastArrivalAt)}`;
    case 'some-estimated':
      return `${arrival.knownCount} of ${rows.length} there by ${formatter.formatTime(arrival.lastArrivalAt)}`;
    case 'some-arrived':
      return `Waiting for ${formatPeopleCount(rows.length - arrival.arrivedCount)}`;
    case 'unknown':
      return 'Waiting for arrival times';
  }
}

export function getHeadline(
  meeting: Meeting,
  allRows: ParticipantRow[],
  formatter: Formatter,
  now: number,
): Headline {
  const { formatDayAndTime, formatMoment } = formatter;
  const rows = allRows.filter(({ participant }) => isAttending(participant));
  const arrivedText = `${rows.filter((row) => row.hasArrived).length} of ${rows.length} arrived`;

  switch (getMeetingStatus(meeting, now)) {
    case 'scheduled':
      return {
        title: formatDayAndTime(meeting.startAt, now),
        detail: `Sharing begins at ${formatMoment(getSharingWindow(meeting, now).activatesAt, now)}`,
      };
    case 'active':
      return {
        title: getActiveTitle(rows, meeting.startAt, formatter),
        detail: joinDetails(
          arrivedText,
          describeLateness(rows.filter((row) => row.minutesLate)),
          describeMissingEstimates(
            rows.filter((row) => !row.hasArrived && !row.estimate?.isCurrent),
          ),
        ),
      };
    case 'ended':
      return {
        title: 'Meeting ended',
        detail: joinDetails(
          arrivedText,
          `Sharing stopped at ${formatMoment(meeting.expiresAt, now)}`,
        ),
      };
    case 'cancelled':
      return { title: 'Meeting cancelled', detail: 'No locations were shared' };
  }
}
