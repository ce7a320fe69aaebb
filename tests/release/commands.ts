import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../dev/launcher/emulatorProject';
import { APP_ENVIRONMENT } from '../support/productionSettings';

/** Copies `relativePaths` of the checkout to a directory that is removed after the suite. */
export function createTemporaryCopy(relativePaths: string[] = []) {
  const directory = mkdtempSync(path.join(tmpdir(), 'nearly-release-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  for (const relativePath of relativePaths) {
    cpSync(path.join(REPOSITORY_ROOT, relativePath), path.join(directory, relativePath), {
      recursive: true,
    });
  }
  return directory;
}

export function runCommand(cwd: string, [command, ...commandArguments]: string[], variables = {}) {
  const env = { ...process.env, NODE_ENV: 'production' as const, ...variables };
  return execFileSync(command!, commandArguments, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

export function runExpo(cwd: string, expoArguments: string[]) {
  runCommand(
    cwd,
    [process.execPath, require.resolve('expo/bin/cli'), ...expoArguments],
    APP_ENVIRONMENT,
  );
}
