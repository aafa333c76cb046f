import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  isHeadsetConnected(): boolean;
  /** Emits `onHeadsetChange` whenever an audio device is connected or disconnected. */
  startHeadsetObserver(): void;
  readonly onHeadsetChange: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.get<Spec>('HeadsetIOS');
