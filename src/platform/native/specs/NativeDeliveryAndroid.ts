import { type TurboModule, TurboModuleRegistry } from 'react-native';

type ConnectionTexts = {
  channelName: string;
  title: string;
  text: string;
};

export interface Spec extends TurboModule {
  /** Starts the delivery service now, after each reboot or update, and if the system stops it. */
  enableService(texts: ConnectionTexts): Promise<void>;
  disableService(): void;
  hasBatteryExemption(): Promise<boolean>;
  requestBatteryExemption(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('DeliveryAndroid');
