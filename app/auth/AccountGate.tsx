import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { NameEntryScreen } from './NameEntryScreen';
import { UserContext } from './UserContext';
import { useLiveQuery } from '../backend/useLiveQuery';
import { ArtworkScreen } from '../components/ArtworkScreen';
import { PendingState } from '../components/PendingState';
import { useServices } from '../ServicesContext';

/** Renders its children once the user's profile is loaded and has a name. */
export function AccountGate({
  userId,
  children,
}: PropsWithChildren<{ userId: string }>): ReactNode {
  const { session } = useServices();
  const { documents, isLive, error, retryQuery } = useLiveQuery('user', userId);
  const user = documents?.[0];
  const namedUser = useMemo(
    () => (user?.displayName ? { ...user, displayName: user.displayName } : undefined),
    [user],
  );

  const isAccountDeleted = isLive && !user;
  useEffect(() => {
    if (isAccountDeleted) void session.dropCredentials();
  }, [isAccountDeleted, session]);

  if (namedUser) return <UserContext value={namedUser}>{children}</UserContext>;
  if (user) return <NameEntryScreen avatarColor={user.avatarColor} />;
  return (
    <ArtworkScreen>
      <PendingState subject="your profile" error={error} onRetry={retryQuery} />
    </ArtworkScreen>
  );
}
