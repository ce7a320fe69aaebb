import { constants } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildRegion } from './buildRegion';
import { DEFAULT_REGION_DIRECTORY, isRegionComplete, SAMPLE_EXTRACT_PATH } from './regionDirectory';

const USAGE =
  'npm run region:build -- [FILE.osm.pbf] [--output DIRECTORY] [--name NAME] [--if-missing]';

function reportProgress(message: string): void {
  console.log(`[${process.uptime().toFixed(1).padStart(5)} s] ${message}`);
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string', default: DEFAULT_REGION_DIRECTORY },
      name: { type: 'string' },
      'if-missing': { type: 'boolean', default: false },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(`Usage: ${USAGE}`);
  if (positionals.length > 1)
    throw new Error(`expected one extract, received ${positionals.length}; usage: ${USAGE}`);
  if (values.name?.trim() === '') throw new Error('--name must not be empty');
  if (values.output === '') throw new Error('--output must not be empty');
  if (values['if-missing'] && isRegionComplete(values.output)) return;

  const region = await buildRegion({
    extractPath: path.resolve(positionals[0] ?? SAMPLE_EXTRACT_PATH),
    outputDirectory: values.output,
    name: values.name,
    isFallback: values['if-missing'] && positionals.length === 0,
    reportProgress,
  });
  reportProgress(`Built ${region.name} in ${values.output}`);
}

// An explicit exit runs the `exit` listener that removes the staging directory.
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.once(signal, () => process.exit(128 + constants.signals[signal]));
}

runCommand().catch((error: Error) => {
  console.error(`Region build failed: ${error.message}`);
  process.exitCode = 1;
});
