import type { Group } from '../../domain/group';
import { useCurrentUser } from '../auth/UserContext';
import { useLiveQuery, type LiveQueryResult } from '../backend/useLiveQuery';

/** The user's groups, by name. */
export function useGroups(): LiveQueryResult<Group> {
  const result = useLiveQuery('groups', useCurrentUser().id);
  const documents = result.documents
    ?.slice()
    .sort((first, second) => first.name.localeCompare(second.name));
  return { ...result, documents };
}
