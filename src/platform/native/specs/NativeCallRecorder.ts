import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Records both sides of the current call. Audio is returned as base64 of whole ADTS frames. */
export interface Spec extends TurboModule {
  startRecording(): Promise<void>;
  setMicrophoneMuted(isMuted: boolean): void;
  readAudio(): Promise<string>;
  stopRecording(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CallRecorder');
