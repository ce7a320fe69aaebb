import { normalizeText, truncateText } from './text';
import { displayNameSchema } from './user';

test('normalizeText trims, collapses whitespace and composes accents', () => {
  expect(normalizeText('\uFEFF  Cafe\u0301\u00A0\u00A0Brasilero\t')).toBe('Café Brasilero');
});

test('normalizeText removes direction overrides', () => {
  expect(normalizeText('\u202Eevil')).toBe('evil');
});

test('normalizeText keeps emoji sequences whole', () => {
  expect(normalizeText('👨‍👩‍👧')).toBe('👨‍👩‍👧');
});

test('truncateText does not leave half a surrogate pair', () => {
  expect(truncateText('ab🎉', 3)).toBe('ab');
});

test.each([
  ['a'.repeat(40), undefined],
  ['a'.repeat(41), 'name-too-long'],
  [' \u200B ', 'name-required'],
])('the display name "%s" has the issue %s', (name, expectedReason) => {
  expect(displayNameSchema.safeParse(name).error?.issues[0]?.message).toBe(expectedReason);
});
