import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { getBundleOptions } from './bundleOptions';
import { DEFAULT_REGION_DIRECTORY } from '../region/regionDirectory';

const outputDirectory = path.join(__dirname, 'dist');

rmSync(outputDirectory, { recursive: true, force: true });
buildSync(
  getBundleOptions(path.join(__dirname, 'src/index.ts'), path.join(outputDirectory, 'index.js')),
);
cpSync(DEFAULT_REGION_DIRECTORY, path.join(outputDirectory, 'region'), {
  recursive: true,
  // The map tiles ship in the app.
  filter: (sourcePath) => !sourcePath.endsWith('.pmtiles'),
});
