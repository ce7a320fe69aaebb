import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { EmptyState } from '../components/EmptyState';
import { PendingState } from '../components/PendingState';
import { FormScreen } from '../components/Screen';
import { ScrollBody } from '../components/scrolling';
import { useMeeting, useRetainedMeetings } from '../meetings/hooks/useMeetings';
import type { ScreenProps } from '../navigation/routes';
import { MeetingMap } from './components/MeetingMap';

export function MeetingMapScreen({ navigation, route }: ScreenProps<'MeetingMap'>): ReactNode {
  const { meetingId } = route.params;
  const { meeting, isLive, error, retryQuery } = useMeeting(meetingId);
  const isRetained = useRetainedMeetings()?.some(({ id }) => id === meetingId);
  const isFocused = useIsFocused();

  // The landing explains every case of not being in a meeting: invited, removed or left.
  const hasNotJoined = isLive && !meeting;
  useEffect(() => {
    if (hasNotJoined && isFocused) navigation.replace('InviteLanding', { meetingId });
  }, [hasNotJoined, isFocused, meetingId, navigation]);

  if (meeting && isRetained) return <MeetingMap meeting={meeting} />;
  return (
    <FormScreen title="Meeting">
      <ScrollBody>
        {meeting ? (
          <EmptyState
            icon="exit"
            title="You left this meeting"
            message="Sharing has stopped. The others will be told when you’re back online."
          />
        ) : (
          <PendingState subject="the meeting" error={error} onRetry={retryQuery} />
        )}
      </ScrollBody>
    </FormScreen>
  );
}
