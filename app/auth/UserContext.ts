import { createContext } from 'react';

import type { Profile, User } from '../../domain/user';
import { useRequiredContext } from '../useRequiredContext';

export const UserContext = createContext<(User & Profile) | undefined>(undefined);

export function useCurrentUser(): User & Profile {
  return useRequiredContext(UserContext);
}
