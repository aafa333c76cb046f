import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since boot, including sleep, which `performance.now()` does not count. */
  getUptimeMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UptimeClock');
