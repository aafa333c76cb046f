/** Playwright's global setup: builds the release site once, for the emulators. */
import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { createDevConfig, LOOPBACK_HOST } from '../../../dev/config';
import { readPortOffset } from '../../../dev/scripts/portOffset';
import { CONFIG_FILE_NAME } from '../../../scripts/readOperatorConfig';

const CONFIG_DIRECTORY = path.resolve('build/desktop-test');
export const SITE_DIRECTORY = path.join(CONFIG_DIRECTORY, 'site');

export const PHONE_APPS = {
  android: {
    packageName: 'app.porchlight',
    certificateFingerprints: [Array(32).fill('AB').join(':')],
    downloadUrl: 'https://family.example/porchlight.apk',
  },
  ios: { appId: 'ABCDE12345.app.porchlight' },
};

export default async function buildSite() {
  const devConfig = createDevConfig({ host: LOOPBACK_HOST, portOffset: readPortOffset() });
  const { emulators, ...firebase } = devConfig.firebase;
  await mkdir(CONFIG_DIRECTORY, { recursive: true });
  await writeFile(
    path.join(CONFIG_DIRECTORY, CONFIG_FILE_NAME),
    JSON.stringify({ firebase, ...PHONE_APPS }),
  );
  await promisify(execFile)('npm', ['run', 'build:desktop', '--', '--outDir', SITE_DIRECTORY], {
    env: {
      ...process.env,
      PORCHLIGHT_CONFIG_DIRECTORY: CONFIG_DIRECTORY,
      PORCHLIGHT_EMULATORS: JSON.stringify(emulators),
    },
  });
}
