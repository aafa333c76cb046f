import { BrowserVideoView } from '@/platform/browser/BrowserVideoView';
import { createBrowserCallAudio } from '@/platform/browser/createBrowserCallAudio';
import { createBrowserClipboard } from '@/platform/browser/createBrowserClipboard';
import { createBrowserErrorSource } from '@/platform/browser/createBrowserErrorSource';
import { createBrowserSecretStore } from '@/platform/browser/createBrowserSecretStore';
import { createBrowserWebRtc } from '@/platform/browser/createBrowserWebRtc';
import { createIndexedDbStore } from '@/platform/browser/createIndexedDbStore';
import { createNobleCrypto } from '@/platform/browser/createNobleCrypto';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { CachedKeyValueStore } from '@/platform/shared/CachedKeyValueStore';
import { createSystemClock } from '@/platform/shared/createSystemClock';

import { FakeDeliveryPermissions } from '../../fakes/FakeDeliveryPermissions';
import { FakeOngoingCallNotifier } from '../../fakes/FakeOngoingCallNotifier';
import { FakePushGateway } from '../../fakes/FakePushGateway';
import { FakeScreenProtection } from '../../fakes/FakeScreenProtection';
import { FakeScreenWakeLock } from '../../fakes/FakeScreenWakeLock';
import { FakeUptimeClock } from '../../fakes/FakeUptimeClock';
import { BrowserAudioRecorder } from '../BrowserAudioRecorder';
import { createBrowserLinkOpener } from '../createBrowserLinkOpener';
import { createNoblePasswordHasher } from '../createNoblePasswordHasher';
import { decodeBrowserBase64 } from '../decodeBrowserBase64';
import { BrowserMediaPicker } from '../media/BrowserMediaPicker';
import { BrowserVideoPlayer } from '../media/BrowserVideoPlayer';
import { createBrowserAudioPlayer } from '../media/createBrowserAudioPlayer';
import { createBrowserFileExporter } from '../media/createBrowserFileExporter';
import { PageScreenCapture } from '../screenShare/PageScreenCapture';
import { WebAudioCallRecorder } from '../WebAudioCallRecorder';
import type { SimulatedHardware } from './SimulatedHardware';

/** Browser implementations with storage of their own for `deviceName`, and `hardware`'s fakes. */
export function createPreviewAdapters(
  deviceName: string,
  hardware: SimulatedHardware,
): PlatformAdapters {
  const clock = createSystemClock();
  const screenProtection = new FakeScreenProtection();
  return {
    ...hardware.adapters,
    audioPlayer: createBrowserAudioPlayer(),
    audioRecorder: new BrowserAudioRecorder(hardware.fileSystem),
    biometricStore: hardware.biometricStore,
    callAudio: createBrowserCallAudio(),
    callRecorder: new WebAudioCallRecorder(),
    clipboard: createBrowserClipboard(),
    clock,
    crypto: createNobleCrypto(),
    decodeBulkBase64: decodeBrowserBase64,
    deliveryPermissions: new FakeDeliveryPermissions(hardware.settings),
    fileExporter: createBrowserFileExporter(),
    fileSystem: hardware.fileSystem,
    inputInjector: hardware.inputInjector,
    keyValueStore: new CachedKeyValueStore(createIndexedDbStore(`phone/${deviceName}/records`)),
    lockScreen: hardware.systemUi.lockScreen,
    linkOpener: createBrowserLinkOpener(),
    mediaPicker: new BrowserMediaPicker(hardware.fileSystem),
    notifier: hardware.systemUi.notifier,
    ongoingCallNotifier: new FakeOngoingCallNotifier(),
    passwordHasher: createNoblePasswordHasher(),
    pointerOverlay: null,
    pushGateway: new FakePushGateway(),
    screenCapture: new PageScreenCapture(hardware.settings, (isCaptured) =>
      screenProtection.setExposedToCapture(isCaptured),
    ),
    screenProtection,
    screenWakeLock: new FakeScreenWakeLock(),
    secretStore: createBrowserSecretStore(`phone/${deviceName}/keychain`),
    uncaughtErrors: createBrowserErrorSource(),
    uptimeClock: new FakeUptimeClock(clock),
    VideoPlayer: BrowserVideoPlayer,
    VideoView: BrowserVideoView,
    webRtc: createBrowserWebRtc(),
  };
}
