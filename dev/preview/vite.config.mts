import { fileURLToPath } from 'node:url';

import { mergeConfig, type UserConfig } from 'vite';

import { createBaseConfig } from '../../vite.base.config.mts';
import { getDevPorts, LOOPBACK_HOST } from '../config.ts';
import { readPortOffset } from '../scripts/portOffset.ts';

const portOffset = readPortOffset();
const ports = getDevPorts(portOffset);
const emulatorOrigins = [ports.auth, ports.firestore, ports.functions].map(
  (port) => `http://*.localhost:${port}`,
);

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default mergeConfig(createBaseConfig(emulatorOrigins), {
  root: resolvePath('.'),
  appType: 'mpa',
  publicDir: resolvePath('../../desktop/public'),
  define: { PORCHLIGHT_PORT_OFFSET: portOffset },
  server: { host: LOOPBACK_HOST, port: ports.preview, strictPort: true },
  // The header turns off Vite's compression, which would run again for every page load.
  preview: { port: ports.previewBuild, headers: { 'Content-Encoding': 'identity' } },
  build: {
    outDir: resolvePath('../../build/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html', 'desktop.html'].map(resolvePath),
      // Tests and benchmarks use this build. Their stack traces and profiles need the names.
      output: { minify: { compress: false, mangle: false } },
    },
  },
} satisfies UserConfig);
