import { CAFE, createEta, createFix, createMeeting, createParticipant } from './fixtures';
import { createPhone, launchApp, openMap, pressControls } from './screens';
import type { Meeting } from '../../domain/meeting';
import type { Participant } from '../../domain/participant';

export function createAna(fields: Partial<Participant> = {}) {
  return createParticipant({ userId: 'ana', displayName: 'Ana Ruiz', sharing: true, ...fields });
}

export function getArrivalFields() {
  return { arrived: true, arrivedAt: Date.now(), arrivedPlaceId: CAFE.providerId };
}

/** The user is alone in the meeting and does not share. */
export function createMeetingPhone(meeting = createMeeting()) {
  return createPhone({ meetings: [meeting], participants: [createParticipant()] });
}

/** At 7:00 PM, for a start at 7:30: the user is 10 minutes away and Ana is 38. */
export function createLivePhone(meetingFields: Partial<Meeting> = {}) {
  const shareIdByUserId = { sam: 'share-sam', ana: 'share-ana' };
  return createPhone({
    meetings: [createMeeting({ joinedUserIds: ['sam', 'ana'], shareIdByUserId, ...meetingFields })],
    participants: [createParticipant({ sharing: true }), createAna()],
    fixes: [createFix(), createFix({ userId: 'ana', lon: -56.15, heading: 270 })],
    etas: [createEta(), createEta({ userId: 'ana', etaSeconds: 38 * 60 })],
  });
}

export async function openLiveMap(phone = createLivePhone()) {
  return openMap(await launchApp(phone));
}

export async function shareFromMap(phone = createMeetingPhone()) {
  await openLiveMap(phone);
  await pressControls('Share location');
  return phone;
}
