import { execFile, type ExecFileException } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { encodeCountryExtract } from './country';
import { DRIVING_SPEEDS } from './drivingSpeeds';
import { normalizeText } from '../../domain/text';
import { ROUTING_DIRECTORY_NAME } from '../../functions/src/routing/valhallaConfig';

const VALHALLA_PATH = path.join(__dirname, '../../node_modules/.bin/valhalla');
/** Valhalla's memory grows with its threads, and it defaults to one per core. */
const THREAD_COUNT = 2;

const runCommand = promisify(execFile);

async function runValhalla(command: string, config: object, extractPath: string): Promise<void> {
  // The package's launcher exits with 0 when a signal kills the program, which would hide a crash.
  const { stdout: binaryDirectory } = await runCommand(VALHALLA_PATH, ['print_bin_path']);
  const binaryPath = path.join(binaryDirectory.trim(), `valhalla_${command}`);
  await runCommand(binaryPath, ['--inline-config', JSON.stringify(config), extractPath]).catch(
    (cause: ExecFileException) => {
      const detail = normalizeText(cause.stderr ?? '');
      throw new Error(`valhalla ${command} ended with ${cause.signal ?? cause.code}: ${detail}`, {
        cause,
      });
    },
  );
}

export async function buildRoutingTiles(
  extractPath: string,
  regionDirectory: string,
  countryCode: string | undefined,
): Promise<void> {
  const inputDirectory = await mkdtemp(path.join(regionDirectory, 'valhalla-'));
  const mjolnir = {
    tile_dir: path.join(regionDirectory, ROUTING_DIRECTORY_NAME),
    admin: path.join(inputDirectory, 'admin.sqlite'),
    default_speeds_config: path.join(inputDirectory, 'speeds.json'),
    concurrency: THREAD_COUNT,
    // An initial capacity; the default is sized for the whole planet.
    id_table_size: 1_000_000,
    data_processing: { use_admin_db: true },
  };
  const config = { logging: { type: '' }, mjolnir };

  if (countryCode) {
    const countryPath = path.join(inputDirectory, 'country.osm.pbf');
    await writeFile(countryPath, encodeCountryExtract(countryCode));
    await runValhalla('build_admins', config, countryPath);
  }
  await writeFile(mjolnir.default_speeds_config, JSON.stringify(DRIVING_SPEEDS));
  await runValhalla('build_tiles', config, extractPath);
  await rm(inputDirectory, { recursive: true });
}
