import { createStore } from 'zustand/vanilla';

import { getMeetingFields, isPositionDue, type Share } from './share';
import type { ShareStore } from './ShareStore';
import { hasRefusalReason } from '../../domain/errors';
import { isAccurate, shouldComputeEta, type Position } from '../../domain/fix';
import type { Meeting } from '../../domain/meeting';
import { applyTimeout } from '../backend/applyTimeout';
import type { Backend } from '../backend/backend';
import { coalesceCalls } from '../backend/coalesceCalls';
import { isAccessLost } from '../backend/requestErrors';
import type { ServerClock } from '../backend/ServerClock';

export interface PublisherState {
  /** Why the last intent or fix did not get through; cleared by the next that does. */
  failure?: 'unreachable' | 'refused';
}

/**
 * Sends the user's intents, fixes and ETA requests for every meeting. It needs no UI and keeps
 * no timer between calls: whatever fails is retried by the next location callback.
 */
export class LocationPublisher {
  readonly store = createStore<PublisherState>(() => ({}));

  // Separate queues, so that a pause never waits for a fix, nor a fix for a route.
  private readonly sendIntents = this.createQueue((share) => this.sendIntent(share));
  private readonly sendFixes = this.createQueue((share, userId) => this.sendFix(share, userId));
  private readonly requestEtas = this.createQueue((share) => this.requestEta(share));

  constructor(
    private readonly backend: Backend,
    private readonly clock: ServerClock,
    private readonly shareStore: ShareStore,
  ) {}

  /** Takes effect on this phone at once; resolves after one attempt to tell the server. */
  async changeIntent(meeting: Meeting, intent: Share['intent']): Promise<void> {
    await this.shareStore.setIntent(meeting, intent);
    await this.sendPending();
  }

  /** `positions` is in the order of recording. */
  async publishPositions(positions: Position[]): Promise<void> {
    await Promise.all([this.clock.restored, this.shareStore.restored]);
    await this.shareStore.refreshShares(positions.findLast(isAccurate));
    await this.sendIntents();
    await this.sendFixes();
    await this.requestEtas();

    const { shares, pendingPosition } = this.shareStore.state;
    const isIdle = !pendingPosition && shares.every((share) => share.isSynced);
    if (isIdle && this.store.getState().failure === 'unreachable') this.setFailure(undefined);
  }

  sendPending(): Promise<void> {
    return this.publishPositions([]);
  }

  /** Applies a server-confirmed list of the user's meetings. */
  async applyMeetings(meetings: Meeting[], userId: string): Promise<void> {
    await Promise.all(
      this.shareStore.state.shares.map(async (share) => {
        const meeting = meetings.find(({ id }) => id === share.meetingId);
        if (meeting) {
          const startedAt = meeting.status === share.status ? share.startedAt : Date.now();
          await this.shareStore.updateShare(share, { ...getMeetingFields(meeting), startedAt });
        }
        const isListed = meeting?.shareIdByUserId[userId] === share.shareId;
        // The list may predate this phone's last request, so a mismatch is only a hint.
        if (share.intent === 'share' && share.isSynced && !isListed) {
          await this.verifyShare(share, userId);
        }
      }),
    );
  }

  private createQueue(
    processShare: (share: Share, userId: string) => Promise<void>,
  ): () => Promise<void> {
    return coalesceCalls(async () => {
      if (this.shareStore.state.shares.length === 0) return;
      // After a restart without UI, the stored credentials have yet to be loaded.
      const userId = await applyTimeout(this.backend.restoreUserId()).catch(() => undefined);
      if (userId === undefined) return this.setFailure('unreachable');
      await Promise.all(this.shareStore.state.shares.map((share) => processShare(share, userId)));
    });
  }

  private setFailure(failure: PublisherState['failure']): void {
    this.store.setState({ failure });
  }

  private async sendIntent(share: Share): Promise<void> {
    if (share.isSynced) return;
    const { meetingId, intent, changedAt } = share;
    const shareId = intent === 'share' ? share.shareId : null;
    try {
      await applyTimeout(
        intent === 'leave'
          ? this.backend.callFunction('leaveMeeting', { meetingId })
          : this.backend.callFunction('setSharing', { meetingId, shareId, changedAt }),
      );
      this.setFailure(undefined);
      await this.shareStore.updateShare(share, { isSynced: true });
    } catch (error) {
      if (isAccessLost(error)) await this.shareStore.removeShare(share);
      else this.setFailure('unreachable');
    }
  }

  private async sendFix(share: Share, userId: string): Promise<void> {
    const position = this.shareStore.state.pendingPosition;
    if (!share.isSynced || !position) return;
    if (!isPositionDue(share, position)) return;

    const { meetingId, shareId } = share;
    const recordedAt = this.clock.toServerTime(Math.min(position.recordedAt, Date.now()));
    try {
      await applyTimeout(
        this.backend.writeFix({ ...position, meetingId, userId, shareId, recordedAt }),
      );
      this.setFailure(undefined);
    } catch (error) {
      if (!isAccessLost(error)) return this.setFailure('unreachable');
      if (await this.verifyShare(share, userId)) {
        // With the share intact, the likely cause is a timestamp from a clock that has changed.
        this.setFailure('refused');
        await this.clock.measureOffset();
      }
    }
    // A refused fix counts too, so that the next attempt waits for the usual interval.
    await this.shareStore.updateShare(share, { publishedPosition: position });
  }

  private async requestEta(share: Share): Promise<void> {
    const { meetingId, publishedPosition, routedPosition, destination } = share;
    if (!publishedPosition || this.store.getState().failure) return;
    if (!shouldComputeEta(routedPosition, publishedPosition, destination)) return;
    try {
      const changes = await applyTimeout(this.backend.callFunction('computeEta', { meetingId }));
      await this.shareStore.updateShare(share, changes);
    } catch (error) {
      if (hasRefusalReason(error, 'unreachable')) return;
    }
    await this.shareStore.updateShare(share, { routedPosition: publishedPosition });
  }

  /** Asks the server whether `share` still stands, and drops it if not. */
  private async verifyShare(share: Share, userId: string): Promise<boolean> {
    const isRevoked = await applyTimeout(this.backend.fetchMeeting(share.meetingId)).then(
      (meeting) => meeting.shareIdByUserId[userId] !== share.shareId,
      isAccessLost,
    );
    if (isRevoked) await this.shareStore.removeShare(share);
    return !isRevoked;
  }
}
