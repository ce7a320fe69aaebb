import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { LOOPBACK_HOST, TEST_PORTS } from '../dev/emulatorSettings';
import { startEmulators } from '../dev/launcher/emulators';
import { ensureSampleRegion } from '../region/ensureSampleRegion';

async function main(): Promise<void> {
  const { stopEmulators } = await startEmulators(
    { host: LOOPBACK_HOST, ports: TEST_PORTS },
    ensureSampleRegion(),
  );
  const jestArguments = [
    '--config',
    path.join(__dirname, 'jest.config.js'),
    ...process.argv.slice(2),
  ];
  const jestProcess = spawn(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...jestArguments],
    { stdio: 'inherit' },
  );
  const [exitCode] = await once(jestProcess, 'exit');
  await stopEmulators();
  process.exit(exitCode ?? 1);
}

void main();
