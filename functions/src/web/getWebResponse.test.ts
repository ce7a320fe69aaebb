import { SERVER_ENVIRONMENT } from '../../../tests/support/productionSettings';
import { parseServerConfig } from '../config';
import { getWebResponse } from './getWebResponse';

const settings = parseServerConfig(SERVER_ENVIRONMENT);

test.each([
  'nearly://invite/abc123',
  settings.APP_STORE_URL,
  'https://play.google.com/store/apps/details?id=app.nearly.mobile',
])('the invite page links to %s', (url) => {
  expect(getWebResponse('/invite/abc123', settings).body).toContain(`href="${url}"`);
});

test('markup in the path does not reach the invite page', () => {
  expect(getWebResponse('/invite/abc"><script>x()</script>', settings).body).not.toContain(
    'script',
  );
});

test('the iOS association file claims only invite links', () => {
  const { body } = getWebResponse('/.well-known/apple-app-site-association', settings);

  expect(JSON.parse(body).applinks.details).toEqual([
    { appIDs: ['TEAM123456.app.nearly.mobile'], components: [{ '/': '/invite/*' }] },
  ]);
});

test('the Android association file names the package and its certificate', () => {
  const { body } = getWebResponse('/.well-known/assetlinks.json', settings);

  expect(JSON.parse(body)[0].target).toMatchObject({
    package_name: 'app.nearly.mobile',
    sha256_cert_fingerprints: [SERVER_ENVIRONMENT.ANDROID_CERT_FINGERPRINTS],
  });
});

test.each([
  ['/privacy/', 'What Nearly collects'],
  ['/delete-account', 'mailto:support@nearly.example'],
])('%s contains "%s"', (path, text) => {
  expect(getWebResponse(path, settings).body).toContain(text);
});

test('an unknown path is not found', () => {
  expect(getWebResponse('/other', settings).status).toBe(404);
});
