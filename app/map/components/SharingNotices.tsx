import type { ReactNode } from 'react';

import { hasMovedAway } from '../../../domain/fix';
import type { Meeting } from '../../../domain/meeting';
import { useIsReachable } from '../../backend/useIsReachable';
import { Banner } from '../../components/Banner';
import { NotificationBanner } from '../../notifications/NotificationBanner';
import { SharingProblemBanner } from '../../sharing/components/SharingProblemBanner';
import { useOwnSharing } from '../../sharing/hooks/useOwnSharing';
import type { ParticipantRow } from '../participantRows';

interface SharingNoticesProps {
  meeting: Meeting;
  ownRow: ParticipantRow;
}

export function SharingNotices({ meeting, ownRow }: SharingNoticesProps): ReactNode {
  const { state, startSharing, pauseSharing } = useOwnSharing(meeting);
  const isReachable = useIsReachable();
  const { fix, hasArrived, participant } = ownRow;
  const isExpectedToShare = state === 'on' || (state === 'off' && !participant.isPaused);

  return (
    <>
      {isExpectedToShare && <SharingProblemBanner isSharingOn={state === 'on'} />}
      {state === 'pausing' && !isReachable && (
        <Banner
          icon="pause-circle"
          tone="neutral"
          message="Paused on this phone. The others will be told when you’re back online."
        />
      )}
      {state === 'other-device' && (
        <Banner
          icon="phone-portrait-outline"
          message="Another phone is sharing your location."
          action={{ label: 'Share from this phone', onPress: startSharing }}
        />
      )}
      {hasArrived && fix && hasMovedAway(fix, meeting.place) && (
        <Banner
          icon="walk"
          message="Heading off? You’re still sharing."
          action={{ label: 'Stop sharing', onPress: pauseSharing }}
        />
      )}
      <NotificationBanner />
    </>
  );
}
