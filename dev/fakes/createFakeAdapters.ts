import * as nodeCrypto from 'node:crypto';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { createNodeApiCrypto } from '@/platform/shared/createNodeApiCrypto';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeCallAudio } from './FakeCallAudio';
import { FakeCallRecorder } from './FakeCallRecorder';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeDeepLinkSource } from './FakeDeepLinkSource';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeOngoingCallNotifier } from './FakeOngoingCallNotifier';
import { FakePermissions } from './FakePermissions';
import { FakeSecretStore } from './FakeSecretStore';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSystemPreferences } from './FakeSystemPreferences';
import { FakeUncaughtErrorSource } from './FakeUncaughtErrorSource';
import { FakeWebRtc } from './FakeWebRtc';

/** An in-memory phone with real cryptography, for tests and benchmarks under Node. */
export function createFakeAdapters(overrides: Partial<PlatformAdapters> = {}): PlatformAdapters {
  return {
    audioPlayer: new FakeAudioPlayer(),
    callAudio: new FakeCallAudio(),
    callRecorder: new FakeCallRecorder(),
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    crypto: createNodeApiCrypto(nodeCrypto),
    deepLinks: new FakeDeepLinkSource(),
    fileSystem: new FakeFileSystem(),
    haptics: new FakeHaptics(),
    keyValueStore: new FakeKeyValueStore(),
    lifecycle: new FakeAppLifecycle(),
    network: new FakeNetworkMonitor(),
    ongoingCallNotifier: new FakeOngoingCallNotifier(),
    permissions: new FakePermissions(),
    QrScanner: () => null,
    secretStore: new FakeSecretStore(),
    shareSheet: new FakeShareSheet(),
    systemPreferences: new FakeSystemPreferences(),
    uncaughtErrors: new FakeUncaughtErrorSource(),
    VideoView: () => null,
    webRtc: new FakeWebRtc(),
    ...overrides,
  };
}
