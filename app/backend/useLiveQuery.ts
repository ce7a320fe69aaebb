import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import type { DocumentByQuery, QueryName } from './backend';
import type { LiveResult } from './LiveQuery';

export interface LiveQueryResult<Document> extends LiveResult<Document> {
  retryQuery: () => void;
}

/** While `isEnabled` is false, it returns the last result and receives no documents. */
export function useLiveQuery<Name extends QueryName>(
  name: Name,
  scopeId: string,
  isEnabled = true,
): LiveQueryResult<DocumentByQuery[Name]> {
  const query = useServices().liveData.getQuery(name, scopeId);
  useEffect(() => (isEnabled ? query.addReader() : undefined), [query, isEnabled]);
  return { ...useStore(query.store), retryQuery: () => query.openSubscription() };
}
