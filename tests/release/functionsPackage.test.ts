import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { createTemporaryCopy, runCommand } from './commands';
import { REPOSITORY_ROOT } from '../../dev/launcher/emulatorProject';
import { callableSchemas } from '../../domain/callables';
import { getBundleOptions } from '../../functions/bundleOptions';
import { SERVER_ENVIRONMENT } from '../support/productionSettings';

const directory = path.join(
  createTemporaryCopy(['functions/package.json', 'functions/dist']),
  'functions',
);

function runAsInstance(script: string, variables = {}) {
  const environment = {
    ...SERVER_ENVIRONMENT,
    FUNCTION_TARGET: 'web',
    GCLOUD_PROJECT: 'demo-release',
    ...variables,
  };
  return runCommand(directory, [process.execPath, '--eval', script], environment).trim();
}

// As a deployment does, from the package's own manifest.
beforeAll(() => {
  runCommand(directory, ['npm', 'install', '--prefer-offline', '--ignore-scripts']);
});

test('loads outside the checkout and exports exactly the production functions', () => {
  const names = runAsInstance("console.log(Object.keys(require('./')).join())").split(',');

  expect(names).toEqual([
    ...Object.keys(callableSchemas),
    'web',
    'propagateProfile',
    'advanceMeetings',
    'sweepExpiredData',
  ]);
});

test('refuses to start without a setting, and names it', () => {
  expect(() => runAsInstance("require('./')", { SMS_GATEWAY_URL: '' })).toThrow(
    'SMS_GATEWAY_URL is missing',
  );
});

test('contains nothing from dev/', () => {
  const bundle = readFileSync(path.join(directory, 'dist/index.js'), 'utf8');

  // esbuild heads each module with a comment that holds its path.
  expect(bundle.includes('\n// functions/src/index.ts\n')).toBe(true);
  expect(bundle.match(/^\s*\/\/ dev\/.*|devSmsOutbox/gm)).toBeNull();
});

test('its region data serves a search and a route', () => {
  buildSync(
    getBundleOptions(
      path.join(REPOSITORY_ROOT, 'functions/src/shared/regionLoaders.ts'),
      path.join(directory, 'dist/loaders.js'),
    ),
  );

  const etaSeconds = runAsInstance(`
    const { getPlaceIndex, getRouter } = require('./dist/loaders').createRegionLoaders();
    Promise.all([getPlaceIndex(), getRouter()]).then(async ([placeIndex, router]) => {
      const places = placeIndex.searchPlaces('cafe');
      console.log((await router.computeRoute(places[0], places[5], 'walk')).etaSeconds.toFixed());
    });`);

  expect(Number(etaSeconds)).toBeGreaterThan(0);
});
