export const APP_SCHEME = 'nearly';
export const INVITE_PATH_PREFIX = '/invite/';

/** `linkOrigin` is an https origin without a trailing slash. */
export function createInviteUrl(linkOrigin: string, inviteToken: string): string {
  return `${linkOrigin}${INVITE_PATH_PREFIX}${inviteToken}`;
}

export function createAppInviteUrl(inviteToken: string): string {
  return `${APP_SCHEME}:/${INVITE_PATH_PREFIX}${inviteToken}`;
}

/** Reads the token from an invite URL or path. Messaging apps may append punctuation or a query. */
export function parseInviteToken(url: string): string | undefined {
  return /\/invite\/([A-Za-z0-9]{1,64})/.exec(url)?.[1];
}
