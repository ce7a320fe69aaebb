import type { TravelMode } from '../../domain/eta';
import { AVATAR_COLORS } from '../../domain/user';
import type { TestLogin } from '../testLogins';

export interface Friend extends TestLogin {
  mode: TravelMode;
  /** Where the friend sets out, relative to the meeting place. */
  originOffset: { northM: number; eastM: number };
}

export const FRIENDS: Friend[] = [
  {
    phone: '+12025550111',
    displayName: 'Ana Ruiz',
    avatarColor: AVATAR_COLORS.Teal,
    mode: 'walk',
    originOffset: { northM: 100, eastM: 1_300 },
  },
  {
    phone: '+12025550112',
    displayName: 'Leo Park',
    avatarColor: AVATAR_COLORS.Purple,
    mode: 'bicycle',
    originOffset: { northM: -1_300, eastM: 3_300 },
  },
  {
    phone: '+12025550113',
    displayName: 'Maya Chen',
    avatarColor: AVATAR_COLORS.Pink,
    mode: 'drive',
    originOffset: { northM: 3_600, eastM: -700 },
  },
  {
    phone: '+12025550114',
    displayName: 'Noah Silva',
    avatarColor: AVATAR_COLORS.Orange,
    mode: 'drive',
    originOffset: { northM: 2_600, eastM: 4_600 },
  },
];
