const SENSITIVE_PATTERNS = [
  // Tokens and ids: a long run of URL-safe characters that includes a digit.
  /\b(?=[\w-]*\d)[\w-]{20,}/g,
  // Coordinates.
  /-?\d{1,3}\.\d{2,}/g,
  // Phone numbers and sign-in codes, but not the line and column that a source map needs.
  /(?<!(?:bundle|\.js):[\d:]*)\+?\(?\d(?:[ ().-]{0,2}\d){5,}/g,
];

const SENSITIVE_TEXT = new RegExp(
  `(?:${SENSITIVE_PATTERNS.map((pattern) => pattern.source).join('|')})[\\d.]*`,
  'g',
);

/** Removes coordinates, phone numbers, codes and tokens from text that is about to be logged. */
export function redactText(text: string): string {
  return text.replace(SENSITIVE_TEXT, '[redacted]');
}
