import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { startDemo } from '../demo/startDemo';
import { DEV_PORTS, LOOPBACK_HOST } from '../emulatorSettings';
import { startDevBackend } from './devBackend';
import { REPOSITORY_ROOT } from './emulatorProject';

function startExpo(isLan: boolean): void {
  const hostOption = isLan ? '--lan' : '--localhost';
  const expoProcess = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--dev-client',
      hostOption,
      '--port',
      String(DEV_PORTS.web),
    ],
    { cwd: REPOSITORY_ROOT, stdio: 'inherit' },
  );
  // In a terminal, Expo takes over the keyboard and receives Ctrl-C first.
  expoProcess.on('exit', () => process.kill(process.pid, 'SIGINT'));
  process.on('exit', () => expoProcess.kill());
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  await startDevBackend(values.lan ? '0.0.0.0' : LOOPBACK_HOST);
  console.log('Seeding the demo…');
  await startDemo({ host: LOOPBACK_HOST, ports: DEV_PORTS });
  console.log(`\nOpen Nearly at http://localhost:${DEV_PORTS.web} and tap a test login.\n`);
  startExpo(values.lan);
}

void main();
