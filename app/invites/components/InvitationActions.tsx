import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { hasRefusalReason } from '../../../domain/errors';
import type { Invitation } from '../../../domain/invite';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { getErrorText, getReasonText } from '../../errors/getErrorText';
import { useMeeting } from '../../meetings/hooks/useMeetings';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../ServicesContext';

const NOTE_BY_STATUS: Partial<Record<Invitation['status'], string>> = {
  joined: getReasonText('already-joined'),
  declined: 'You declined. You can still join until it ends.',
  left: 'You left. You can join again until it ends.',
};

interface InvitationActionsProps {
  invitation: Invitation;
  onOutdated: () => void;
}

export function InvitationActions({ invitation, onOutdated }: InvitationActionsProps): ReactNode {
  const { meetingId, status } = invitation;
  const { backend, shareStore } = useServices();
  const navigation = useStackNavigation();
  const isListed = useMeeting(meetingId).meeting !== undefined;
  const declining = useMutation({
    onMutate: () => shareStore.setRequested(meetingId, false),
    mutationFn: () => backend.callFunction('declineInvite', { meetingId }),
    onSettled: onOutdated,
  });
  const joining = useMutation({
    // Requested first, because the server may apply the join and its response be lost.
    onMutate: () => shareStore.setRequested(meetingId, true),
    mutationFn: () => backend.callFunction('joinMeeting', { meetingId }),
    onError(error) {
      if (!hasRefusalReason(error, 'unreachable')) void shareStore.setRequested(meetingId, false);
      onOutdated();
    },
  });

  // The map needs the meeting, which the listener delivers before or after the response.
  useEffect(() => {
    if (!joining.isIdle && isListed) navigation.popTo('MeetingMap', { meetingId });
  }, [joining.isIdle, isListed, meetingId, navigation]);

  return (
    <>
      {NOTE_BY_STATUS[status] && (
        <AppText variant="secondaryStrong" isCentered>
          {NOTE_BY_STATUS[status]}
        </AppText>
      )}
      <ErrorText text={getErrorText(joining.error ?? declining.error)} />
      {status === 'joined' ? (
        <Button
          label="Open the map"
          onPress={() => navigation.popTo('MeetingMap', { meetingId })}
        />
      ) : (
        <Button
          label="Join"
          isBusy={joining.isPending || joining.isSuccess}
          onPress={joining.mutate}
        />
      )}
      {status === 'invited' && (
        <Button
          label="Decline"
          variant="plain"
          isCompact
          isBusy={declining.isPending}
          onPress={declining.mutate}
        />
      )}
    </>
  );
}
