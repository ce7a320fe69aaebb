import type { BuildOptions } from 'esbuild';

import { dependencies } from './package.json';

/** Bundles everything except the packages that the deployment installs itself. */
export function getBundleOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
