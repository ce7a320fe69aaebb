import type { PermissionState } from '../../device/permission';
import { useDeviceQuery } from '../../device/useDeviceQuery';
import { useServices } from '../../ServicesContext';
import { indexContacts, type IndexedContact } from '../contactIndex';

export interface ContactsResult {
  permission?: PermissionState | 'limited';
  /** `undefined` while loading, after an error and without permission. */
  contacts?: IndexedContact[];
  error: Error | null;
  reloadContacts: () => void;
  /** Asks for access, or for more of it, in the way that `permission` allows. */
  requestAccess: () => Promise<void>;
}

export function useContacts(): ContactsResult {
  const { contacts: contactsService, links } = useServices().device;
  const { data, error, refetch } = useDeviceQuery('contacts', async () => {
    const permission = await contactsService.getPermission();
    if (permission !== 'granted' && permission !== 'limited') return { permission };
    return { permission, contacts: indexContacts(await contactsService.listContacts()) };
  });

  return {
    ...data,
    error,
    reloadContacts: () => void refetch(),
    async requestAccess() {
      if (data?.permission === 'blocked') await links.openAppSettings();
      else if (data?.permission === 'limited') await contactsService.extendLimitedAccess();
      else await contactsService.requestPermission();
      await refetch();
    },
  };
}
