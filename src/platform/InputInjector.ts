import type { Dimensions } from '@/models/dimensions';
import type { InputResult, RemoteInput } from '@/models/remoteInput';

import type { Unsubscribe } from './Unsubscribe';

export interface StopBannerTexts {
  message: string;
  stopLabel: string;
  moveLabel: string;
}

export type SystemSettingsPage = 'accessibility' | 'app_info';

/** Applies a helper's input to this phone. It keeps its own copy of the grant, and checks it. */
export interface InputInjector {
  /** True while the accessibility service runs. */
  hasPermission(): boolean;
  subscribeToPermission(listener: (hasPermission: boolean) => void): Unsubscribe;
  openSettings(page: SystemSettingsPage): Promise<void>;
  /** Does nothing if the system forbids it. */
  bringAppToForeground(): void;
  /** Accepts input with `grantId`, and shows the Stop banner above other apps. */
  startGrant(grantId: string, bannerTexts: StopBannerTexts): void;
  endGrant(): void;
  /** Reports a grant that was ended by the banner, the screen lock or the loss of the service. */
  subscribeToRevocation(listener: (grantId: string) => void): Unsubscribe;
  /** Sets whether input may reach this app's own window. It is false initially. */
  setAppInputAllowed(isAllowed: boolean): void;
  /** `screenSize` is the size that the helper saw. Input is stale if the display now differs. */
  injectInput(grantId: string, input: RemoteInput, screenSize: Dimensions): Promise<InputResult>;
}
