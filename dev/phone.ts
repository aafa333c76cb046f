/** Entry point of the phone's debug builds, which use the servers of `npm run dev`. */
import '@/platform/native/installPolyfills';

import { type TurboModule, TurboModuleRegistry } from 'react-native';

import { startPhoneApp } from '@/app/startPhoneApp';
import { createNativeAdapters } from '@/platform/native/createNativeAdapters';

import { createDevConfig, getDevPorts } from './config';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

// The emulators run on Metro's host, with the same port offset.
const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
const metroUrl = new URL(sourceCode.getConstants().scriptURL);
const portOffset = Number(metroUrl.port) - getDevPorts(0).metro;

startPhoneApp(createNativeAdapters(), createDevConfig({ host: metroUrl.hostname, portOffset }));
