import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SharingProblemBanner } from './SharingProblemBanner';
import { getMeetingName, isMeetingActive, type Meeting } from '../../../domain/meeting';
import { useCurrentUser } from '../../auth/UserContext';
import { useStatusTime } from '../../backend/useNow';
import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useMeetings } from '../../meetings/hooks/useMeetings';
import { useServices } from '../../ServicesContext';
import { useOwnSharing } from '../hooks/useOwnSharing';

interface MeetingSharingBannerProps {
  meeting: Meeting;
  /** Sharing starts as soon as location is permitted. */
  isRequested: boolean;
}

function MeetingSharingBanner({ meeting, isRequested }: MeetingSharingBannerProps): ReactNode {
  const isTracking = useStore(useServices().tracker.store, (state) => state.isTracking);
  const { state, pauseSharing } = useOwnSharing(meeting);
  const name = getMeetingName(meeting);
  const action = { label: 'Pause', onPress: pauseSharing };

  if (state === 'on' || isRequested) {
    const message = isTracking ? `Sharing with ${name}` : `Waiting to share with ${name}`;
    return <Banner icon="radio-outline" message={message} action={action} />;
  }
  if (state === 'other-device') {
    const message = `Another phone is sharing with ${name}`;
    return <Banner icon="phone-portrait-outline" message={message} action={action} />;
  }
  if (state === 'pausing') {
    const message = `Paused on this phone. Waiting to tell ${name}.`;
    return <Banner icon="pause-circle" tone="neutral" message={message} />;
  }
  return null;
}

/** Tops each tab screen with every meeting that receives the user's location. */
export function SharingBar(): ReactNode {
  const { shareStore } = useServices();
  const { documents: meetings = [] } = useMeetings();
  const userId = useCurrentUser().id;
  const now = useStatusTime();
  const hasLiveShare = useStore(shareStore.store, () => shareStore.findLiveShare() !== undefined);
  const requestedIds = useStore(shareStore.store, (state) => state.requestedMeetingIds);
  const activeMeetings = meetings.filter((meeting) => isMeetingActive(meeting, now));
  // While another phone shares, this phone's request must not read as sharing being off.
  const requestedMeetings = activeMeetings.filter(
    ({ id, shareIdByUserId }) => requestedIds.includes(id) && !shareIdByUserId[userId],
  );
  return (
    <>
      <OfflineBanner />
      {activeMeetings.map((meeting) => (
        <MeetingSharingBanner
          key={meeting.id}
          meeting={meeting}
          isRequested={requestedMeetings.includes(meeting)}
        />
      ))}
      {(hasLiveShare || requestedMeetings.length > 0) && (
        <SharingProblemBanner isSharingOn={hasLiveShare} />
      )}
    </>
  );
}
