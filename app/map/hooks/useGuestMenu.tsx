import { useCallable } from '../../backend/useCallable';
import { Avatar, getAvatarProps } from '../../components/Avatar';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { STATUS_WORDS } from '../../locale/phrases';
import { useServices } from '../../ServicesContext';
import type { ParticipantRow } from '../participantRows';

export function createPersonItems(
  rows: ParticipantRow[],
  onSelect: (row: ParticipantRow) => void,
): MenuItem[] {
  return rows.map((row) => ({
    label: row.name,
    detail: STATUS_WORDS[row.status],
    leading: <Avatar {...getAvatarProps(row.participant)} />,
    onPress: () => onSelect(row),
  }));
}

/** A former member has no number, and no invitation left to manage. */
export function isManageable({ isSelf, participant }: ParticipantRow): boolean {
  return !isSelf && participant.phoneSuffix !== undefined;
}

/** Returns the function that shows what the organizer can do about one guest. */
export function useGuestMenu(): (row: ParticipantRow) => void {
  const { backend } = useServices();
  const { showMenu, showConfirmation, showToast, showError } = useOverlays();
  const resending = useCallable('resendInvite');

  return ({ name, status, participant }) => {
    const input = { meetingId: participant.meetingId, participantId: participant.id };

    function resendInvite(): void {
      resending.mutate(input, {
        onSuccess: () => showToast(`Invitation sent to ${name}.`),
        onError: showError,
      });
    }

    function confirmRemoval(): void {
      showConfirmation({
        icon: 'person-remove',
        title: `Remove ${name}?`,
        message: 'Their link stops working and they can no longer see this meeting.',
        confirmLabel: 'Remove',
        isDestructive: true,
        onConfirm: () => backend.callFunction('removeParticipant', input),
      });
    }

    showMenu({
      title: name,
      items: [
        status === 'invited' && {
          icon: 'paper-plane',
          label: 'Resend invitation',
          onPress: resendInvite,
        },
        {
          icon: 'person-remove',
          label: 'Remove from meeting',
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ],
    });
  };
}
