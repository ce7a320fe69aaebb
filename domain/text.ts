import { z } from 'zod';

import { refuseWith, type RefusalReason } from './errors';

// Joiners (U+200C, U+200D) stay: emoji sequences and Persian spelling depend on them.
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\p{Cs}]/gu;
const WHITESPACE_OR_CONTROL = /[\s\p{Cc}]+/gu;

/** Returns `text` as one trimmed NFC line, without direction marks or lone surrogates. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_OR_CONTROL, ' ')
    .normalize('NFC')
    .trim();
}

/** Shortens text that the user did not type here, such as a contact or venue name. */
export function truncateText(text: string, maxLength: number): string {
  return normalizeText(normalizeText(text).slice(0, maxLength));
}

export function createTextSchema(
  maxLength: number,
  tooLongReason: RefusalReason = 'invalid-input',
): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => text.length <= maxLength, refuseWith(tooLongReason));
}
