import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import type { ContactsResult } from '../hooks/useContacts';

const PROMPT_NOTICE = {
  message: 'Pick people from your contacts. Only the ones you choose leave your phone.',
  label: 'Allow contacts',
};

const NOTICE_BY_PERMISSION = {
  undetermined: PROMPT_NOTICE,
  denied: PROMPT_NOTICE,
  blocked: {
    message: 'Contacts are off for Nearly. You can still type a number.',
    label: 'Open Settings',
  },
  limited: { message: 'Nearly sees only the contacts you picked.', label: 'Choose more' },
};

/** Explains why the contact list is empty or incomplete. */
export function ContactsStatus(props: ContactsResult): ReactNode {
  const { permission, contacts, error, reloadContacts, requestAccess } = props;
  if (error) {
    return (
      <Banner
        icon="alert-circle"
        tone="warning"
        message="Your contacts couldn’t be read."
        action={{ label: 'Try again', onPress: reloadContacts }}
      />
    );
  }
  if (!permission) return <Skeleton />;
  if (permission !== 'granted') {
    const { message, label } = NOTICE_BY_PERMISSION[permission];
    return <Banner icon="book" message={message} action={{ label, onPress: requestAccess }} />;
  }
  if (contacts?.length === 0) {
    return (
      <Banner icon="book" tone="neutral" message="None of your contacts has a phone number." />
    );
  }
  return null;
}
