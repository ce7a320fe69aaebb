import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodeExtract } from './osm/encodeExtract';
import { MAX_EXTRACT_BYTES } from './osm/extractFile';
import { isRegionComplete, isRegionReleasable, REGION_FILE_NAME } from './regionDirectory';
import { createCornerNodes, createNode, createWay } from './testElements';
import { loadRouter } from '../functions/src/routing/router';

/** Two Dutch streets, connected only by a cycleway. */
const ELEMENTS = [
  ...createCornerNodes(1, 10, 20),
  createNode(5, 15, 15, { place: 'village', name: 'Dorp', 'addr:country': 'NL' }),
  createWay(1, [1, 2], { highway: 'residential', name: 'Zuidstraat' }),
  createWay(2, [2, 3], { highway: 'cycleway' }),
  createWay(3, [3, 4], { highway: 'residential', name: 'Noordstraat' }),
];
const EXTRACT = encodeExtract(ELEMENTS);

const testDirectory = mkdtempSync(path.join(tmpdir(), 'nearly-region-'));
const extractPath = path.join(testDirectory, 'extract.osm.pbf');
const builtDirectory = path.join(testDirectory, 'built');
const outputDirectory = path.join(testDirectory, 'output');

function runCommand(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'buildRegionCommand.ts', '--output', outputDirectory, ...commandArguments],
    { cwd: __dirname, encoding: 'utf8' },
  );
}

function runBuild(...extraArguments: string[]) {
  return runCommand(extractPath, ...extraArguments);
}

function readRegionName() {
  return JSON.parse(readFileSync(path.join(outputDirectory, REGION_FILE_NAME), 'utf8')).name;
}

function listEntries() {
  return readdirSync(testDirectory, { recursive: true, encoding: 'utf8' }).map((name) => {
    const { size, mtimeMs } = statSync(path.join(testDirectory, name));
    return { name, size, mtimeMs };
  });
}

/** The build must print one line, exit with 1, and add, change or remove no file. */
function expectRefusal(expectedMessage: string) {
  const expectedEntries = listEntries();

  const { status, stderr } = runBuild();

  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedMessage)]);
  expect(status).toBe(1);
  expect(listEntries()).toEqual(expectedEntries);
}

beforeAll(() => {
  writeFileSync(extractPath, EXTRACT);
  expect(runBuild('--output', builtDirectory)).toMatchObject({ status: 0, stderr: '' });
});

beforeEach(() => {
  writeFileSync(extractPath, EXTRACT);
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(builtDirectory, outputDirectory, { recursive: true });
});

afterAll(() => rmSync(testDirectory, { recursive: true }));

test('names the region after its main settlement', () => {
  expect(readRegionName()).toBe('Dorp');
});

test('replaces a previous region, under the name given by --name', () => {
  runBuild('--name', 'Polder');

  expect(readRegionName()).toBe('Polder');
});

test('applies the access rules of the country, which let pedestrians use a cycleway', async () => {
  const router = await loadRouter(outputDirectory);

  const route = await router.computeRoute(
    { lat: 0.01, lon: 0.011 },
    { lat: 0.02, lon: 0.011 },
    'walk',
  );

  expect(route.distanceM).toBeCloseTo(3_115, -2);
});

test('--if-missing keeps a complete region', () => {
  expect(runBuild('--if-missing', '--name', 'Polder').status).toBe(0);
  expect(readRegionName()).toBe('Dorp');
});

test('--if-missing rebuilds an incomplete region', () => {
  rmSync(path.join(outputDirectory, 'map.pmtiles'));

  runBuild('--if-missing');

  expect(isRegionComplete(outputDirectory)).toBe(true);
});

test('a region built from an extract can be released', () => {
  expect(isRegionReleasable(outputDirectory)).toBe(true);
});

test('the sample that --if-missing falls back to cannot be released', () => {
  rmSync(outputDirectory, { recursive: true });

  runCommand('--if-missing');

  expect([isRegionComplete(outputDirectory), isRegionReleasable(outputDirectory)]).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['is empty', '', 'is empty'],
  ['is XML', '<?xml version="1.0"?><osm version="0.6"></osm>', 'is not an OpenStreetMap PBF file'],
  ['ends inside a block', EXTRACT.subarray(0, -10), 'is truncated'],
  ['ends after its header', encodeExtract([]), 'is truncated'],
  ['ends after its nodes', encodeExtract(ELEMENTS.slice(0, 5)), 'is truncated'],
  ['ends between blocks of ways', encodeExtract(ELEMENTS.slice(0, -1)), 'is truncated'],
  ['has a damaged block', Buffer.from(EXTRACT).fill(0, EXTRACT.length - 10), 'corrupt'],
])('refuses an extract that %s', (_description, content, expectedMessage) => {
  writeFileSync(extractPath, content);

  expectRefusal(expectedMessage);
});

test('refuses a missing extract', () => {
  rmSync(extractPath);

  expectRefusal('does not exist');
});

test('refuses an extract over the size limit', () => {
  truncateSync(extractPath, MAX_EXTRACT_BYTES + 1);

  expectRefusal('the limit is');
});

test.each(['notes.txt', 'routing/notes.txt'])(
  'refuses an output that also holds %s',
  (filePath) => {
    writeFileSync(path.join(outputDirectory, filePath), 'Keep this.');

    expectRefusal('only a previous region');
  },
);

test('refuses an output whose region.json belongs to something else', () => {
  writeFileSync(path.join(outputDirectory, REGION_FILE_NAME), '{ "region": "us-central1" }');

  expectRefusal('only a previous region');
});
