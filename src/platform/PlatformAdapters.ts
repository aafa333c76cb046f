import type { AppLifecycle } from './AppLifecycle';
import type { AudioPlayer } from './AudioPlayer';
import type { AudioRecorder } from './AudioRecorder';
import type { Base64Decoder } from './Base64Decoder';
import type { BiometricStore } from './BiometricStore';
import type { CallAudio } from './CallAudio';
import type { CallRecorder } from './CallRecorder';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { CryptoProvider } from './CryptoProvider';
import type { DeepLinkSource } from './DeepLinkSource';
import type { DeliveryPermissions } from './DeliveryPermissions';
import type { FileExporter } from './FileExporter';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { InputInjector } from './InputInjector';
import type { KeyValueStore } from './KeyValueStore';
import type { LockScreen } from './LockScreen';
import type { LinkOpener } from './LinkOpener';
import type { MediaPicker } from './MediaPicker';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { OngoingCallNotifier } from './OngoingCallNotifier';
import type { PasswordHasher } from './PasswordHasher';
import type { Permissions } from './Permissions';
import type { PointerOverlay } from './PointerOverlay';
import type { PushGateway } from './PushGateway';
import type { QrScanner } from './QrScanner';
import type { ScreenCapture } from './ScreenCapture';
import type { ScreenProtection } from './ScreenProtection';
import type { ScreenWakeLock } from './ScreenWakeLock';
import type { SecretStore } from './SecretStore';
import type { ShareSheet } from './ShareSheet';
import type { SystemPreferences } from './SystemPreferences';
import type { UncaughtErrorSource } from './UncaughtErrorSource';
import type { UptimeClock } from './UptimeClock';
import type { VideoPlayer } from './VideoPlayer';
import type { VideoView } from './VideoView';
import type { WebRtc } from './WebRtc';

/** Everything that the phone app needs from its host. Each entry point builds one. */
export interface PlatformAdapters {
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  biometricStore: BiometricStore;
  callAudio: CallAudio;
  callRecorder: CallRecorder;
  clipboard: Clipboard;
  clock: Clock;
  crypto: CryptoProvider;
  decodeBulkBase64: Base64Decoder;
  deepLinks: DeepLinkSource;
  /** Null on iOS. */
  deliveryPermissions: DeliveryPermissions | null;
  fileExporter: FileExporter;
  fileSystem: FileSystem;
  haptics: Haptics;
  /** Null on iOS. */
  inputInjector: InputInjector | null;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  /** Null on iOS. */
  lockScreen: LockScreen | null;
  linkOpener: LinkOpener;
  mediaPicker: MediaPicker;
  network: NetworkMonitor;
  /** Null on iOS. */
  notifier: Notifier | null;
  ongoingCallNotifier: OngoingCallNotifier;
  passwordHasher: PasswordHasher;
  permissions: Permissions;
  /** Null on iOS. */
  pointerOverlay: PointerOverlay | null;
  /** Null on iOS. */
  pushGateway: PushGateway | null;
  QrScanner: QrScanner;
  screenCapture: ScreenCapture;
  screenProtection: ScreenProtection;
  screenWakeLock: ScreenWakeLock;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  systemPreferences: SystemPreferences;
  uncaughtErrors: UncaughtErrorSource;
  uptimeClock: UptimeClock;
  VideoPlayer: VideoPlayer;
  VideoView: VideoView;
  webRtc: WebRtc;
}
