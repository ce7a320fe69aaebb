import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { connectAdminApp } from './adminApp';
import { REPOSITORY_ROOT } from './emulatorProject';
import { startEmulators } from './emulators';
import { SECOND_MS } from '../../domain/time';
import { advanceMeetings } from '../../functions/src/schedule/advanceMeetings';
import { sweepExpiredData } from '../../functions/src/schedule/sweepExpiredData';
import { DEFAULT_REGION_DIRECTORY } from '../../region/regionDirectory';
import { DEV_PORTS } from '../emulatorSettings';
import { createDevContext } from '../functions/devContext';

const SCHEDULE_INTERVAL_MS = 5 * SECOND_MS;

/** The emulator does not fire scheduled functions. */
async function runSchedules(): Promise<void> {
  const context = createDevContext(DEFAULT_REGION_DIRECTORY);
  for (;;) {
    await setTimeout(SCHEDULE_INTERVAL_MS);
    await advanceMeetings(context, Date.now()).catch(console.error);
    await sweepExpiredData(context, Date.now()).catch(console.error);
  }
}

export async function startDevBackend(host: string): Promise<void> {
  console.log('Starting the Firebase emulators…');
  const { logPath, watchFunctions } = await startEmulators(
    { host, ports: DEV_PORTS },
    DEFAULT_REGION_DIRECTORY,
  );
  await watchFunctions();
  connectAdminApp(DEV_PORTS);
  void runSchedules();
  const { auth, firestore, functions } = DEV_PORTS;
  console.log(`All emulators ready: Auth ${auth}, Firestore ${firestore}, Functions ${functions}.`);
  console.log(`Their log is ${path.relative(REPOSITORY_ROOT, logPath)}.`);
}
