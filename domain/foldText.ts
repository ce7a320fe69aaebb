/** Letters that Unicode does not decompose into a base letter and an accent. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const TRANSLITERATED_LETTERS = new RegExp(`[${Object.keys(TRANSLITERATIONS).join('')}]`, 'g');
const ACCENTS_AND_VARIATION_SELECTORS = /[\u0300-\u036F]|\p{Variation_Selector}/gu;

/** Removes case and accents, for matching and ordering. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_VARIATION_SELECTORS, '')
    .replace(TRANSLITERATED_LETTERS, (letter) => TRANSLITERATIONS[letter]!);
}
