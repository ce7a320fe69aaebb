import type { UseQueryOptions } from '@tanstack/react-query';

import type { CallableInput } from '../../domain/callables';
import type { Invitation } from '../../domain/invite';
import { MINUTE_MS } from '../../domain/time';
import { useIsForeground, useIsOnline } from '../device/statusHooks';
import { useServices } from '../ServicesContext';

/** An invitee cannot listen to the meeting, so invitations are polled. */
export function useInvitationQueryOptions(): (
  input: CallableInput<'getInvite'>,
) => UseQueryOptions<Invitation> {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  return (input) => ({
    queryKey: ['invitation', input],
    queryFn: () => backend.callFunction('getInvite', input),
    enabled: isOnline && isForeground,
    refetchInterval: MINUTE_MS,
  });
}
