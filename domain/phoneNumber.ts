import {
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/max';
import { z } from 'zod';

import type { RefusalReason } from './errors';

type PhoneNumberResult =
  { isValid: true; phone: string } | { isValid: false; reason: RefusalReason };

const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes the digits of every script as a contiguous run from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Converts digits of any script to ASCII and removes format characters. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

function getInvalidReason(text: string, defaultCountry?: CountryCode): RefusalReason {
  switch (validatePhoneNumberLength(parseIncompletePhoneNumber(text), defaultCountry)) {
    case 'TOO_SHORT':
      return 'phone-too-short';
    case 'TOO_LONG':
      return 'phone-too-long';
    case 'INVALID_COUNTRY':
      return 'phone-country-unknown';
    default:
      return 'phone-invalid';
  }
}

/** Converts `input` to E.164. A national number takes `defaultCountry`. */
export function normalizePhoneNumber(
  input: string,
  defaultCountry?: CountryCode,
): PhoneNumberResult {
  const text = normalizeDigits(input).trim();
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  if (!phoneNumber?.isValid()) {
    return { isValid: false, reason: getInvalidReason(text, defaultCountry) };
  }
  const type = phoneNumber.getType();
  // Non-geographic numbers (satellite, international networks) are billed like premium ones.
  if (type === 'PREMIUM_RATE' || type === 'SHARED_COST' || phoneNumber.isNonGeographic()) {
    return { isValid: false, reason: 'phone-premium-rate' };
  }
  return { isValid: true, phone: phoneNumber.number };
}

/** Accepts any spelling of an international number and yields E.164. */
export const phoneSchema = z
  .string()
  .max(64)
  .transform((input, context) => {
    const result = normalizePhoneNumber(input);
    if (result.isValid) return result.phone;
    context.addIssue({ code: 'custom', message: result.reason });
    return z.NEVER;
  });

export function getPhoneCountry(phone: string): CountryCode | undefined {
  return parsePhoneNumberFromString(phone)?.country;
}

export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function getPhoneSuffix(phone: string): string {
  return phone.slice(-4);
}
