import type { Invite } from '../../../domain/invite';
import type { Meeting } from '../../../domain/meeting';
import { getSharingWindow } from '../../../domain/schedule';
import { useCurrentUser } from '../../auth/UserContext';
import type { Confirmation } from '../../components/overlays/ConfirmationDialog';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useFormatter } from '../../locale/FormatterContext';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../ServicesContext';

type ActionName = 'invite' | 'edit' | 'start' | 'end' | 'cancel' | 'leave' | 'meetAgain';
export type MeetingActions = Record<ActionName, MenuItem>;

function describeLeaving(meeting: Meeting, userId: string): string {
  if (meeting.organizerId !== userId) return 'You stop sharing and won’t see the others any more.';
  return meeting.joinedUserIds.length > 1
    ? 'You stop sharing, and whoever joined first becomes the organizer.'
    : 'Nobody else has joined, so this closes the meeting for everyone.';
}

export function useMeetingActions(
  meeting: Meeting,
  invites: Invite[],
  now: number,
): MeetingActions {
  const { id: meetingId, title, place } = meeting;
  const { backend, publisher } = useServices();
  const navigation = useStackNavigation();
  const { showConfirmation } = useOverlays();
  const { formatMoment } = useFormatter();
  const user = useCurrentUser();

  const recipients = invites
    .filter(({ phone, isRemoved }) => phone !== user.phone && !isRemoved)
    .map(({ phone, label = '' }) => ({ phone, label }));
  const expiryIfStarted = getSharingWindow({ ...meeting, activatedAt: now }, now).expiresAt;

  function requireConfirmation(confirmation: Confirmation): MenuItem {
    const { icon, confirmLabel: label, isDestructive } = confirmation;
    return { icon, label, isDestructive, onPress: () => showConfirmation(confirmation) };
  }

  return {
    invite: {
      icon: 'person-add',
      label: 'Invite people',
      onPress: () => navigation.navigate('Invite', { meetingId }),
    },
    edit: {
      icon: 'create',
      label: 'Edit meeting',
      onPress: () => navigation.navigate('MeetingForm', { meeting, recipients }),
    },
    meetAgain: {
      icon: 'repeat',
      label: 'Meet again',
      onPress: () => navigation.replace('MeetingForm', { template: { title, place }, recipients }),
    },
    start: requireConfirmation({
      icon: 'play',
      title: 'Start the meeting now?',
      message: `People who joined can share from now until ${formatMoment(expiryIfStarted, now)}, when the meeting ends.`,
      confirmLabel: 'Start now',
      onConfirm: () => backend.callFunction('startMeeting', { meetingId }),
    }),
    end: requireConfirmation({
      icon: 'stop-circle',
      title: 'End the meeting?',
      message: 'Sharing stops for everyone and all positions are erased.',
      confirmLabel: 'End meeting',
      isDestructive: true,
      onConfirm: () => backend.callFunction('endMeeting', { meetingId }),
    }),
    cancel: requireConfirmation({
      icon: 'close-circle',
      title: 'Cancel the meeting?',
      message: 'Everyone you invited is told that it’s off.',
      confirmLabel: 'Cancel meeting',
      cancelLabel: 'Keep it',
      isDestructive: true,
      onConfirm: () => backend.callFunction('cancelMeeting', { meetingId }),
    }),
    leave: requireConfirmation({
      icon: 'exit',
      title: 'Leave the meeting?',
      message: describeLeaving(meeting, user.id),
      confirmLabel: 'Leave meeting',
      isDestructive: true,
      onConfirm() {
        navigation.popTo('Tabs');
        void publisher.changeIntent(meeting, 'leave');
      },
    }),
  };
}
