import { isBuiltin } from 'node:module';

import { build } from 'esbuild';

import functionsManifest from '../../functions/package.json';
import { FUNCTIONS_BUILD_OPTIONS } from '../../scripts/functionsBuildOptions';

test('the bundle imports only the dependencies that functions/package.json declares', async () => {
  const { metafile } = await build({ ...FUNCTIONS_BUILD_OPTIONS, write: false, metafile: true });
  const [{ imports }] = Object.values(metafile.outputs);
  const packageNames = imports
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => path.split('/')[0]);
  expect(new Set(packageNames)).toEqual(new Set(Object.keys(functionsManifest.dependencies)));
});
