import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { parseInviteToken } from '../../domain/inviteLink';
import { useServices } from '../ServicesContext';

// Without `pop`, a screen that is already in the stack would move above the ones opened from it.
const NAVIGATE_OPTIONS = { pop: true };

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
        if (inviteToken)
          setAction(CommonActions.navigate('InviteLanding', { inviteToken }, NAVIGATE_OPTIONS));
      }),
    [links],
  );
  useEffect(
    () =>
      notifications.subscribeToTaps((meetingId) =>
        setAction(CommonActions.navigate('MeetingMap', { meetingId }, NAVIGATE_OPTIONS)),
      ),
    [notifications],
  );

  return { action, clearAction: useCallback(() => setAction(undefined), []) };
}
