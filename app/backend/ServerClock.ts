import { z } from 'zod';

import { applyTimeout, BACKGROUND_REQUEST_TIMEOUT_MS } from './applyTimeout';
import type { Backend } from './backend';
import type { KeyValueStorage } from '../device/device';
import { PersistedStore } from '../storage/PersistedStore';

/** The device clock corrected by its last measured offset from the server's. */
export class ServerClock extends PersistedStore<{ offsetMs: number }> {
  constructor(
    storage: KeyValueStorage,
    private readonly backend: Backend,
  ) {
    super(storage, 'clock', z.object({ offsetMs: z.number() }), { offsetMs: 0 });
  }

  getNow(): number {
    return this.toServerTime(Date.now());
  }

  toServerTime(deviceTime: number): number {
    return deviceTime + this.state.offsetMs;
  }

  toDeviceTime(serverTime: number): number {
    return serverTime - this.state.offsetMs;
  }

  /** Keeps the previous offset when the server is unreachable. */
  async measureOffset(): Promise<void> {
    const sentAt = Date.now();
    const request = applyTimeout(this.backend.callFunction('getServerTime', {}));
    const response = await request.catch(() => undefined);
    const receivedAt = Date.now();
    const wasSuspended = receivedAt - sentAt > BACKGROUND_REQUEST_TIMEOUT_MS;
    // A cold start delays only the request, so the midpoint would put this clock in the future.
    if (response && !wasSuspended) await this.updateState({ offsetMs: response.now - receivedAt });
  }
}
