import { INVITE_PATH_PREFIX, parseInviteToken } from '../../../domain/inviteLink';
import { DELETION_SECTION, PRIVACY_SECTIONS } from '../../../domain/privacyNotice';
import type { Settings } from '../config';
import { renderInvitePage, renderNoticePage, renderNotFoundPage } from './pages';

interface WebResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

const COMMON_HEADERS = {
  'Cache-Control': 'public, max-age=3600',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
};

function createHtmlResponse(body: string, status = 200): WebResponse {
  const headers = { ...COMMON_HEADERS, 'Content-Type': 'text/html; charset=utf-8' };
  return { status, headers, body };
}

function createJsonResponse(content: object): WebResponse {
  const headers = { ...COMMON_HEADERS, 'Content-Type': 'application/json' };
  return { status: 200, headers, body: JSON.stringify(content) };
}

function createAppleAssociation({ APPLE_TEAM_ID, APP_ID }: Settings): object {
  const components = [{ '/': `${INVITE_PATH_PREFIX}*` }];
  return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] } };
}

function createAndroidAssociation({ APP_ID, ANDROID_CERT_FINGERPRINTS }: Settings): object {
  const target = {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

export function getWebResponse(path: string, settings: Settings): WebResponse {
  const inviteToken = parseInviteToken(path);
  if (inviteToken) return createHtmlResponse(renderInvitePage(inviteToken, settings));

  switch (path.replace(/\/$/, '')) {
    case '/.well-known/apple-app-site-association':
      return createJsonResponse(createAppleAssociation(settings));
    case '/.well-known/assetlinks.json':
      return createJsonResponse(createAndroidAssociation(settings));
    case '/privacy':
      return createHtmlResponse(renderNoticePage('Privacy', PRIVACY_SECTIONS, settings));
    case '/delete-account':
      return createHtmlResponse(renderNoticePage('Delete your data', [DELETION_SECTION], settings));
    default:
      return createHtmlResponse(renderNotFoundPage(), 404);
  }
}
