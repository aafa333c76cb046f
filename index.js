/** Entry point of the phone's release builds. */
import './src/platform/native/installPolyfills';

import { version } from './package.json';
import operatorConfig from './porchlight.config.json';
import { startPhoneApp } from './src/app/startPhoneApp';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';

startPhoneApp(createNativeAdapters(), { ...operatorConfig, appVersion: version });
