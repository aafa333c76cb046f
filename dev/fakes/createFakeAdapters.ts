import * as nodeCrypto from 'node:crypto';

import { decodeBase64 } from '@/models/encoding';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { createNodeApiCrypto } from '@/platform/shared/createNodeApiCrypto';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeBiometricStore } from './FakeBiometricStore';
import { FakeCallAudio } from './FakeCallAudio';
import { FakeCallRecorder } from './FakeCallRecorder';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeDeepLinkSource } from './FakeDeepLinkSource';
import { FakeDeliveryPermissions } from './FakeDeliveryPermissions';
import { FakeFileExporter } from './FakeFileExporter';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeHaptics } from './FakeHaptics';
import { FakeInputInjector } from './FakeInputInjector';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLockScreen } from './FakeLockScreen';
import { FakeLinkOpener } from './FakeLinkOpener';
import { FakeMediaPicker } from './FakeMediaPicker';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotifier } from './FakeNotifier';
import { FakeOngoingCallNotifier } from './FakeOngoingCallNotifier';
import { FakePasswordHasher } from './FakePasswordHasher';
import { FakePermissions } from './FakePermissions';
import { FakePointerOverlay } from './FakePointerOverlay';
import { FakePushGateway } from './FakePushGateway';
import { FakeScreenCapture } from './FakeScreenCapture';
import { FakeScreenProtection } from './FakeScreenProtection';
import { FakeScreenWakeLock } from './FakeScreenWakeLock';
import { FakeSecretStore } from './FakeSecretStore';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSystemPreferences } from './FakeSystemPreferences';
import { FakeUncaughtErrorSource } from './FakeUncaughtErrorSource';
import { FakeUptimeClock } from './FakeUptimeClock';
import { FakeWebRtc } from './FakeWebRtc';

/** An in-memory phone with real cryptography, for tests and benchmarks under Node. */
export function createFakeAdapters(overrides: Partial<PlatformAdapters> = {}): PlatformAdapters {
  const clock = overrides.clock ?? new FakeClock();
  const fileSystem = overrides.fileSystem ?? new FakeFileSystem();
  const lifecycle = new FakeAppLifecycle();
  return {
    audioPlayer: new FakeAudioPlayer(),
    audioRecorder: new FakeAudioRecorder(clock, fileSystem),
    biometricStore: new FakeBiometricStore(),
    callAudio: new FakeCallAudio(),
    callRecorder: new FakeCallRecorder(),
    clipboard: new FakeClipboard(),
    clock,
    crypto: createNodeApiCrypto(nodeCrypto),
    decodeBulkBase64: decodeBase64,
    deepLinks: new FakeDeepLinkSource(),
    deliveryPermissions: new FakeDeliveryPermissions(),
    fileExporter: new FakeFileExporter(),
    fileSystem,
    haptics: new FakeHaptics(),
    inputInjector: new FakeInputInjector(lifecycle),
    keyValueStore: new FakeKeyValueStore(),
    lifecycle,
    lockScreen: new FakeLockScreen(),
    linkOpener: new FakeLinkOpener(),
    mediaPicker: new FakeMediaPicker(fileSystem),
    network: new FakeNetworkMonitor(),
    notifier: new FakeNotifier(),
    ongoingCallNotifier: new FakeOngoingCallNotifier(),
    passwordHasher: new FakePasswordHasher(),
    permissions: new FakePermissions(),
    pointerOverlay: new FakePointerOverlay(),
    pushGateway: new FakePushGateway(),
    QrScanner: () => null,
    screenCapture: new FakeScreenCapture(),
    screenProtection: new FakeScreenProtection(),
    screenWakeLock: new FakeScreenWakeLock(),
    secretStore: new FakeSecretStore(),
    shareSheet: new FakeShareSheet(),
    systemPreferences: new FakeSystemPreferences(),
    uncaughtErrors: new FakeUncaughtErrorSource(),
    uptimeClock: new FakeUptimeClock(clock),
    VideoPlayer: () => null,
    VideoView: () => null,
    webRtc: new FakeWebRtc(),
    ...overrides,
  };
}
