import { createMeetingInput, readInvite } from './scenarios';
import { server } from './server';
import type { CallableName } from '../../../domain/callables';
import type { User } from '../../../domain/user';
import { getPointAt } from '../../support/fixtures';

/** One valid input for each callable. */
export function createValidInputs(meetingId: string, participantId: string) {
  const point = getPointAt(2_000);
  return {
    requestCode: { phone: '+12025550143' },
    verifyCode: { phone: '+12025550143', code: '123456' },
    createMeeting: createMeetingInput({ endAt: server.now * 2 }),
    updateMeeting: createMeetingInput({ meetingId, endAt: server.now * 2 }),
    startMeeting: { meetingId },
    endMeeting: { meetingId },
    cancelMeeting: { meetingId },
    createInvites: { meetingId, invitees: [{ phone: '+12025550143', label: 'Ana' }] },
    getInvite: { meetingId },
    resendInvite: { meetingId, participantId },
    joinMeeting: { meetingId },
    declineInvite: { meetingId },
    leaveMeeting: { meetingId },
    removeParticipant: { meetingId, participantId },
    setSharing: { meetingId, shareId: 'share', changedAt: server.now },
    setTravelMode: { meetingId, mode: 'walk' },
    computeEta: { meetingId },
    estimateTravelTime: { meetingId, ...point },
    searchPlaces: { q: 'cafe', ...point },
    reverseGeocode: point,
    getServerTime: {},
    setPushToken: { pushToken: 'fcm:token' },
    deleteAccount: {},
    reportError: { message: 'crash', stack: 'at main', platform: 'ios', appVersion: '1.0.0' },
  } satisfies Record<CallableName, object>;
}

/** The valid inputs that refer to the meeting and its invitee. */
export async function readValidInputs({
  meetingId,
  invitee,
}: {
  meetingId: string;
  invitee: User;
}) {
  return createValidInputs(meetingId, (await readInvite(meetingId, invitee.phone)).participantId);
}
