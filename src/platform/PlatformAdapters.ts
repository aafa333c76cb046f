import type { AppLifecycle } from './AppLifecycle';
import type { AudioPlayer } from './AudioPlayer';
import type { CallAudio } from './CallAudio';
import type { CallRecorder } from './CallRecorder';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { CryptoProvider } from './CryptoProvider';
import type { DeepLinkSource } from './DeepLinkSource';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { NetworkMonitor } from './NetworkMonitor';
import type { OngoingCallNotifier } from './OngoingCallNotifier';
import type { Permissions } from './Permissions';
import type { QrScanner } from './QrScanner';
import type { SecretStore } from './SecretStore';
import type { ShareSheet } from './ShareSheet';
import type { SystemPreferences } from './SystemPreferences';
import type { UncaughtErrorSource } from './UncaughtErrorSource';
import type { VideoView } from './VideoView';
import type { WebRtc } from './WebRtc';

/** Everything that the phone app needs from its host. Each entry point builds one. */
export interface PlatformAdapters {
  audioPlayer: AudioPlayer;
  callAudio: CallAudio;
  callRecorder: CallRecorder;
  clipboard: Clipboard;
  clock: Clock;
  crypto: CryptoProvider;
  deepLinks: DeepLinkSource;
  fileSystem: FileSystem;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  ongoingCallNotifier: OngoingCallNotifier;
  permissions: Permissions;
  QrScanner: QrScanner;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  systemPreferences: SystemPreferences;
  uncaughtErrors: UncaughtErrorSource;
  VideoView: VideoView;
  webRtc: WebRtc;
}
