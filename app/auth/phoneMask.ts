import {
  AsYouType,
  formatIncompletePhoneNumber,
  parseIncompletePhoneNumber,
  type CountryCode,
} from 'libphonenumber-js/max';

import { normalizeDigits } from '../../domain/phoneNumber';

function getDialledCharacters(text: string): string {
  return parseIncompletePhoneNumber(normalizeDigits(text));
}

/** The mask grows with `text`, so it never cuts off a digit of a longer or foreign number. */
export function createPhoneMask(text: string, country: CountryCode): (string | RegExp)[] {
  const formattedText = formatIncompletePhoneNumber(getDialledCharacters(text), country);
  return [...formattedText].map((character) => (/\d/.test(character) ? /\p{Nd}/u : character));
}

/** The country that `text` names with its own calling code, once that is unambiguous. */
export function getTypedCountry(text: string): CountryCode | undefined {
  const formatter = new AsYouType();
  formatter.input(getDialledCharacters(text));
  return formatter.getCountry();
}
