import { tourSettings, tourSignIn } from './accountTours';
import { tourLandingStates, tourMeetingCreation } from './invitationTours';
import { tourCrowdedMap, tourLiveMap, tourMapNotices, tourMeetingLifecycle } from './mapTours';
import type { Tour } from './tour';

/** Together, the tours visit every screen and state. The accessibility test uses them too. */
export const TOURS: Record<string, Tour> = {
  'sign-in': tourSignIn,
  'groups and settings': tourSettings,
  'creating and inviting': tourMeetingCreation,
  'invite landing': tourLandingStates,
  'live map': tourLiveMap,
  'map notices': tourMapNotices,
  'meeting lifecycle': tourMeetingLifecycle,
  'crowded map': tourCrowdedMap,
};
