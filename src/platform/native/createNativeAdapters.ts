import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { CachedKeyValueStore } from '@/platform/shared/CachedKeyValueStore';

import { createNativeAudioPlayer } from './createNativeAudioPlayer';
import { createNativeAudioRecorder } from './createNativeAudioRecorder';
import { createNativeBiometricStore } from './createNativeBiometricStore';
import { createNativeCallAudio } from './createNativeCallAudio';
import { createNativeCallRecorder } from './createNativeCallRecorder';
import { createNativeClipboard } from './createNativeClipboard';
import { createNativeClock } from './createNativeClock';
import { createNativeCrypto } from './createNativeCrypto';
import { createNativeDeepLinkSource } from './createNativeDeepLinkSource';
import { createNativeErrorSource } from './createNativeErrorSource';
import { createNativeFileSystem } from './createNativeFileSystem';
import { createNativeHaptics } from './createNativeHaptics';
import { createNativeLifecycle } from './createNativeLifecycle';
import { createNativeLinkOpener } from './createNativeLinkOpener';
import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';
import { createNativeOngoingCallNotifier } from './createNativeOngoingCallNotifier';
import { createNativePasswordHasher } from './createNativePasswordHasher';
import { createNativePermissions } from './createNativePermissions';
import { createNativeScreenProtection } from './createNativeScreenProtection';
import { createNativeScreenWakeLock } from './createNativeScreenWakeLock';
import { createNativeSecretStore } from './createNativeSecretStore';
import { createNativeShareSheet } from './createNativeShareSheet';
import { createNativeSystemPreferences } from './createNativeSystemPreferences';
import { createNativeWebRtc } from './createNativeWebRtc';
import { createNativeDeliveryPermissions } from './delivery/createNativeDeliveryPermissions';
import { createNativeNotifier } from './delivery/createNativeNotifier';
import { createNativePushGateway } from './delivery/createNativePushGateway';
import { createNativeFileExporter } from './media/createNativeFileExporter';
import { createNativeMediaPicker } from './media/createNativeMediaPicker';
import { NativeVideoPlayer } from './media/NativeVideoPlayer';
import { NativeVideoView } from './NativeVideoView';
import { AndroidQrScanner } from './qr/AndroidQrScanner';
import { IosQrScanner } from './qr/IosQrScanner';
import { createNativeInputInjector } from './screenShare/createNativeInputInjector';
import { createNativePointerOverlay } from './screenShare/createNativePointerOverlay';
import { createNativeScreenCapture } from './screenShare/createNativeScreenCapture';
import NativeLockScreen from './specs/NativeLockScreenAndroid';
import NativeUptimeClock from './specs/NativeUptimeClock';

/** Call once per process: some adapters register system listeners that are never removed. */
export function createNativeAdapters(): PlatformAdapters {
  return {
    audioPlayer: createNativeAudioPlayer(),
    audioRecorder: createNativeAudioRecorder(),
    biometricStore: createNativeBiometricStore(),
    callAudio: createNativeCallAudio(),
    callRecorder: createNativeCallRecorder(),
    clipboard: createNativeClipboard(),
    clock: createNativeClock(),
    crypto: createNativeCrypto(),
    decodeBulkBase64: toByteArray,
    deepLinks: createNativeDeepLinkSource(),
    deliveryPermissions: createNativeDeliveryPermissions(),
    fileExporter: createNativeFileExporter(),
    fileSystem: createNativeFileSystem(),
    haptics: createNativeHaptics(),
    inputInjector: createNativeInputInjector(),
    // The package's default export is the legacy store, whose batches are not atomic on iOS.
    keyValueStore: new CachedKeyValueStore(createAsyncStorage('porchlight')),
    lifecycle: createNativeLifecycle(),
    lockScreen: NativeLockScreen,
    linkOpener: createNativeLinkOpener(),
    mediaPicker: createNativeMediaPicker(),
    network: createNativeNetworkMonitor(),
    notifier: createNativeNotifier(),
    ongoingCallNotifier: createNativeOngoingCallNotifier(),
    passwordHasher: createNativePasswordHasher(),
    permissions: createNativePermissions(),
    pointerOverlay: createNativePointerOverlay(),
    pushGateway: createNativePushGateway(),
    QrScanner: Platform.OS === 'ios' ? IosQrScanner : AndroidQrScanner,
    screenCapture: createNativeScreenCapture(),
    screenProtection: createNativeScreenProtection(),
    screenWakeLock: createNativeScreenWakeLock(),
    secretStore: createNativeSecretStore(),
    shareSheet: createNativeShareSheet(),
    systemPreferences: createNativeSystemPreferences(),
    uncaughtErrors: createNativeErrorSource(),
    uptimeClock: NativeUptimeClock,
    VideoPlayer: NativeVideoPlayer,
    VideoView: NativeVideoView,
    webRtc: createNativeWebRtc(),
  };
}
