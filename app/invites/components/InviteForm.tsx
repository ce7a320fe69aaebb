import type { ReactNode } from 'react';

import type { Delivery } from './DeliveryReport';
import { SmsPreview } from './SmsPreview';
import type { Member } from '../../../domain/group';
import type { Meeting } from '../../../domain/meeting';
import { getRemainingCapacity, type Participant } from '../../../domain/participant';
import { useCallable } from '../../backend/useCallable';
import { useLiveQuery } from '../../backend/useLiveQuery';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/layout';
import { FormScreen } from '../../components/Screen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { getErrorText } from '../../errors/getErrorText';
import { useGroups } from '../../groups/useGroups';
import { MemberPicker } from '../../people/components/MemberPicker';
import { isNumberLike } from '../../people/contactIndex';
import { useMemberSelection } from '../../people/hooks/useMemberSelection';

interface InviteFormProps {
  meeting: Meeting;
  participants: Participant[];
  initialRecipients?: Member[];
  onSent: (deliveries: Delivery[]) => void;
  onSkip: () => void;
}

export function InviteForm(props: InviteFormProps): ReactNode {
  const { meeting, participants, initialRecipients, onSent, onSkip } = props;
  const { documents: groups = [] } = useGroups();
  const { documents: invites = [] } = useLiveQuery('invites', meeting.id);
  const sending = useCallable('createInvites');
  const selection = useMemberSelection({
    initialMembers: initialRecipients,
    capacity: getRemainingCapacity(participants),
    fullReason: 'meeting-full',
    invitedPhones: invites.filter(({ isRemoved }) => !isRemoved).map(({ phone }) => phone),
  });
  const hasRecipients = selection.members.length > 0 || isNumberLike(selection.query);
  useDiscardGuard(hasRecipients, sending.isPending);

  function sendInvites(): void {
    const invitees = selection.addTypedNumber();
    if (!invitees) return;
    const labelByPhone = new Map(invitees.map(({ phone, label }) => [phone, label]));
    sending.mutate(
      { meetingId: meeting.id, invitees },
      {
        onSuccess: ({ results }) =>
          onSent(
            results.map((result) => ({ ...result, label: labelByPhone.get(result.phone) ?? '' })),
          ),
      },
    );
  }

  return (
    <FormScreen
      title="Invite people"
      footer={
        <>
          <ErrorText text={getErrorText(sending.error)} />
          {hasRecipients ? (
            <Button
              label="Send"
              icon="paper-plane"
              isBusy={sending.isPending}
              onPress={sendInvites}
            />
          ) : (
            <Button label="Invite later" variant="tinted" onPress={onSkip} />
          )}
        </>
      }
    >
      <MemberPicker selection={selection}>
        {groups.length > 0 && (
          <>
            <SectionTitle>Groups</SectionTitle>
            <Row gap={6} isWrapping>
              {groups.map(({ id, name, members }) => (
                <Chip
                  key={id}
                  icon="people"
                  label={`${name} · ${members.length}`}
                  onPress={() => selection.addMembers(members)}
                />
              ))}
            </Row>
          </>
        )}
        <SmsPreview meeting={meeting} />
      </MemberPicker>
    </FormScreen>
  );
}
