import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsManifest from '../functions/package.json';

/** Inlines the code that the functions share with the app, so that functions/ deploys alone. */
export const FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  absWorkingDir: path.resolve(__dirname, '..'),
  entryPoints: ['functions/src/index.ts'],
  outfile: path.join('functions', functionsManifest.main),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(functionsManifest.dependencies),
};
