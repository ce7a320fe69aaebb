import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { TEST_ADDRESS } from './browser';
import { REPOSITORY_ROOT } from '../../../dev/launcher/emulatorProject';
import { startEmulators } from '../../../dev/launcher/emulators';
import { warmUpFunctions } from '../../../dev/launcher/warmUpFunctions';
import { callableSchemas } from '../../../domain/callables';
import { ensureSampleRegion } from '../../../region/ensureSampleRegion';

/** Serves an optimized web build of the dev entry against fresh emulators; returns how to stop. */
export async function startTestServer(functionsEntryPath?: string) {
  const { host, ports } = TEST_ADDRESS;
  const exportArguments = ['export', '--platform', 'web', '--output-dir', 'dist/web', 'dev'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: REPOSITORY_ROOT,
  });

  const { stopEmulators } = await startEmulators(
    TEST_ADDRESS,
    ensureSampleRegion(),
    functionsEntryPath,
  );
  await warmUpFunctions(ports, Object.keys(callableSchemas));
  const serveFiles = sirv(path.join(REPOSITORY_ROOT, 'dev/dist/web'), { single: true, dev: true });
  const server = createServer(serveFiles).listen(ports.web, host);

  return async () => {
    server.close();
    await stopEmulators();
  };
}
