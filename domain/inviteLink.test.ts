import { createAppInviteUrl, createInviteUrl, parseInviteToken } from './inviteLink';

test.each([
  createInviteUrl('https://nearly.example', 'abc123'),
  createAppInviteUrl('abc123'),
  'https://nearly.example/invite/abc123/',
  'https://nearly.example/invite/abc123?utm_source=sms',
  'https://nearly.example/invite/abc123).',
])('reads the token from %s', (url) => {
  expect(parseInviteToken(url)).toBe('abc123');
});

test('finds no token in another URL', () => {
  expect(parseInviteToken('https://nearly.example/privacy')).toBeUndefined();
});
