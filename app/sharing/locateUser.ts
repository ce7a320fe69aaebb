import { RefusalError } from '../../domain/errors';
import { isAccurate } from '../../domain/fix';
import { pickCoordinates, type Coordinates } from '../../domain/geo';
import { applyTimeout } from '../backend/applyTimeout';
import type { Services } from '../createServices';
import { canPrompt } from '../device/permission';

/** Reads the user's exact position once, prompting for permission if necessary. */
export async function locateUser({ device, tracker }: Services): Promise<Coordinates> {
  if (canPrompt(tracker.store.getState().access)) await tracker.requestPermission();
  const { access } = tracker.store.getState();
  if (access !== 'granted') {
    throw new RefusalError('location-not-permitted', `access (${access}) must be granted`);
  }
  const position = await applyTimeout(device.location.getCurrentPosition()).catch(() => undefined);
  if (!position || !isAccurate(position)) {
    throw new RefusalError('position-unavailable', `accuracyM is ${position?.accuracyM}`);
  }
  return pickCoordinates(position);
}
