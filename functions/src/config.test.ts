import { parseServerConfig } from './config';
import { SERVER_ENVIRONMENT } from '../../tests/support/productionSettings';

function parseConfig(changes: Record<string, string | undefined>) {
  return parseServerConfig({ ...SERVER_ENVIRONMENT, ...changes });
}

test('names every missing variable', () => {
  expect(() => parseConfig({ HASH_SECRET: undefined, SMS_GATEWAY_URL: ' ' })).toThrow(
    'Invalid configuration: HASH_SECRET is missing; SMS_GATEWAY_URL is missing',
  );
});

test.each(['LINK_ORIGIN', 'APP_STORE_URL', 'SMS_GATEWAY_URL', 'PUSH_GATEWAY_URL'])(
  'refuses %s without TLS',
  (name) => {
    expect(() => parseConfig({ [name]: 'http://gateway.example' })).toThrow(
      `${name}: must be an https URL`,
    );
  },
);

test('refuses a short secret without printing it', () => {
  expect(() => parseConfig({ HASH_SECRET: 'short' })).toThrow(
    /^Invalid configuration: HASH_SECRET: must have at least 32 characters$/,
  );
});

test('removes a trailing slash from the link origin', () => {
  expect(parseConfig({ LINK_ORIGIN: 'https://nearly.example/' }).LINK_ORIGIN).toBe(
    'https://nearly.example',
  );
});

test('reads the country allowlist in any case and spacing', () => {
  expect(parseConfig({ SMS_ALLOWED_COUNTRIES: 'uy, AR;us,' }).SMS_ALLOWED_COUNTRIES).toEqual([
    'UY',
    'AR',
    'US',
  ]);
});

test('refuses an unknown country in the allowlist', () => {
  expect(() => parseConfig({ SMS_ALLOWED_COUNTRIES: 'UK' })).toThrow(
    'SMS_ALLOWED_COUNTRIES: must list',
  );
});
