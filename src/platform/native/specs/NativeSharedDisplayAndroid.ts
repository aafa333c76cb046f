import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type DisplaySize = { width: number; height: number };

export interface Spec extends TurboModule {
  /** Physical pixels, including the system bars. Unlike `Dimensions`, it updates in the background. */
  getDisplaySize(): DisplaySize;
  canDrawPointer(): boolean;
  openOverlaySettings(): Promise<void>;
  showPointer(x: number, y: number, durationMs: number): void;
  hidePointer(): void;
  /** `onDisplayChange` is emitted only after this call. */
  startDisplayObserver(): void;
  readonly onDisplayChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('SharedDisplayAndroid');
