/** The first letters of the first and last word; empty for a name without letters. */
export function getInitials(name: string): string {
  const letters = name.split(' ').flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}
