import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';

import { groupInputSchema, type GroupInput } from '../../domain/group';
import { MAX_GROUP_MEMBER_COUNT } from '../../domain/limits';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { Icon } from '../components/Icon';
import { useOverlays } from '../components/overlays/OverlayContext';
import { FormScreen } from '../components/Screen';
import { TextField } from '../components/TextField';
import { useDiscardGuard } from '../components/useDiscardGuard';
import { useValidatedForm } from '../components/useValidatedForm';
import { getErrorText, getFieldErrorText } from '../errors/getErrorText';
import type { ScreenProps } from '../navigation/routes';
import { MemberPicker } from '../people/components/MemberPicker';
import { useMemberSelection } from '../people/hooks/useMemberSelection';
import { useServices } from '../ServicesContext';

export function GroupEditScreen({ navigation, route }: ScreenProps<'GroupEdit'>): ReactNode {
  const { group, members: initialMembers = group?.members ?? [] } = route.params;
  const { backend, device } = useServices();
  const { showConfirmation } = useOverlays();
  const [groupId] = useState(() => group?.id ?? device.generateId());

  const form = useValidatedForm(groupInputSchema, {
    name: group?.name ?? '',
    members: initialMembers,
  });
  const selection = useMemberSelection({
    initialMembers,
    capacity: MAX_GROUP_MEMBER_COUNT,
    fullReason: 'group-full',
  });
  const saving = useMutation({
    mutationFn: (input: GroupInput) => backend.saveGroup(groupId, input),
  });
  const allowClosing = useDiscardGuard(
    form.isDirty || selection.query !== '' || !isEqual(selection.members, initialMembers),
    saving.isPending,
  );

  function closeScreen(): void {
    allowClosing();
    navigation.goBack();
  }

  function saveGroup(): void {
    const members = selection.addTypedNumber();
    if (!members) return;
    // A search hides the name field, and with it any error there.
    selection.setQuery('');
    form.setField('members', members);
    form.submitForm((input) => saving.mutate(input, { onSuccess: closeScreen }));
  }

  function confirmDeletion(): void {
    showConfirmation({
      icon: 'trash',
      title: 'Delete this group?',
      message: 'Meetings you invited it to won’t change.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => backend.deleteGroup(groupId).then(closeScreen),
    });
  }

  const membersError = selection.members.length === 0 ? form.errors.members : undefined;
  return (
    <FormScreen
      title={group ? 'Edit group' : 'New group'}
      headerAction={
        group && { label: 'Delete group', icon: 'trash-outline', onPress: confirmDeletion }
      }
      footer={
        <>
          <ErrorText text={getFieldErrorText(membersError) ?? getErrorText(saving.error)} />
          <Button label="Save group" isBusy={saving.isPending} onPress={saveGroup} />
        </>
      }
    >
      <MemberPicker
        selection={selection}
        topField={
          <TextField
            label="Group name"
            isLabelHidden
            placeholder="Group name"
            returnKeyType="done"
            value={form.values.name}
            onChangeText={(text) => form.setField('name', text)}
            errorText={getFieldErrorText(form.errors.name)}
            leading={<Icon name="people" size={20} />}
          />
        }
      />
    </FormScreen>
  );
}
