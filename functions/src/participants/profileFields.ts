import type { Participant } from '../../../domain/participant';
import { normalizeText } from '../../../domain/text';
import type { User } from '../../../domain/user';

export function getPublicProfile(user: User): Pick<Participant, 'displayName' | 'avatarColor'> {
  return {
    displayName: user.displayName && normalizeText(user.displayName),
    avatarColor: user.avatarColor,
  };
}

export function getJoinedFields(user: User): Partial<Participant> {
  return { state: 'joined', userId: user.id, ...getPublicProfile(user) };
}
