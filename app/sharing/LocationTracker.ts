import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ShareStore } from './ShareStore';
import { isAccurate, type Position } from '../../domain/fix';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { coalesceCalls } from '../backend/coalesceCalls';
import type { DeviceStatus, LocationAccess, LocationService } from '../device/device';

const INACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS;
const WEAK_SIGNAL_TIMEOUT_MS = 30 * SECOND_MS;

export interface TrackerState {
  /** `undefined` until it has been read. */
  access?: LocationAccess;
  isTracking: boolean;
  /** `weak`: positions are too inaccurate to publish. `none`: no positions arrive despite a restart. */
  signal: 'good' | 'weak' | 'none';
}

/** Runs the one location subscription exactly while some meeting needs it. */
export class LocationTracker {
  readonly store = createStore<TrackerState>(() => ({ isTracking: false, signal: 'good' }));
  readonly reconcileTracking = coalesceCalls(() => this.applyDesiredState());

  private lastActivityAt = 0;
  private lastAccurateAt = 0;
  private hasPositionSinceStart = true;
  // A registration left by the previous process may have lost its foreground service.
  private isRestartDue = true;

  constructor(
    private readonly location: LocationService,
    private readonly status: StoreApi<DeviceStatus>,
    private readonly shareStore: ShareStore,
  ) {}

  async refreshAccess(): Promise<void> {
    this.store.setState({ access: await this.location.getAccess() });
    await this.reconcileTracking();
  }

  async requestPermission(): Promise<void> {
    await this.location.requestPermission();
    await this.refreshAccess();
  }

  /** Takes effect now, or on the next return to the foreground. */
  restartTracking(): Promise<void> {
    this.isRestartDue = true;
    this.hasPositionSinceStart = true;
    return this.reconcileTracking();
  }

  observePositions(positions: Position[]): void {
    if (positions.length === 0) return;
    this.hasPositionSinceStart = true;
    this.lastActivityAt = Date.now();
    if (positions.some(isAccurate)) this.lastAccurateAt = Date.now();
    const isWeak = Date.now() - this.lastAccurateAt >= WEAK_SIGNAL_TIMEOUT_MS;
    this.store.setState({ signal: isWeak ? 'weak' : 'good' });
  }

  private async applyDesiredState(): Promise<void> {
    await this.shareStore.restored;
    try {
      const isRegistered = await this.location.isTracking();
      const { isForeground } = this.status.getState();
      const { access } = this.store.getState();
      // Tracking that stops in the background cannot start again there, so lost access waits.
      const isAccessMissing = isForeground && access !== undefined && access !== 'granted';
      const isInactive = Date.now() - this.lastActivityAt >= INACTIVITY_TIMEOUT_MS;

      if (!this.shareStore.findLiveShare() || isAccessMissing) {
        if (isRegistered) await this.location.stopTracking();
        this.hasPositionSinceStart = true;
        this.store.setState({ isTracking: false, signal: 'good' });
      } else if (
        isForeground &&
        access === 'granted' &&
        (!isRegistered || isInactive || this.isRestartDue)
      ) {
        if (isRegistered) await this.location.stopTracking();
        await this.startTracking();
      } else {
        this.store.setState({ isTracking: isRegistered });
      }
    } catch {
      // The next callback or foreground check tries again.
      this.store.setState({ isTracking: false, signal: 'none' });
    }
  }

  private async startTracking(): Promise<void> {
    await this.location.startTracking();
    this.store.setState({
      isTracking: true,
      signal: this.hasPositionSinceStart ? 'good' : 'none',
    });
    this.isRestartDue = false;
    this.hasPositionSinceStart = false;
    this.lastActivityAt = Date.now();
    this.lastAccurateAt = Date.now();
  }
}
