import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts and updates its children in a later, interruptible render. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
