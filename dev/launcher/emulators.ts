import '../functions/disableMetadataProbe';

import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import * as esbuild from 'esbuild';

import { getBundleOptions } from '../../functions/bundleOptions';
import { LOOPBACK_HOST, PROJECT_ID, type EmulatorAddress } from '../emulatorSettings';
import { REPOSITORY_ROOT, writeEmulatorProject } from './emulatorProject';

interface RunningEmulators {
  logPath: string;
  /** Rebuilds the functions whenever their source changes. */
  watchFunctions: () => Promise<void>;
  stopEmulators: () => Promise<void>;
}

/** Fails before the project directory of a running instance is overwritten. */
async function assertPortFree(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch(() => {
    throw new Error(`port ${port} is in use; stop the other process first`);
  });
  server.close();
}

function waitUntilReady(firebaseProcess: ChildProcessWithoutNullStreams): Promise<void> {
  return new Promise((resolve, reject) => {
    let output = '';
    function readChunk(chunk: Buffer): void {
      output += chunk;
      if (output.includes('Failed to load function')) firebaseProcess.kill('SIGINT');
      else if (output.includes('All emulators ready')) {
        firebaseProcess.stdout.off('data', readChunk);
        resolve();
      }
    }
    firebaseProcess.stdout.on('data', readChunk);
    firebaseProcess.on('error', () =>
      reject(new Error('the Firebase CLI (firebase) is not on PATH')),
    );
    firebaseProcess.on('close', () => reject(new Error(`the emulators did not start:\n${output}`)));
  });
}

/** Starts Auth, Firestore and the dev functions. */
export async function startEmulators(
  address: EmulatorAddress,
  regionDirectory: string,
  entryPath = path.join(REPOSITORY_ROOT, 'dev/functions/index.ts'),
): Promise<RunningEmulators> {
  await assertPortFree(address.ports.firestore);
  const directory = writeEmulatorProject(address, regionDirectory);
  const bundler = await esbuild.context(
    getBundleOptions(entryPath, path.join(directory, 'functions/index.js')),
  );
  await bundler.rebuild();

  const firebaseProcess = spawn(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    // In its own process group it gets one interrupt, from here. A second would orphan Firestore.
    { cwd: directory, detached: true, env: { ...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: '120' } },
  );
  const hasClosed = new Promise((resolve) => firebaseProcess.on('close', resolve));
  const logPath = path.join(directory, 'emulators.log');
  const logStream = createWriteStream(logPath);
  firebaseProcess.stdout.pipe(logStream, { end: false });
  firebaseProcess.stderr.pipe(logStream, { end: false });

  function interruptProcess(): void {
    if (!firebaseProcess.killed) firebaseProcess.kill('SIGINT');
  }
  async function stopEmulators(): Promise<void> {
    interruptProcess();
    await Promise.allSettled([hasClosed, bundler.dispose()]);
  }
  process.on('exit', interruptProcess);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      interruptProcess();
      void hasClosed.then(() => process.exit(130));
    });
  }

  await waitUntilReady(firebaseProcess);
  return { logPath, watchFunctions: () => bundler.watch(), stopEmulators };
}
