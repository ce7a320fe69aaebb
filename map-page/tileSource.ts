import { toByteArray } from 'base64-js';
import type { Source } from 'pmtiles';

import { sendToApp, subscribeToApp } from './bridge';

/** Reads the tile archive through the app, because the page has no network or file access. */
export function createAppTileSource(): Source {
  const resolverByRequestId = new Map<number, (base64: string) => void>();
  let lastRequestId = 0;

  subscribeToApp((message) => {
    if (message.type !== 'archiveBytes') return;
    resolverByRequestId.get(message.requestId)?.(message.base64);
    resolverByRequestId.delete(message.requestId);
  });

  return {
    getKey: () => 'region',
    async getBytes(offset, length) {
      const base64 = await new Promise<string>((resolve) => {
        lastRequestId += 1;
        resolverByRequestId.set(lastRequestId, resolve);
        sendToApp({ type: 'readArchive', requestId: lastRequestId, offset, length });
      });
      return { data: toByteArray(base64).buffer as ArrayBuffer };
    },
  };
}
