import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setProtectionEnabled(isEnabled: boolean): void;
  /** On iOS, emits `onCaptureChange` now and on every change. Android never emits it. */
  startCaptureObserver(): void;
  readonly onCaptureChange: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreenProtection');
