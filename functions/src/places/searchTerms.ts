import { foldText } from '../../../domain/foldText';

const APOSTROPHES = /['’‘`´]/g;
const TERM = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const INNER_PUNCTUATION = /(?<=\S)['’‘`´.&-](?=\S)/g;

/** Abbreviations in street names. Those that are a prefix of the word, such as "av", need no entry. */
const ABBREVIATIONS = new Map([
  ['avenida', ['avda']],
  ['boulevard', ['blvd']],
  ['bulevar', ['bvar', 'blvr']],
  ['doctor', ['dr']],
  ['general', ['gral']],
  ['road', ['rd']],
  ['saint', ['st']],
  ['sankt', ['st']],
  ['sint', ['st']],
]);

/** Splits `text` into lowercase terms without accents or punctuation. */
export function splitTerms(text: string): string[] {
  return foldText(text.replace(APOSTROPHES, '')).match(TERM) ?? [];
}

/** Equal for texts that differ only in case, accents, punctuation and spacing. */
export function getComparisonKey(text: string): string {
  // Most calls are for house numbers, which rarely need folding.
  return /^\d+$/.test(text) ? text : splitTerms(text).join('');
}

/** The terms of `name` and their variants: "L'Amitié" yields both "lamitie" and "amitie". */
export function getNameTerms(name: string): string[] {
  const spellings = new Set([
    name,
    name.replace(INNER_PUNCTUATION, ''),
    name.replace(INNER_PUNCTUATION, ' '),
  ]);
  const terms = splitTerms([...spellings].join(' '));
  return [...new Set([...terms, ...terms.flatMap((term) => ABBREVIATIONS.get(term) ?? [])])];
}
