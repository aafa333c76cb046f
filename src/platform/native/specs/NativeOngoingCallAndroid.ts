import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type NotificationContent = {
  channelName: string;
  title: string;
  text: string;
  endLabel: string;
  connectedAt: number | null;
  isCameraOn: boolean;
};

export interface Spec extends TurboModule {
  /** Starts the call's foreground service, or updates its notification if it is running. */
  startService(content: NotificationContent): Promise<void>;
  stopService(): void;
  readonly onEndPressed: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('OngoingCallAndroid');
