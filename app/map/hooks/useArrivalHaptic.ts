import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import { useServices } from '../../ServicesContext';

export function useArrivalHaptic(meetingId: string, isVisible: boolean): void {
  const { store } = useServices().liveData.getQuery('participants', meetingId);
  useEffect(() => {
    if (!isVisible) return undefined;
    return store.subscribe((current, previous) => {
      const knownArrivalTimes = previous.documents?.map(({ arrivedAt }) => arrivedAt);
      const hasNewArrival = current.documents?.some(
        ({ arrivedAt }) => arrivedAt !== undefined && !knownArrivalTimes?.includes(arrivedAt),
      );
      if (previous.isLive && hasNewArrival)
        void notificationAsync(NotificationFeedbackType.Success);
    });
  }, [store, isVisible]);
}
