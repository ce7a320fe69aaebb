import { useMemo, type ReactNode } from 'react';

import { formatPhoneNumber, getPhoneCountry } from '../../../domain/phoneNumber';
import { useCurrentUser } from '../../auth/UserContext';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { getContactNumbers, type IndexedContact } from '../contactIndex';
import type { MemberSelection } from '../hooks/useMemberSelection';
import { getLabelAvatar } from '../members';

interface ContactRowProps {
  contact: IndexedContact;
  selection: MemberSelection;
}

export function ContactRow({ contact, selection }: ContactRowProps): ReactNode {
  const { showMenu } = useOverlays();
  const ownPhone = useCurrentUser().phone;
  const numbers = useMemo(
    () => getContactNumbers(contact, getPhoneCountry(ownPhone)),
    [contact, ownPhone],
  );
  const phones = numbers.map(({ phone }) => phone);
  const title = contact.name || 'No name';
  const rowProps = { title, leading: <Avatar {...getLabelAvatar(contact.name)} /> };

  if (phones.length === 0) return <ListRow {...rowProps} detail="No number that Nearly can text" />;
  if (phones.every((phone) => selection.invitedPhones.includes(phone))) {
    return <ListRow {...rowProps} detail="Already invited" />;
  }

  const chosenPhone = selection.members.find(({ phone }) => phones.includes(phone))?.phone;
  const isChecked = chosenPhone !== undefined;
  const shownPhone = phones.length === 1 ? phones[0] : chosenPhone;
  const choices = numbers.map(({ phone, label }) => ({
    icon: 'call' as const,
    label: formatPhoneNumber(phone),
    detail: label,
    onPress: () => selection.addMembers([{ phone, label: contact.name }]),
  }));

  function toggleContact(): void {
    if (isChecked) selection.removePhones(phones);
    else if (choices.length > 1) showMenu({ title: `Which number for ${title}?`, items: choices });
    else choices[0]?.onPress();
  }

  return (
    <ListRow
      {...rowProps}
      detail={shownPhone ? formatPhoneNumber(shownPhone) : `${phones.length} numbers`}
      isChecked={isChecked}
      onPress={toggleContact}
    />
  );
}
