import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { parseInviteToken } from '../../domain/inviteLink';
import { useServices } from '../ServicesContext';

export interface PendingRoute {
  action?: NavigationAction;
  clearAction: () => void;
}

/** Holds the target of an invite link or a notification tap, through sign-in if necessary. */
export function usePendingRoute(): PendingRoute {
  const { links, notifications } = useServices().device;
  const [action, setAction] = useState<NavigationAction>();

  useEffect(
    () =>
      links.subscribeToUrls((url) => {
        const inviteToken = parseInviteToken(url);
        if (inviteToken) setAction(CommonActions.navigate('InviteLanding', { inviteToken }));
      }),
    [links],
  );
  useEffect(
    () =>
      notifications.subscribeToTaps((meetingId) =>
        setAction(CommonActions.navigate('MeetingMap', { meetingId })),
      ),
    [notifications],
  );

  return { action, clearAction: useCallback(() => setAction(undefined), []) };
}
