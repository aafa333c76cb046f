import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { createFirebaseBackend } from '@/backend/createFirebaseBackend';
import type { AppConfig } from '@/models/config';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

import { App } from './App';
import { CallWindow } from './CallWindow';
import { createServices } from './createServices';

/** Must equal the name in MainActivity.kt and AppDelegate.swift. */
const ROOT_COMPONENT_NAME = 'Porchlight';
/** Must equal the name in CallActivity.kt. */
const CALL_COMPONENT_NAME = 'PorchlightCall';

/** Starts the services and registers the UI. The services also run while no UI is mounted. */
export function startPhoneApp(adapters: PlatformAdapters, config: AppConfig): void {
  const services = createServices(adapters, config, createFirebaseBackend);
  services.crashLog.runInBackground('startup', services.start());

  function Root(): ReactElement {
    return <App services={services} />;
  }
  function CallRoot(): ReactElement {
    return <CallWindow services={services} />;
  }
  AppRegistry.registerComponent(ROOT_COMPONENT_NAME, () => Root);
  AppRegistry.registerComponent(CALL_COMPONENT_NAME, () => CallRoot);
}
