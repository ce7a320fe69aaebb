import { z } from 'zod';

import { hasRefusalReason } from '../../domain/errors';
import { applyTimeout } from '../backend/applyTimeout';
import type { Backend } from '../backend/backend';
import { coalesceCalls } from '../backend/coalesceCalls';
import { isAccessLost } from '../backend/requestErrors';
import type { KeyValueStorage } from '../device/device';
import type { LocationPublisher } from '../sharing/LocationPublisher';
import type { ShareStore } from '../sharing/ShareStore';
import { PersistedStore } from '../storage/PersistedStore';

const sessionSchema = z.object({
  /** Stored here too, because Firebase Auth waits for the network before it reports a user. */
  userId: z.string().optional(),
  /** The user is signed out on this phone; the credentials remain only to tell the server. */
  isSignOutPending: z.boolean(),
});

interface SessionDependencies {
  storage: KeyValueStorage;
  backend: Backend;
  shareStore: ShareStore;
  publisher: LocationPublisher;
  eraseAccountData: () => Promise<unknown>;
}

export class Session extends PersistedStore<z.infer<typeof sessionSchema>> {
  /** Sends what a sign-out still owes the server, then drops the credentials. */
  readonly finishSignOut = coalesceCalls(async () => {
    const { backend, publisher, shareStore } = this.dependencies;
    if (!this.state.isSignOutPending) return;
    await publisher.sendPending();
    if (shareStore.state.shares.some((share) => !share.isSynced)) return;

    const request = applyTimeout(backend.callFunction('setPushToken', { pushToken: null }));
    if (await request.then(() => true, isAccessLost)) await this.dropCredentials();
  });

  constructor(private readonly dependencies: SessionDependencies) {
    super(dependencies.storage, 'session', sessionSchema, { isSignOutPending: false });
  }

  /** Follows the backend's user. The previous user's data never outlives a change. */
  async applyUserId(userId: string | undefined): Promise<void> {
    if (userId !== undefined && userId === this.state.userId) return;
    const hadUser = this.state.userId !== undefined;
    await Promise.all([
      this.dependencies.shareStore.resetState(),
      this.updateState({ userId, isSignOutPending: false }),
    ]);
    if (hadUser) await this.dependencies.eraseAccountData();
  }

  async signIn(customToken: string): Promise<void> {
    await this.finishSignOut();
    if (this.state.userId) await this.dropCredentials();
    await this.dependencies.backend.signIn(customToken);
  }

  /** Stops sharing and hides the account at once, with or without a connection. */
  async signOut(): Promise<void> {
    await this.dependencies.shareStore.pauseAll();
    await this.updateState({ isSignOutPending: true });
    await this.dependencies.eraseAccountData();
    void this.finishSignOut();
  }

  async deleteAccount(): Promise<void> {
    await this.dependencies.backend.callFunction('deleteAccount', {}).catch((error: unknown) => {
      // An earlier attempt succeeded, but its response was lost.
      if (!hasRefusalReason(error, 'account-deleted')) throw error;
    });
    await this.dropCredentials();
  }

  async dropCredentials(): Promise<void> {
    await this.dependencies.backend.signOut();
    await this.applyUserId(undefined);
  }
}
