import { offsetCoordinates } from '../../dev/simulation/offsetCoordinates';
import type { Eta } from '../../domain/eta';
import type { LocationFix, Position } from '../../domain/fix';
import type { Group } from '../../domain/group';
import type { Invitation, Invite } from '../../domain/invite';
import type { Meeting } from '../../domain/meeting';
import type { Participant } from '../../domain/participant';
import type { Place } from '../../domain/place';
import type { Region } from '../../domain/region';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { AVATAR_COLORS, type User } from '../../domain/user';

export const USER_ID = 'sam';
export const MEETING_ID = 'meeting-1';
/** The time at which every screen test starts. */
export const NOW = Date.parse('2027-03-05T19:00:00Z');
export const PHONE = '+12025550143';

export const CAFE: Place = {
  providerId: 'node/1',
  name: 'Café Brasilero',
  category: 'Café',
  address: 'Ituzaingó 1447, Montevideo',
  lat: -34.90567,
  lon: -56.20469,
};

export const PARK: Place = {
  providerId: 'way/2',
  name: 'Parque Rodó',
  category: 'Park',
  address: 'Avenida Julio Herrera y Reissig, Montevideo',
  lat: -34.9128,
  lon: -56.1675,
};

export const REGION: Region = {
  name: 'Montevideo',
  center: { lat: -34.9059, lon: -56.19136 },
  bounds: { west: -56.34, south: -34.96, east: -55.99, north: -34.81 },
};

export const POCITOS = { lat: -34.912, lon: -56.15 };
export const OUTSIDE_REGION = { lat: -34.6, lon: -58.4 };

/** A point relative to the café. Due east, the first 6 km are on land. */
export function getPointAt(eastM: number, northM = 0) {
  return offsetCoordinates(CAFE, { eastM, northM });
}

/** Valid numbers from the 555-01xx range, which is reserved for fiction. */
export function createPhoneNumbers(count: number) {
  return Array.from(
    { length: count },
    (_, index) => `+1415555${String(100 + index).padStart(4, '0')}`,
  );
}

export function createPosition({
  offsetNorthM = 0,
  ...fields
}: Partial<Position> & { offsetNorthM?: number } = {}): Position {
  return {
    ...offsetCoordinates(CAFE, { northM: offsetNorthM }),
    accuracyM: 10,
    recordedAt: Date.now(),
    ...fields,
  };
}

export function createFix({ userId = USER_ID, ...fields }: Partial<LocationFix> = {}): LocationFix {
  return {
    ...createPosition({ offsetNorthM: 3_000 }),
    meetingId: MEETING_ID,
    userId,
    shareId: `share-${userId}`,
    ...fields,
  };
}

export function createEta(fields: Partial<Eta> = {}): Eta {
  return {
    meetingId: MEETING_ID,
    userId: USER_ID,
    mode: 'drive',
    computedAt: Date.now(),
    isAvailable: true,
    etaSeconds: 600,
    distanceM: 3_400,
    routePolyline: '_p~iF~ps|U_ulLnnqC',
    ...fields,
  };
}

export function createUser(fields: Partial<User> = {}): User {
  return {
    id: USER_ID,
    phone: '+12025550101',
    displayName: 'Sam Rivera',
    avatarColor: AVATAR_COLORS.Blue,
    invitedMeetingIds: [],
    createdAt: 0,
    ...fields,
  };
}

export function createMeeting(fields: Partial<Meeting> = {}): Meeting {
  const now = Date.now();
  return {
    id: MEETING_ID,
    organizerId: USER_ID,
    title: 'Friday dinner',
    place: CAFE,
    startAt: now + 30 * MINUTE_MS,
    timeZone: 'America/Montevideo',
    status: 'active',
    activatedAt: now - 30 * MINUTE_MS,
    expiresAt: now + 3 * HOUR_MS,
    createdAt: now - HOUR_MS,
    joinedUserIds: [USER_ID],
    shareIdByUserId: {},
    ...fields,
  };
}

export function createScheduledMeeting(fields: Partial<Meeting> = {}): Meeting {
  const startAt = Date.now() + 3 * HOUR_MS;
  return createMeeting({
    status: 'scheduled',
    activatedAt: undefined,
    startAt,
    expiresAt: startAt + 3 * HOUR_MS,
    ...fields,
  });
}

export function createParticipant(fields: Partial<Participant> = {}): Participant {
  return {
    id: `participant-${fields.userId ?? USER_ID}`,
    meetingId: MEETING_ID,
    userId: USER_ID,
    state: 'joined',
    displayName: 'Sam Rivera',
    avatarColor: AVATAR_COLORS.Blue,
    phoneSuffix: '0101',
    travelMode: 'drive',
    sharing: false,
    isPaused: false,
    arrived: false,
    invitedAt: 0,
    ...fields,
  };
}

export function createInvitee(fields: Partial<Participant> = {}): Participant {
  const anonymousFields = { userId: undefined, displayName: undefined, avatarColor: undefined };
  return createParticipant({
    ...anonymousFields,
    id: 'invitee',
    state: 'invited',
    phoneSuffix: '0187',
    ...fields,
  });
}

export function createInvite(fields: Partial<Invite> = {}): Invite {
  return {
    token: 'abc123',
    meetingId: MEETING_ID,
    participantId: 'invitee',
    inviterId: USER_ID,
    phone: '+12025550187',
    expiresAt: Date.now() + HOUR_MS,
    sentAt: 1,
    ...fields,
  };
}

export function createInvitation(fields: Partial<Invitation> = {}): Invitation {
  return {
    meetingId: MEETING_ID,
    status: 'invited',
    title: 'Sunday brunch',
    place: CAFE,
    startAt: Date.now() + 3 * HOUR_MS,
    timeZone: 'UTC',
    participants: [
      {
        id: 'ana',
        state: 'joined',
        displayName: 'Ana Ruiz',
        avatarColor: AVATAR_COLORS.Teal,
        isOrganizer: true,
        isSelf: false,
      },
      { id: 'self', state: 'invited', phoneSuffix: '0101', isOrganizer: false, isSelf: true },
      { id: 'other', state: 'invited', phoneSuffix: '0187', isOrganizer: false, isSelf: false },
    ],
    ...fields,
  };
}

export function createGroup(fields: Partial<Group> = {}): Group {
  const members = [
    { phone: '+12025550111', label: 'Ana Ruiz' },
    { phone: '+12025550112', label: 'Leo Park' },
  ];
  return { id: 'group-1', ownerId: USER_ID, name: 'Climbers', members, updatedAt: 0, ...fields };
}
