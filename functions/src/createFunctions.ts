import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteAccount } from './accounts/deleteAccount';
import { hasProfileChanged, propagateProfile } from './accounts/propagateProfile';
import { setPushToken } from './accounts/setPushToken';
import { requestCode, verifyCode } from './auth/codeHandlers';
import { reportError } from './errors/reportError';
import { createInvites } from './invites/createInvites';
import { getInvite } from './invites/getInvite';
import { resendInvite } from './invites/resendInvite';
import { createMeeting } from './meetings/createMeeting';
import { cancelMeeting, endMeeting, startMeeting } from './meetings/statusHandlers';
import { updateMeeting } from './meetings/updateMeeting';
import { leaveMeeting, removeParticipant } from './participants/departureHandlers';
import { declineInvite, joinMeeting } from './participants/responseHandlers';
import { reverseGeocode, searchPlaces } from './places/placeHandlers';
import { advanceMeetings } from './schedule/advanceMeetings';
import { sweepExpiredData } from './schedule/sweepExpiredData';
import { definePublicCallable, defineUserCallable, type Callable } from './shared/callable';
import type { ServerContext } from './shared/context';
import { computeEta, estimateTravelTime, setTravelMode } from './sharing/etaHandlers';
import { readEtaInputs } from './sharing/etaInputs';
import { setSharing } from './sharing/setSharing';
import { getWebResponse } from './web/getWebResponse';
import type { CallableName } from '../../domain/callables';

type OtherFunctionName = 'web' | 'propagateProfile' | 'advanceMeetings' | 'sweepExpiredData';

/** `getContext` is first called while handling a request, when secrets are available. */
export function createFunctions(
  getContext: () => ServerContext,
): Record<CallableName, Callable> & Record<OtherFunctionName, unknown> {
  return {
    requestCode: definePublicCallable(getContext, 'requestCode', requestCode),
    verifyCode: definePublicCallable(getContext, 'verifyCode', verifyCode),

    createMeeting: defineUserCallable(getContext, 'createMeeting', createMeeting),
    updateMeeting: defineUserCallable(getContext, 'updateMeeting', updateMeeting),
    startMeeting: defineUserCallable(getContext, 'startMeeting', startMeeting),
    endMeeting: defineUserCallable(getContext, 'endMeeting', endMeeting),
    cancelMeeting: defineUserCallable(getContext, 'cancelMeeting', cancelMeeting),

    createInvites: defineUserCallable(getContext, 'createInvites', createInvites),
    getInvite: defineUserCallable(getContext, 'getInvite', getInvite),
    resendInvite: defineUserCallable(getContext, 'resendInvite', resendInvite),

    joinMeeting: defineUserCallable(getContext, 'joinMeeting', joinMeeting),
    declineInvite: defineUserCallable(getContext, 'declineInvite', declineInvite),
    leaveMeeting: defineUserCallable(getContext, 'leaveMeeting', leaveMeeting),
    removeParticipant: defineUserCallable(getContext, 'removeParticipant', removeParticipant),

    setSharing: defineUserCallable(getContext, 'setSharing', setSharing),
    setTravelMode: defineUserCallable(getContext, 'setTravelMode', setTravelMode),
    computeEta: defineUserCallable(getContext, 'computeEta', computeEta, ({ meetingId }, userId) =>
      readEtaInputs(meetingId, userId),
    ),
    estimateTravelTime: defineUserCallable(getContext, 'estimateTravelTime', estimateTravelTime),

    searchPlaces: defineUserCallable(getContext, 'searchPlaces', searchPlaces),
    reverseGeocode: defineUserCallable(getContext, 'reverseGeocode', reverseGeocode),

    getServerTime: defineUserCallable(getContext, 'getServerTime', async ({ now }) => ({ now })),
    setPushToken: defineUserCallable(getContext, 'setPushToken', setPushToken),
    deleteAccount: defineUserCallable(getContext, 'deleteAccount', deleteAccount),
    reportError: defineUserCallable(getContext, 'reportError', reportError),

    web: onRequest((request, response) => {
      const { status, headers, body } = getWebResponse(request.path, getContext().settings);
      response.status(status).set(headers).send(body);
    }),

    propagateProfile: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        if (data && hasProfileChanged(data.before.data(), data.after.data())) {
          await propagateProfile(params.userId, getContext().getNow());
        }
      },
    ),

    advanceMeetings: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 300 }, () =>
      advanceMeetings(getContext(), getContext().getNow()),
    ),
    sweepExpiredData: onSchedule({ schedule: 'every 5 minutes', timeoutSeconds: 300 }, () =>
      sweepExpiredData(getContext(), getContext().getNow()),
    ),
  };
}
