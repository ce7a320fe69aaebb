import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { CallableInput, CallableName, CallableOutput } from '../../domain/callables';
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

export function useCallable<Name extends CallableName>(
  name: Name,
): UseMutationResult<CallableOutput<Name>, Error, CallableInput<Name>> {
  const { backend } = useServices();
  return useMutation({ mutationFn: (input) => backend.callFunction(name, input) });
}

/** Server time, refreshed every `intervalMs`, on return to the foreground and on a new offset. */
export function useNow(intervalMs: number): number {
  const { clock, status } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    function refreshNow(): void {
      if (status.getState().isForeground) setNow(clock.getNow());
    }
    const timer = setInterval(refreshNow, intervalMs);
    const subscriptions = [status.subscribe(refreshNow), clock.store.subscribe(refreshNow)];
    return () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [clock, status, intervalMs]);

  return now;
}

export function useIsOnline(): boolean {
  return useStore(useServices().status, (status) => status.isOnline);
}

/** False also when the phone has a network but the publisher's requests do not get through. */
export function useIsReachable(): boolean {
  const failure = useStore(useServices().publisher.store, (state) => state.failure);
  return useIsOnline() && failure !== 'unreachable';
}

export function useIsForeground(): boolean {
  return useStore(useServices().status, (status) => status.isForeground);
}
