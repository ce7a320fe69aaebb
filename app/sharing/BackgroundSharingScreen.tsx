import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getMeetingName } from '../../domain/meeting';
import { useStatusTime } from '../backend/useNow';
import { ArtworkScreen } from '../components/ArtworkScreen';
import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { useFormatter } from '../locale/FormatterContext';
import { useMeeting } from '../meetings/hooks/useMeetings';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../ServicesContext';

export function BackgroundSharingScreen(props: ScreenProps<'BackgroundSharing'>): ReactNode {
  const { navigation, route } = props;
  const { meeting } = useMeeting(route.params.meetingId);
  const { formatMoment } = useFormatter();
  const now = useStatusTime();
  const request = useMutation({
    mutationFn: useServices().device.location.requestBackgroundPermission,
  });

  return (
    <ArtworkScreen
      title="Put your phone away"
      message="Allow background location to keep sharing while Nearly is closed."
      footer={
        <>
          <Button
            label="Continue"
            isBusy={request.isPending}
            onPress={() => request.mutate(undefined, { onSettled: () => navigation.goBack() })}
          />
          <Button label="Not now" variant="plain" isCompact onPress={navigation.goBack} />
        </>
      }
    >
      {meeting && (
        <ListCard>
          <ListRow icon="navigate" title="What" detail="Your latest position and arrival time" />
          <ListRow
            icon="people"
            title="With whom"
            detail={`Only people who joined ${getMeetingName(meeting)}`}
          />
          <ListRow
            icon="time"
            title="Until when"
            detail={`${formatMoment(meeting.expiresAt, now)} at the latest, or until you pause`}
          />
        </ListCard>
      )}
    </ArtworkScreen>
  );
}
