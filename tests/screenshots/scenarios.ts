import { settingsScenario, signInScenario } from './accountScenarios';
import type { Scenario } from './defineScenario';
import { landingStatesScenario, meetingCreationScenario } from './invitationScenarios';
import {
  crowdedMapScenario,
  liveMapScenario,
  mapNoticesScenario,
  meetingLifecycleScenario,
  sharingProblemsScenario,
} from './mapScenarios';

/** Together, the scenarios visit every screen and state. The accessibility test uses them too. */
export const SCENARIOS: Record<string, Scenario> = {
  'sign-in': signInScenario,
  'groups and settings': settingsScenario,
  'creating and inviting': meetingCreationScenario,
  'invite landing': landingStatesScenario,
  'live map': liveMapScenario,
  'map notices': mapNoticesScenario,
  'sharing problems': sharingProblemsScenario,
  'meeting lifecycle': meetingLifecycleScenario,
  'crowded map': crowdedMapScenario,
};
