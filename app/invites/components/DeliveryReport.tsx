import type { ReactNode } from 'react';

import type { Member } from '../../../domain/group';
import type { InviteResult } from '../../../domain/invite';
import { useCallable } from '../../backend/useCallable';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { FormScreen } from '../../components/Screen';
import { ScrollBody } from '../../components/scrolling';
import { getErrorText, getReasonText } from '../../errors/getErrorText';
import { useGroups } from '../../groups/useGroups';
import { formatPeopleCount } from '../../locale/phrases';
import { useStackNavigation } from '../../navigation/routes';
import { getLabelAvatar, getMemberName } from '../../people/members';

export type Delivery = InviteResult & Member;

function isDelivered({ status }: Delivery): boolean {
  return status === 'sent' || status === 'duplicate';
}

function DeliveryRow({
  meetingId,
  delivery,
}: {
  meetingId: string;
  delivery: Delivery;
}): ReactNode {
  const { participantId, status, retryAfterMs, label } = delivery;
  const resending = useCallable('resendInvite');
  const rowProps = {
    title: getMemberName(delivery),
    leading: <Avatar {...getLabelAvatar(label)} />,
  };

  if (isDelivered(delivery) || resending.isSuccess) {
    return (
      <ListRow
        {...rowProps}
        detail={status === 'duplicate' ? 'Already invited' : 'Text sent'}
        trailing={<Icon name="checkmark-circle" size={24} color="success" />}
      />
    );
  }
  const failureText = getReasonText(
    status === 'limited' ? 'rate-limited' : 'sms-failed',
    retryAfterMs,
  );
  return (
    <ListRow
      {...rowProps}
      tone="error"
      detail={getErrorText(resending.error) ?? failureText}
      accessory={
        <Button
          label="Resend"
          variant="tinted"
          isCompact
          isBusy={resending.isPending}
          onPress={() => resending.mutate({ meetingId, participantId })}
        />
      }
    />
  );
}

interface DeliveryReportProps {
  meetingId: string;
  deliveries: Delivery[];
  onClose: () => void;
}

export function DeliveryReport({ meetingId, deliveries, onClose }: DeliveryReportProps): ReactNode {
  const navigation = useStackNavigation();
  const { documents: groups = [] } = useGroups();
  const members = deliveries.map(({ phone, label }) => ({ phone, label }));
  const isSavedAsGroup = groups.some((group) =>
    members.every(({ phone }) => group.members.some((member) => member.phone === phone)),
  );
  const failures = deliveries.filter((delivery) => !isDelivered(delivery));

  return (
    <FormScreen title="Invitations" footer={<Button label="Open the map" onPress={onClose} />}>
      <ScrollBody>
        <EmptyState
          icon="paper-plane"
          tone={failures.length > 0 ? 'warning' : 'success'}
          title={`${formatPeopleCount(deliveries.length)} invited`}
          message={
            failures.length > 0
              ? 'Check below that everyone got their text.'
              : 'They’ll appear on the map once they join and share.'
          }
        />
        <ListCard>
          {[...failures, ...deliveries.filter(isDelivered)].map((delivery) => (
            <DeliveryRow key={delivery.phone} meetingId={meetingId} delivery={delivery} />
          ))}
        </ListCard>
        {members.length > 1 && !isSavedAsGroup && (
          <Button
            label="Save these people as a group"
            variant="tinted"
            icon="people"
            isCompact
            onPress={() => navigation.navigate('GroupEdit', { members })}
          />
        )}
      </ScrollBody>
    </FormScreen>
  );
}
