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
const NONSPACING_MARKS = /\p{Mn}/gu;

/** Removes case and accents, for matching and ordering. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(NONSPACING_MARKS, '')
    .replace(TRANSLITERATED_LETTERS, (letter) => TRANSLITERATIONS[letter]!);
}
