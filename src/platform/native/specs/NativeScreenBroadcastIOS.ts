import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Shows the system's broadcast picker. Resolves to whether the broadcast extension started. */
  requestBroadcast(): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('ScreenBroadcastIOS');
