import type { ReactNode } from 'react';

import { EmptyState, ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { useIsOnline } from '../device/statusHooks';

interface PendingStateProps {
  /** What is being loaded, such as "your meetings". */
  subject: string;
  error: Error | null | undefined;
  onRetry: () => void;
}

/** Stands in for data that has not arrived: loading, offline or failed. */
export function PendingState({ subject, error, onRetry }: PendingStateProps): ReactNode {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title="No connection"
        message={`Nearly will load ${subject} when you’re back online.`}
      />
    );
  }
  if (error)
    return <ErrorState title={`Couldn’t load ${subject}`} error={error} onRetry={onRetry} />;
  return <Skeleton />;
}
