import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { bundlePage } from './bundlePage';

const outputDirectory = path.join(__dirname, 'dist');

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  path.join(outputDirectory, 'map-page.html'),
  bundlePage(path.join(__dirname, 'main.ts')),
);
