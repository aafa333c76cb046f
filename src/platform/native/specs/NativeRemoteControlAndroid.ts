import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  isServiceConnected(): boolean;
  openAccessibilitySettings(): Promise<void>;
  bringAppToForeground(): void;
  startGrant(grantId: string, message: string, stopLabel: string, moveLabel: string): void;
  endGrant(): void;
  /** Returns `isAllowed`. A return value makes the call synchronous, so it precedes the next frame. */
  setAppInputAllowed(isAllowed: boolean): boolean;
  /** `input` is a `RemoteInput`. Resolves to an `InputResult`. */
  injectInput(
    grantId: string,
    input: CodegenTypes.UnsafeObject,
    screenWidth: number,
    screenHeight: number,
  ): Promise<string>;
  readonly onServiceChange: CodegenTypes.EventEmitter<boolean>;
  readonly onGrantRevoked: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.get<Spec>('RemoteControlAndroid');
