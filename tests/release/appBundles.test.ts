import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryCopy, runExpo } from './commands';
import { REPOSITORY_ROOT } from '../../dev/launcher/emulatorProject';

const outputDirectory = createTemporaryCopy();

function readJson(...segments: string[]) {
  return JSON.parse(readFileSync(path.join(outputDirectory, ...segments), 'utf8'));
}

beforeAll(() => {
  // The Hermes compiler is not published for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const bytecodeOptions = hasHermesCompiler ? [] : ['--no-bytecode'];
  runExpo(REPOSITORY_ROOT, [
    'export',
    ...bytecodeOptions,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});

describe.each(['ios', 'android'])('the %s export', (platform) => {
  test('has the app and nothing from dev/, tests/ or functions/', () => {
    const bundleDirectory = `_expo/static/js/${platform}`;
    const mapName = readdirSync(path.join(outputDirectory, bundleDirectory)).find((name) =>
      name.endsWith('.map'),
    );
    const sources: string[] = readJson(bundleDirectory, mapName!).sources;
    const ownSources = sources.filter((source) => !source.includes('node_modules'));

    expect(ownSources).toContain('/app/device/expoLocation.ts');
    expect(ownSources.filter((source) => /^\/(dev|tests|functions)\//.test(source))).toEqual([]);
  });

  test('ships the map page and the tiles', () => {
    const assets: { ext: string }[] = readJson('metadata.json').fileMetadata[platform].assets;

    expect(assets.map(({ ext }) => ext)).toEqual(expect.arrayContaining(['html', 'pmtiles']));
  });
});
