import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implements `LockScreen`. */
export interface Spec extends TurboModule {
  isLocked(): boolean;
  isCallWindowTopmost(): boolean;
  closeCallWindow(): void;
  unlockAndOpenApp(): void;
}

export default TurboModuleRegistry.get<Spec>('LockScreenAndroid');
