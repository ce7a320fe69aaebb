import { useMutation } from '@tanstack/react-query';

import type { TravelMode } from '../../../domain/eta';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useServices } from '../../ServicesContext';

/** Also drops the planned departure, whose reminder was timed for the previous mode. */
export function useTravelModeChange(meetingId: string): (mode: TravelMode) => void {
  const { accountPreferences, backend } = useServices();
  const { showError } = useOverlays();
  const modeChange = useMutation({
    async mutationFn(mode: TravelMode) {
      await backend.callFunction('setTravelMode', { meetingId, mode });
      const { [meetingId]: estimate, ...otherEstimates } =
        accountPreferences.state.travelEstimateByMeetingId;
      if (estimate && estimate.mode !== mode) {
        await accountPreferences.updateState({ travelEstimateByMeetingId: otherEstimates });
      }
    },
    onError: showError,
  });
  return modeChange.mutate;
}
