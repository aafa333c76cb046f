/** Vite settings shared by every browser build of the app. */
import { fileURLToPath } from 'node:url';

import type { Plugin, UserConfig } from 'vite';

/** React Native libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
/** Some React Native libraries ship JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

function createContentSecurityPolicyPlugin(serverOrigins: string[]): Plugin {
  const directives = [
    "default-src 'self'",
    `connect-src 'self' blob: data: ${serverOrigins.join(' ')}`,
    "img-src 'self' blob: data:",
    "media-src 'self' blob:",
    // react-native-web creates its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return {
    name: 'content-security-policy',
    transformIndexHtml(_html, { server }) {
      // Vite's development client detects a server restart from a worker with a blob URL.
      const content = (server ? [...directives, "worker-src 'self' blob:"] : directives).join('; ');
      return [{ tag: 'meta', attrs: { 'http-equiv': 'Content-Security-Policy', content } }];
    },
  };
}

export const reactNativeWebConfig: UserConfig = {
  define: { global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: '@', replacement: fileURLToPath(new URL('src', import.meta.url)) },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
  },
  build: {
    // The libraries' 'use client' directives apply only to server rendering.
    rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { moduleLevelDirective: false } },
  },
};

/** The built pages can contact only their own origin and `serverOrigins`. */
export function createBaseConfig(serverOrigins: string[]): UserConfig {
  return {
    ...reactNativeWebConfig,
    plugins: [createContentSecurityPolicyPlugin(serverOrigins)],
  };
}
