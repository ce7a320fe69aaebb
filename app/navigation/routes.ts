import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CountryCode } from 'libphonenumber-js/max';

import type { Coordinates } from '../../domain/geo';
import type { Group, Member } from '../../domain/group';
import type { Meeting } from '../../domain/meeting';
import type { Place } from '../../domain/place';

export type TabParams = {
  Meetings: undefined;
  Groups: undefined;
  Settings: undefined;
};

export type MeetingTemplate = Partial<Pick<Meeting, 'title' | 'place' | 'startAt' | 'endAt'>>;

export type StackParams = {
  PhoneEntry: { country?: CountryCode } | undefined;
  CountryPicker: undefined;
  CodeEntry: { phone: string };

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  MeetingForm: {
    /** The meeting to edit; absent when creating one. */
    meeting?: Meeting;
    template?: MeetingTemplate;
    /** Preselected on the Invite screen that follows. */
    recipients?: Member[];
    /** The result of Place Search. */
    chosenPlace?: Place;
  };
  PlaceSearch: undefined;
  PinPicker: { center: Coordinates };
  Invite: { meetingId: string; recipients?: Member[] };
  InviteLanding: { inviteToken: string } | { meetingId: string };
  MeetingMap: { meetingId: string };
  BackgroundSharing: { meetingId: string };
  GroupEdit: { group?: Group; members?: Member[] };
  Profile: undefined;
  Privacy: undefined;
  MapCredits: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
