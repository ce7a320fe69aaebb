import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { ContactsService } from './device';
import { toPermissionState } from './permission';

export const expoContacts: ContactsService = {
  async getPermission() {
    const permission = await getPermissionsAsync();
    return permission.accessPrivileges === 'limited' ? 'limited' : toPermissionState(permission);
  },

  async requestPermission() {
    await requestPermissionsAsync();
  },

  async extendLimitedAccess() {
    await Contact.presentAccessPicker();
  },

  async listContacts() {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return contacts.map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? '',
      phoneNumbers: phones.map(({ number, label }) => ({
        number: number ?? '',
        label: label ?? '',
      })),
    }));
  },
};
