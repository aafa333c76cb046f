import { buildSync } from 'esbuild';

import { FUNCTIONS_BUILD_OPTIONS } from './functionsBuildOptions';

buildSync(FUNCTIONS_BUILD_OPTIONS);
