import { execFileSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { HOUR_MS } from '../domain/time';

const CACHE_DIRECTORY = path.join(__dirname, 'dist.sample');
/** The directories whose files determine the result of a build. */
const INPUT_DIRECTORIES = [
  '.',
  'osm',
  'places',
  'routing',
  'sample',
  'tiles',
  '../domain',
  '../functions/src/places',
];

function hashBuildInputs(): string {
  const hash = createHash('sha256');
  for (const directory of INPUT_DIRECTORIES.map((name) => path.join(__dirname, name))) {
    const fileNames = readdirSync(directory).filter((name) => /(?<!\.test)\.(ts|pbf)$/.test(name));
    for (const fileName of fileNames.sort())
      hash.update(readFileSync(path.join(directory, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Spares recent builds, which a concurrent test run can still be reading. */
function removeOutdatedBuilds(): void {
  for (const name of readdirSync(CACHE_DIRECTORY)) {
    const directory = path.join(CACHE_DIRECTORY, name);
    const stats = statSync(directory, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > HOUR_MS)
      rmSync(directory, { recursive: true, force: true });
  }
}

/**
 * Returns the directory of a cached build of the sample, whatever region/dist holds. Concurrent
 * callers each build into a private directory, and the first rename wins.
 */
export function ensureSampleRegion(): string {
  const regionDirectory = path.join(CACHE_DIRECTORY, hashBuildInputs());
  if (existsSync(regionDirectory)) return regionDirectory;

  const outputDirectory = path.join(CACHE_DIRECTORY, randomUUID());
  execFileSync(
    process.execPath,
    ['--import', 'tsx', 'buildRegionCommand.ts', '--output', outputDirectory],
    { cwd: __dirname },
  );
  try {
    renameSync(outputDirectory, regionDirectory);
  } catch (error) {
    rmSync(outputDirectory, { recursive: true });
    if (!existsSync(regionDirectory)) throw error;
  }
  removeOutdatedBuilds();
  return regionDirectory;
}
