import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getLeaveByTime } from '../../../domain/arrival';
import type { Meeting } from '../../../domain/meeting';
import { SECOND_MS } from '../../../domain/time';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { getErrorText } from '../../errors/getErrorText';
import { useFormatter } from '../../locale/FormatterContext';
import { formatWaitTime, joinDetails } from '../../locale/phrases';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useServices } from '../../ServicesContext';
import { locateUser } from '../../sharing/locateUser';
import type { ParticipantRow } from '../participantRows';
import { TRAVEL_MODES } from '../travelModes';

interface DepartureAdviceProps {
  meeting: Meeting;
  ownRow: ParticipantRow;
  now: number;
}

/** Before activation nothing is shared, so the travel time is estimated once, on request. */
function PlannedDeparture({ meeting, ownRow, now }: DepartureAdviceProps): ReactNode {
  const services = useServices();
  const { accountPreferences, backend } = services;
  const { formatMoment } = useFormatter();
  const canRemind = useNotificationPermission().permission === 'granted';
  const estimates = useStore(accountPreferences.store, (state) => state.travelEstimateByMeetingId);
  const estimate = estimates[meeting.id];
  const placeId = meeting.place.providerId;

  const estimation = useMutation({
    async mutationFn() {
      const input = { meetingId: meeting.id, ...(await locateUser(services)) };
      const { etaSeconds, mode } = await backend.callFunction('estimateTravelTime', input);
      await accountPreferences.updateState({
        travelEstimateByMeetingId: { ...estimates, [meeting.id]: { placeId, mode, etaSeconds } },
      });
    },
  });

  const isCurrent =
    estimate?.placeId === placeId && estimate.mode === ownRow.participant.travelMode;
  if (!isCurrent || estimation.isPending || estimation.isError) {
    return (
      <>
        <Button
          label="When should I leave?"
          icon="alarm"
          variant="tinted"
          isCompact
          isBusy={estimation.isPending}
          onPress={estimation.mutate}
        />
        <ErrorText text={getErrorText(estimation.error)} />
      </>
    );
  }

  const leaveAt = getLeaveByTime(meeting.startAt, estimate.etaSeconds, now);
  return (
    <Banner
      icon="alarm"
      tone={leaveAt ? 'success' : 'warning'}
      message={joinDetails(
        leaveAt ? `Leave by ${formatMoment(leaveAt, now)}` : 'Leave now',
        `${formatWaitTime(estimate.etaSeconds * SECOND_MS)} ${TRAVEL_MODES[estimate.mode].noun}`,
        leaveAt !== undefined &&
          (canRemind ? 'Reminder set' : 'No reminder: notifications are off'),
      )}
      action={{ label: 'Update', onPress: estimation.mutate }}
    />
  );
}

export function DepartureAdvice(props: DepartureAdviceProps): ReactNode {
  const { meeting, ownRow, now } = props;
  const { formatMoment } = useFormatter();
  if (meeting.status === 'scheduled') return <PlannedDeparture {...props} />;

  const etaSeconds = ownRow.estimate?.isCurrent ? ownRow.eta?.etaSeconds : undefined;
  const leaveAt = etaSeconds !== undefined && getLeaveByTime(meeting.startAt, etaSeconds, now);
  if (!leaveAt) return null;
  return (
    <Banner
      icon="alarm"
      tone="success"
      message={`Leave by ${formatMoment(leaveAt, now)} to be on time`}
    />
  );
}
