import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import {
  applyExpiry,
  getMeetingFields,
  isPositionDue,
  isShareLive,
  shareSchema,
  type Share,
} from './share';
import { positionSchema, type Position } from '../../domain/fix';
import type { Meeting } from '../../domain/meeting';
import type { ServerClock } from '../backend/ServerClock';
import type { Device } from '../device/device';
import { PersistedStore } from '../storage/PersistedStore';

const shareStateSchema = z.object({
  shares: z.array(shareSchema),
  /** Joined or created on this phone; sharing starts once location is permitted. */
  requestedMeetingIds: z.array(z.string()),
  /** The requests that were waiting at the last location prompt. */
  promptedMeetingIds: z.array(z.string()).optional(),
  /** The newest position that some meeting has yet to receive. */
  pendingPosition: positionSchema.optional(),
});
type ShareState = z.infer<typeof shareStateSchema>;

/** The desired sharing state. Changes apply at once and need no connection. */
export class ShareStore extends PersistedStore<ShareState> {
  constructor(
    private readonly device: Pick<Device, 'storage' | 'generateId'>,
    private readonly clock: ServerClock,
  ) {
    super(device.storage, 'sharing', shareStateSchema, { shares: [], requestedMeetingIds: [] });
  }

  findShare(meetingId: string): Share | undefined {
    return this.state.shares.find((share) => share.meetingId === meetingId);
  }

  findLiveShare(): Share | undefined {
    return this.state.shares.find((share) => isShareLive(share, this.clock.getNow()));
  }

  isAwaitingFirstPosition(): boolean {
    const { pendingPosition, shares } = this.state;
    return !pendingPosition && shares.every((share) => !share.publishedPosition);
  }

  setRequested(meetingId: string, isRequested: boolean): Promise<void> {
    const otherIds = this.state.requestedMeetingIds.filter((id) => id !== meetingId);
    return this.updateState({
      requestedMeetingIds: isRequested ? [...otherIds, meetingId] : otherIds,
    });
  }

  async setIntent(meeting: Meeting, intent: Share['intent']): Promise<void> {
    const previousShare = this.findShare(meeting.id);
    const share = { ...getMeetingFields(meeting), ...this.createIntent(intent, previousShare) };
    await Promise.all([
      this.saveShares([...this.state.shares.filter((other) => other !== previousShare), share]),
      this.setRequested(meeting.id, false),
    ]);
  }

  async pauseAll(): Promise<void> {
    const shares = this.state.shares.map((share) =>
      share.intent === 'share' ? { ...share, ...this.createIntent('pause', share) } : share,
    );
    await Promise.all([this.saveShares(shares), this.updateState({ requestedMeetingIds: [] })]);
  }

  /** Does nothing if the user has changed their intent since `share` was read. */
  updateShare(share: Share, changes: Partial<Share>): Promise<void> {
    return this.saveShares(
      this.state.shares.map((stored) =>
        isSameIntent(stored, share) ? { ...stored, ...changes } : stored,
      ),
    );
  }

  /** Does nothing if the user has changed their intent since `share` was read. */
  removeShare(share: Share): Promise<void> {
    return this.saveShares(this.state.shares.filter((stored) => !isSameIntent(stored, share)));
  }

  /** Deactivates expired shares, and makes `position` the pending one if a meeting needs it. */
  refreshShares(position?: Position): Promise<void> {
    // After the device clock is set back, a start in the future would block every position.
    const shares = this.state.shares.map((share) => ({
      ...share,
      startedAt: Math.min(share.startedAt, Date.now()),
    }));
    return this.saveShares(shares, position);
  }

  private createIntent(
    intent: Share['intent'],
    previousShare: Share | undefined,
  ): Omit<Share, keyof ReturnType<typeof getMeetingFields>> {
    const retainedShareId = intent === 'share' ? undefined : previousShare?.shareId;
    return {
      intent,
      isSynced: false,
      shareId: retainedShareId ?? this.device.generateId(),
      changedAt: Math.max(this.clock.getNow(), (previousShare?.changedAt ?? 0) + 1),
      startedAt: Date.now(),
      publishedPosition: undefined,
      routedPosition: undefined,
    };
  }

  /** Never keeps a position that no meeting needs. */
  private async saveShares(
    candidates: Share[],
    position = this.state.pendingPosition,
  ): Promise<void> {
    const shares = candidates.flatMap((share) => applyExpiry(share, this.clock.getNow()) ?? []);
    const isNeeded = position && shares.some((share) => isPositionDue(share, position));
    const pendingPosition = isNeeded ? position : undefined;
    if (isEqual(shares, this.state.shares) && pendingPosition === this.state.pendingPosition)
      return;
    await this.updateState({ shares, pendingPosition });
  }
}

function isSameIntent(first: Share, second: Share): boolean {
  return first.meetingId === second.meetingId && first.changedAt === second.changedAt;
}
