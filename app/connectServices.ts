import isEqual from 'fast-deep-equal';

import { isPositionQuery } from './backend/LiveData';
import type { Services } from './createServices';
import { refreshRemindersAfterPush } from './notifications/reminders';

/** Catches up after a start, a reconnection or a return to the foreground. */
async function applyDeviceStatus(services: Services): Promise<void> {
  const { backend, status, clock, publisher, tracker, session } = services;
  const { isOnline, isForeground } = status.getState();
  // Left alone, the SDK can take many seconds to notice that its connection is dead or back.
  void backend.setListening(isOnline && isForeground);
  void tracker.refreshAccess();
  if (!isOnline || !session.state.userId) return;
  await publisher.sendPending();
  await (session.state.isSignOutPending ? session.finishSignOut() : clock.measureOffset());
}

/** The task's first callback can take a whole update interval; whichever is first is sent. */
async function publishFirstPosition({ device, publisher, shareStore }: Services): Promise<void> {
  if (!shareStore.isAwaitingFirstPosition()) return;
  const position = await device.location.getCurrentPosition().catch(() => undefined);
  if (position && shareStore.isAwaitingFirstPosition())
    await publisher.publishPositions([position]);
}

/** Wires the parts that must work with no UI mounted. */
export async function connectServices(services: Services): Promise<void> {
  const { device, backend, status, clock, liveData, shareStore, publisher, tracker } = services;

  device.location.setTrackingHandler(async (positions) => {
    tracker.observePositions(positions);
    await publisher.publishPositions(positions);
    await tracker.reconcileTracking();
  });
  device.notifications.setPushHandler(() => refreshRemindersAfterPush(services));
  device.status.observeStatus((change) => status.setState(change));
  await services.restored;

  shareStore.store.subscribe((_state, previousState) => {
    void tracker.reconcileTracking();
    // In the background, a dropped share is the only sign that a meeting is over.
    const droppedIds = previousState.shares
      .map(({ meetingId }) => meetingId)
      .filter((meetingId) => !shareStore.findShare(meetingId));
    if (droppedIds.length > 0 && !status.getState().isForeground) {
      void liveData.eraseResults((name, id) => isPositionQuery(name) && droppedIds.includes(id));
    }
  });
  tracker.store.subscribe(({ isTracking }, previousState) => {
    if (isTracking && !previousState.isTracking) void publishFirstPosition(services);
  });
  backend.subscribeToUserId(async (userId) => {
    await services.session.applyUserId(userId);
    if (userId) await Promise.all([clock.measureOffset(), services.errorReporter.sendPending()]);
  });
  status.subscribe((current, previous) => {
    if (!isEqual(current, previous)) void applyDeviceStatus(services);
  });
  await shareStore.refreshShares();
  await applyDeviceStatus(services);
}
