import { createHmac } from 'node:crypto';

import type { ServerContext } from './context';

/** Phone numbers and codes are few enough to enumerate, so an unkeyed hash would not hide them. */
export function computeKeyedHash(context: ServerContext, ...parts: (string | number)[]): string {
  return createHmac('sha256', context.settings.HASH_SECRET)
    .update(JSON.stringify(parts))
    .digest('hex');
}
