import { execFile } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROUTING_DIRECTORY_NAME } from '../../functions/src/routing/valhallaConfig';
import { DRIVING_SPEEDS } from './drivingSpeeds';

const VALHALLA_COMMAND = path.join(__dirname, '../../node_modules/.bin/valhalla');

export async function buildRoutingTiles(
  extractPath: string,
  regionDirectory: string,
): Promise<void> {
  const speedsPath = path.join(regionDirectory, 'speeds.json');
  await writeFile(speedsPath, JSON.stringify(DRIVING_SPEEDS));
  const config = {
    logging: { type: '' },
    mjolnir: {
      tile_dir: path.join(regionDirectory, ROUTING_DIRECTORY_NAME),
      default_speeds_config: speedsPath,
      concurrency: 2,
      data_processing: { use_admin_db: true },
    },
  };
  await promisify(execFile)(VALHALLA_COMMAND, [
    'build_tiles',
    '--inline-config',
    JSON.stringify(config),
    extractPath,
  ]);
  await rm(speedsPath);
}
