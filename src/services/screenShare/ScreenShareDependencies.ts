import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { InputInjector, StopBannerTexts } from '@/platform/InputInjector';
import type { PointerOverlay } from '@/platform/PointerOverlay';
import type { ScreenCapture } from '@/platform/ScreenCapture';
import type { CallService } from '@/services/calls/CallService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';

import type { RemoteInputGate } from './RemoteInputGate';

export interface ControlTarget {
  inputInjector: InputInjector;
  remoteInputGate: RemoteInputGate;
  getBannerTexts: () => StopBannerTexts;
}

export interface ScreenShareDependencies {
  calls: Pick<
    CallService,
    'store' | 'sendMessage' | 'subscribeToMessages' | 'setScreenTrack' | 'preferSpeaker'
  >;
  clock: Clock;
  crashLog: CrashLog;
  crypto: CryptoProvider;
  screenCapture: ScreenCapture;
  /** Null on a device that cannot draw above other apps. */
  pointerOverlay: PointerOverlay | null;
  /** Null on a device that cannot be controlled. */
  controlTarget: ControlTarget | null;
}
