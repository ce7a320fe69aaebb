import type { CountryCode } from 'libphonenumber-js/max';

import { foldText } from '../../domain/foldText';
import { mergeByPhone } from '../../domain/group';
import { MAX_LABEL_LENGTH } from '../../domain/limits';
import { extractDigits, normalizePhoneNumber } from '../../domain/phoneNumber';
import { normalizeText, truncateText } from '../../domain/text';
import type { DeviceContact } from '../device/device';

const MOBILE_LABEL = /m[oó][bv]il|cel|iphone|handy|portable/i;

export interface IndexedContact extends DeviceContact {
  searchText: string;
}

export interface ContactNumber {
  phone: string;
  /** Such as "mobile" or "work". */
  label: string;
}

/** Hides contacts without a number. Numbers are parsed later, and only for the visible rows. */
export function indexContacts(contacts: DeviceContact[]): IndexedContact[] {
  return contacts
    .flatMap((contact) => {
      const digits = contact.phoneNumbers
        .map(({ number }) => extractDigits(number))
        .filter(Boolean);
      if (digits.length === 0) return [];
      const name = truncateText(contact.name, MAX_LABEL_LENGTH);
      // The tilde sorts contacts without a name after the Latin ones.
      return { ...contact, name, searchText: [foldText(name) || '~', ...digits].join(' ') };
    })
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Whether `text` is an attempt at a phone number rather than a name. */
export function isNumberLike(text: string): boolean {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  return extractDigits(text).length > letterCount;
}

export function searchContacts(contacts: IndexedContact[], query: string): IndexedContact[] {
  const terms = isNumberLike(query)
    ? [extractDigits(query)]
    : foldText(normalizeText(query)).split(' ');
  return contacts.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
}

/** The contact's distinct valid numbers, mobile ones first. */
export function getContactNumbers(contact: DeviceContact, country?: CountryCode): ContactNumber[] {
  const numbers = contact.phoneNumbers.flatMap(({ number, label }) => {
    const result = normalizePhoneNumber(number, country);
    // iOS wraps its built-in labels, as in `_$!<Mobile>!$_`.
    const plainLabel = label.replace(/^_\$!<|>!\$_$/g, '');
    return result.isValid ? { phone: result.phone, label: plainLabel } : [];
  });
  return mergeByPhone([...numbers.filter(({ label }) => MOBILE_LABEL.test(label)), ...numbers]);
}
