import { useState, type ReactNode } from 'react';

import { useLiveQuery } from '../backend/useLiveQuery';
import { PendingState } from '../components/PendingState';
import { FormScreen } from '../components/Screen';
import { ScrollBody } from '../components/scrolling';
import { useMeeting } from '../meetings/hooks/useMeetings';
import type { ScreenProps } from '../navigation/routes';
import { DeliveryReport, type Delivery } from './components/DeliveryReport';
import { InviteForm } from './components/InviteForm';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>): ReactNode {
  const { meetingId, recipients } = route.params;
  const { meeting } = useMeeting(meetingId);
  const { documents: participants, error, retryQuery } = useLiveQuery('participants', meetingId);
  const [deliveries, setDeliveries] = useState<Delivery[]>();

  function openMap(): void {
    navigation.popTo('MeetingMap', { meetingId });
  }

  if (deliveries) {
    return <DeliveryReport meetingId={meetingId} deliveries={deliveries} onClose={openMap} />;
  }
  if (!meeting || !participants) {
    return (
      <FormScreen title="Invite people">
        <ScrollBody>
          <PendingState subject="the meeting" error={error} onRetry={retryQuery} />
        </ScrollBody>
      </FormScreen>
    );
  }
  return (
    <InviteForm
      meeting={meeting}
      participants={participants}
      initialRecipients={recipients}
      onSent={setDeliveries}
      onSkip={openMap}
    />
  );
}
