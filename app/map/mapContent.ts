import type { ParticipantRow } from './participantRows';
import { isInsideBounds } from '../../domain/bounds';
import type { LocationFix } from '../../domain/fix';
import { pickCoordinates, type Coordinates } from '../../domain/geo';
import type { Place } from '../../domain/place';
import { getPlaceIconName } from '../../domain/placeCategory';
import type { Region } from '../../domain/region';
import type { MapContent, MapMarker } from '../../map-page/protocol';
import { getInitials } from '../components/getInitials';
import { formatWaitTime } from '../locale/phrases';

export interface LocalPositions {
  /** Where each person was when their fix was purged; held in memory only. */
  purgedFixes: LocationFix[];
  /** The user's position while it is not shared. */
  ownPosition?: Coordinates;
}

type MarkerPlacement = Pick<MapMarker, 'lat' | 'lon' | 'state' | 'detail' | 'heading'>;

export function createPin(place: Place): NonNullable<MapContent['pin']> {
  return {
    ...pickCoordinates(place),
    name: place.name,
    iconName: getPlaceIconName(place.category),
  };
}

function getPlacement(
  { participant, fix, estimate, isSelf, isStale, hasArrived }: ParticipantRow,
  { purgedFixes, ownPosition }: LocalPositions,
  now: number,
): MarkerPlacement | undefined {
  if (fix) {
    const position = pickCoordinates(fix);
    if (isStale) return { ...position, state: 'stale', detail: 'last seen' };
    if (hasArrived) return { ...position, state: 'arrived', detail: 'arrived' };
    const detail = estimate?.isCurrent ? formatWaitTime(estimate.arrivalAt - now) : undefined;
    return { ...position, state: 'live', detail, heading: fix.heading };
  }
  if (isSelf && ownPosition) {
    return { ...pickCoordinates(ownPosition), state: 'private', detail: 'not shared' };
  }
  const lastPosition =
    participant.isPaused && purgedFixes.find(({ userId }) => userId === participant.userId);
  if (!lastPosition || participant.state !== 'joined') return undefined;
  return { ...pickCoordinates(lastPosition), state: 'paused', detail: 'paused' };
}

export function createMarkers(
  rows: ParticipantRow[],
  positions: LocalPositions,
  now: number,
): MapMarker[] {
  return rows.flatMap((row) => {
    const placement = getPlacement(row, positions, now);
    const { id, displayName = '', avatarColor: color } = row.participant;
    if (!placement) return [];
    return { ...placement, id, color, name: row.shortName, initials: getInitials(displayName) };
  });
}

/** The place and everyone who shares. The user's private position counts only inside the region. */
export function getFitTargets(place: Place, markers: MapMarker[], region: Region): Coordinates[] {
  const fittedMarkers = markers.filter((marker) =>
    marker.state === 'private' ? isInsideBounds(marker, region.bounds) : marker.state !== 'paused',
  );
  return [place, ...fittedMarkers].map(pickCoordinates);
}
