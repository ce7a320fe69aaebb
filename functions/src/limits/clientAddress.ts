import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 7;

/**
 * Identifies the client by the last `X-Forwarded-For` entry, which Google's front end appends;
 * earlier entries are client-supplied. An IPv6 subscriber may hold a whole /56, so that is its key.
 */
export function getClientAddress(forwardedFor: string | undefined): string | undefined {
  const address = forwardedFor?.split(',').at(-1)?.trim();
  if (!address || !ipaddr.isValid(address)) return undefined;
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
