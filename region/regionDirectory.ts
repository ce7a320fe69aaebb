import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { regionSchema } from '../domain/region';
import { PLACES_FILE_NAME } from '../functions/src/places/placeData';
import { ROUTING_DIRECTORY_NAME } from '../functions/src/routing/valhallaConfig';

export const DEFAULT_REGION_DIRECTORY = path.join(__dirname, 'dist');
export const SAMPLE_EXTRACT_PATH = path.join(__dirname, 'sample/montevideo.osm.pbf');
export const MAP_FILE_NAME = 'map.pmtiles';
export const REGION_FILE_NAME = 'region.json';

const ENTRY_NAMES = [MAP_FILE_NAME, REGION_FILE_NAME, PLACES_FILE_NAME, ROUTING_DIRECTORY_NAME];
const ROUTING_TILE_PATH = new RegExp(`^${ROUTING_DIRECTORY_NAME}(/\\d+)+(\\.gph)?$`);

const regionFileSchema = regionSchema.extend({ isFallback: z.boolean().optional() });

function readRegionFile(directory: string): z.infer<typeof regionFileSchema> | undefined {
  try {
    return regionFileSchema.parse(
      JSON.parse(readFileSync(path.join(directory, REGION_FILE_NAME), 'utf8')),
    );
  } catch {
    return undefined;
  }
}

export function isRegionComplete(directory: string): boolean {
  return (
    readRegionFile(directory) !== undefined &&
    ENTRY_NAMES.every((name) => existsSync(path.join(directory, name)))
  );
}

export function isRegionReleasable(directory: string): boolean {
  return isRegionComplete(directory) && readRegionFile(directory)?.isFallback === false;
}

function isRegionEntry(relativePath: string): boolean {
  return (
    ENTRY_NAMES.includes(relativePath) ||
    ROUTING_TILE_PATH.test(relativePath) ||
    path.basename(relativePath) === '.DS_Store'
  );
}

function assertReplaceable(directory: string): void {
  if (!existsSync(directory)) return;
  if (!statSync(directory).isDirectory())
    throw new Error(`output (${directory}) is not a directory`);
  if (readdirSync(directory).length === 0) return;
  if (
    !readRegionFile(directory) ||
    !readdirSync(directory, { recursive: true, encoding: 'utf8' }).every(isRegionEntry)
  ) {
    throw new Error(`output (${directory}) must be empty or hold only a previous region`);
  }
}

/** Runs `writeRegion` on a staging directory, which replaces `outputDirectory` only on success. */
export async function replaceRegionDirectory<Result>(
  outputDirectory: string,
  writeRegion: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const targetDirectory = existsSync(outputDirectory)
    ? realpathSync(outputDirectory)
    : path.resolve(outputDirectory);
  assertReplaceable(targetDirectory);
  mkdirSync(path.dirname(targetDirectory), { recursive: true });

  // A sibling of the target is on the same file system, so the renames below are atomic.
  const workDirectory = mkdtempSync(`${targetDirectory}.build-`);
  const removeWorkDirectory = (): void => rmSync(workDirectory, { recursive: true, force: true });
  process.once('exit', removeWorkDirectory);
  try {
    const stagingDirectory = path.join(workDirectory, 'next');
    mkdirSync(stagingDirectory);
    const result = await writeRegion(stagingDirectory);
    assertReplaceable(targetDirectory);
    if (existsSync(targetDirectory))
      renameSync(targetDirectory, path.join(workDirectory, 'previous'));
    renameSync(stagingDirectory, targetDirectory);
    return result;
  } finally {
    process.off('exit', removeWorkDirectory);
    removeWorkDirectory();
  }
}
