import isEqual from 'fast-deep-equal';

import { isPositionQuery } from './backend/LiveData';
import type { Services } from './createServices';
import { refreshRemindersAfterPush } from './notifications/reminders';
import type { Share } from './sharing/share';

/** Catches up after a start, a reconnection or a return to the foreground. */
async function applyDeviceStatus(services: Services): Promise<void> {
  const { backend, status, clock, publisher, tracker, session } = services;
  const { isOnline, isForeground } = status.getState();
  // Left alone, the SDK can take many seconds to notice that its connection is dead or back.
  void backend.setListening(isOnline && isForeground);
  void tracker.refreshAccess();
  if (!isOnline || !session.state.userId) return;
  await publisher.sendPending();
  if (session.state.isSignOutPending) await session.finishSignOut();
  // Android may start a new process for each location callback; those use the stored offset.
  else if (isForeground) await clock.measureOffset();
}

/** The task's first callback can take a whole update interval; whichever is first is sent. */
async function publishFirstPosition({ device, publisher, shareStore }: Services): Promise<void> {
  if (!shareStore.isAwaitingFirstPosition()) return;
  const position = await device.location.getCurrentPosition().catch(() => undefined);
  if (position && shareStore.isAwaitingFirstPosition())
    await publisher.publishPositions([position]);
}

/** In the background, a share that stops being active is the only sign that its meeting is over. */
function eraseEndedPositions({ liveData, shareStore }: Services, previousShares: Share[]): void {
  for (const { meetingId, status } of previousShares) {
    if (status === 'active' && shareStore.findShare(meetingId)?.status !== 'active') {
      void liveData.eraseResults((name, id) => isPositionQuery(name) && id === meetingId);
    }
  }
}

/** Wires the parts that must work with no UI mounted. */
export async function connectServices(services: Services): Promise<void> {
  const { device, backend, status, clock, shareStore, publisher, tracker } = services;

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
    if (!status.getState().isForeground) eraseEndedPositions(services, previousState.shares);
  });
  tracker.store.subscribe(({ isTracking }, previousState) => {
    if (isTracking && !previousState.isTracking) void publishFirstPosition(services);
  });
  backend.subscribeToUserId(async (userId) => {
    const isNewSignIn = userId !== services.session.state.userId;
    await services.session.applyUserId(userId);
    if (!userId) return;
    await Promise.all([isNewSignIn && clock.measureOffset(), services.errorReporter.sendPending()]);
  });
  status.subscribe((current, previous) => {
    if (!isEqual(current, previous)) void applyDeviceStatus(services);
  });
  await shareStore.refreshShares();
  await applyDeviceStatus(services);
}
