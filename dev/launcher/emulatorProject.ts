import { mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import functionsPackage from '../../functions/package.json';
import type { EmulatorAddress } from '../emulatorSettings';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');

function createFirebaseConfig({ host, ports }: EmulatorAddress): object {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Writes a Firebase project for one set of ports under dev/dist and returns its directory. */
export function writeEmulatorProject(address: EmulatorAddress, regionDirectory: string): string {
  const directory = path.join(REPOSITORY_ROOT, `dev/dist/emulators-${address.ports.hub}`);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(path.join(directory, 'functions'), { recursive: true });

  symlinkSync(
    path.join(REPOSITORY_ROOT, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
  symlinkSync(regionDirectory, path.join(directory, 'region'));
  writeFileSync(
    path.join(directory, 'firebase.json'),
    JSON.stringify(createFirebaseConfig(address)),
  );
  writeFileSync(
    path.join(directory, 'functions/package.json'),
    JSON.stringify({ main: 'index.js', dependencies: functionsPackage.dependencies }),
  );
  return directory;
}
