import { useStore } from 'zustand';

import type { Meeting } from '../../../domain/meeting';
import { useCurrentUser } from '../../auth/UserContext';
import { useServices } from '../../ServicesContext';
import { getSharingState, type SharingState } from '../share';
import { useLocationAccess } from './useLocationAccess';

export interface OwnSharing {
  state: SharingState;
  /** Whether the user paused on this phone, even if the server does not know yet. */
  isPaused: boolean;
  startSharing: () => void;
  pauseSharing: () => void;
}

export function useOwnSharing(meeting: Meeting): OwnSharing {
  const { shareStore, publisher } = useServices();
  const userId = useCurrentUser().id;
  const { recoveryAction } = useLocationAccess();
  const intent = useStore(shareStore.store, () => shareStore.findShare(meeting.id)?.intent);
  const state = useStore(shareStore.store, () =>
    getSharingState(shareStore.findShare(meeting.id), meeting, userId),
  );
  return {
    state,
    isPaused: intent === 'pause' && state !== 'other-device',
    startSharing() {
      void shareStore.setRequested(meeting.id, true);
      recoveryAction?.onPress();
    },
    pauseSharing: () => void publisher.changeIntent(meeting, 'pause'),
  };
}
