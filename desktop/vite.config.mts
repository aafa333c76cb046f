/**
 * `npm run build:desktop`: the static files that the operator serves.
 * See docs/reference/desktop.md.
 */
import { fileURLToPath } from 'node:url';

import { mergeConfig, type Plugin, type UserConfig } from 'vite';

import packageJson from '../package.json' with { type: 'json' };
import { readOperatorConfig } from '../scripts/readOperatorConfig.ts';
import type { AppConfig, EmulatorAddresses } from '../src/models/config.ts';
import { reactNativeWebConfig } from '../vite.base.config.mts';
import { createClientPolicy, INVITE_PAGE_POLICY } from './site/contentSecurityPolicy.ts';
import { createAppLinkFiles } from './site/createAppLinkFiles.ts';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

const { PORCHLIGHT_CONFIG_DIRECTORY, PORCHLIGHT_EMULATORS } = process.env;
const operatorConfig = readOperatorConfig(PORCHLIGHT_CONFIG_DIRECTORY ?? resolvePath('..'));
const emulators = PORCHLIGHT_EMULATORS
  ? (JSON.parse(PORCHLIGHT_EMULATORS) as EmulatorAddresses)
  : undefined;
const appConfig: AppConfig = {
  appVersion: packageJson.version,
  firebase: { ...operatorConfig.firebase, emulators },
};

const sitePlugin: Plugin = {
  name: 'porchlight-site',
  transformIndexHtml(_html, { path }) {
    const content = path.startsWith('/invite/')
      ? INVITE_PAGE_POLICY
      : createClientPolicy(appConfig.firebase);
    return [{ tag: 'meta', attrs: { 'http-equiv': 'Content-Security-Policy', content } }];
  },
  generateBundle() {
    for (const [fileName, content] of Object.entries(createAppLinkFiles(operatorConfig))) {
      this.emitFile({ type: 'asset', fileName, source: JSON.stringify(content, null, 2) });
    }
  },
};

export default mergeConfig(reactNativeWebConfig, {
  root: resolvePath('.'),
  appType: 'mpa',
  plugins: [sitePlugin],
  define: {
    PORCHLIGHT_CONFIG: JSON.stringify(appConfig),
    PORCHLIGHT_DOWNLOAD_URLS: JSON.stringify({
      android: operatorConfig.android?.downloadUrl,
      ios: operatorConfig.ios?.downloadUrl,
    }),
  },
  build: {
    outDir: resolvePath('../dist/desktop'),
    emptyOutDir: true,
    // The client is one screen that needs all of its code, most of which is the Firebase SDK.
    chunkSizeWarningLimit: 2000,
    modulePreload: { polyfill: false },
    rolldownOptions: { input: ['index.html', 'invite/index.html'].map(resolvePath) },
  },
} satisfies UserConfig);
