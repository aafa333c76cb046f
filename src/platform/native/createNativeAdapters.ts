import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { createSystemClock } from '@/platform/shared/createSystemClock';

import { createNativeAudioPlayer } from './createNativeAudioPlayer';
import { createNativeCallAudio } from './createNativeCallAudio';
import { createNativeCallRecorder } from './createNativeCallRecorder';
import { createNativeClipboard } from './createNativeClipboard';
import { createNativeCrypto } from './createNativeCrypto';
import { createNativeDeepLinkSource } from './createNativeDeepLinkSource';
import { createNativeErrorSource } from './createNativeErrorSource';
import { createNativeFileSystem } from './createNativeFileSystem';
import { createNativeHaptics } from './createNativeHaptics';
import { createNativeLifecycle } from './createNativeLifecycle';
import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';
import { createNativeOngoingCallNotifier } from './createNativeOngoingCallNotifier';
import { createNativePermissions } from './createNativePermissions';
import { createNativeSecretStore } from './createNativeSecretStore';
import { createNativeShareSheet } from './createNativeShareSheet';
import { createNativeSystemPreferences } from './createNativeSystemPreferences';
import { createNativeWebRtc } from './createNativeWebRtc';
import { NativeVideoView } from './NativeVideoView';
import { AndroidQrScanner } from './qr/AndroidQrScanner';
import { IosQrScanner } from './qr/IosQrScanner';

/** Call once per process: some adapters register system listeners that are never removed. */
export function createNativeAdapters(): PlatformAdapters {
  return {
    audioPlayer: createNativeAudioPlayer(),
    callAudio: createNativeCallAudio(),
    callRecorder: createNativeCallRecorder(),
    clipboard: createNativeClipboard(),
    clock: createSystemClock(),
    crypto: createNativeCrypto(),
    deepLinks: createNativeDeepLinkSource(),
    fileSystem: createNativeFileSystem(),
    haptics: createNativeHaptics(),
    // The package's default export is the legacy store, whose batches are not atomic on iOS.
    keyValueStore: createAsyncStorage('porchlight'),
    lifecycle: createNativeLifecycle(),
    network: createNativeNetworkMonitor(),
    ongoingCallNotifier: createNativeOngoingCallNotifier(),
    permissions: createNativePermissions(),
    QrScanner: Platform.OS === 'ios' ? IosQrScanner : AndroidQrScanner,
    secretStore: createNativeSecretStore(),
    shareSheet: createNativeShareSheet(),
    systemPreferences: createNativeSystemPreferences(),
    uncaughtErrors: createNativeErrorSource(),
    VideoView: NativeVideoView,
    webRtc: createNativeWebRtc(),
  };
}
