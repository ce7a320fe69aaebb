import type { ParticipantRow } from './participantRows';
import type { ParticipantStatus } from '../../domain/participant';
import { MINUTE_MS } from '../../domain/time';

/** An estimate must be this much earlier than another before its row moves above it. */
const REORDER_THRESHOLD_MS = 2 * MINUTE_MS;

const RANK_BY_STATUS: Record<ParticipantStatus, number> = {
  arrived: 0,
  sharing: 1,
  paused: 2,
  joined: 2,
  invited: 3,
  declined: 4,
  left: 4,
};

function getArrivalTime({ hasArrived, participant, estimate }: ParticipantRow): number {
  return (hasArrived ? participant.arrivedAt : estimate?.arrivalAt) ?? Number.MAX_SAFE_INTEGER;
}

function shouldPrecede(row: ParticipantRow, other: ParticipantRow, thresholdMs: number): boolean {
  const rankDifference = RANK_BY_STATUS[other.status] - RANK_BY_STATUS[row.status];
  if (rankDifference !== 0) return rankDifference > 0;
  return getArrivalTime(other) - getArrivalTime(row) > (row.hasArrived ? 0 : thresholdMs);
}

/** Orders rows by status and arrival, keeping `previousIds`' order while estimates only jitter. */
export function orderRows(rows: ParticipantRow[], previousIds: string[]): ParticipantRow[] {
  const knownRows = previousIds.flatMap(
    (id) => rows.find((row) => row.participant.id === id) ?? [],
  );
  const newRows = rows.filter((row) => !knownRows.includes(row));

  const orderedRows: ParticipantRow[] = [];
  for (const row of [...knownRows, ...newRows]) {
    const thresholdMs = newRows.includes(row) ? 0 : REORDER_THRESHOLD_MS;
    const index = orderedRows.findIndex((other) => shouldPrecede(row, other, thresholdMs));
    orderedRows.splice(index === -1 ? orderedRows.length : index, 0, row);
  }
  return orderedRows;
}
