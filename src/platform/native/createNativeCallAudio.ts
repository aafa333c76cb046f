import { DeviceEventEmitter, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { Emitter } from '@/models/Emitter';
import type { CallAudio } from '@/platform/CallAudio';

import NativeHeadsetIOS from './specs/NativeHeadsetIOS';

/** iOS offers apps no ringtone and no tone generator, so its sounds are in ios/Porchlight/Sounds. */
const RINGTONE_SOURCE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DEFAULT_';
const PROGRESS_TONE_SOURCE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_';
/** The library plays a pattern once, so this one is longer than any ringing. */
const VIBRATION_PATTERN_MS = [0, ...new Array<number>(120).fill(1000)];
const UNLIMITED_DURATION = -1;
const ANDROID_12_API_LEVEL = 31;
const ANDROID_HEADSET_PATTERN = /BLUETOOTH|WIRED_HEADSET/;

async function requestHeadsetAccess(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return false;
  const permission = PERMISSIONS.ANDROID.BLUETOOTH_CONNECT;
  if ((await check(permission)) === RESULTS.GRANTED) return false;
  return (await request(permission)) === RESULTS.GRANTED;
}

/** On iOS the library reports only wired headsets, so a module of the app replaces it. */
function observeHeadsets(listener: (isConnected: boolean) => void): void {
  NativeHeadsetIOS?.onHeadsetChange(listener);
  NativeHeadsetIOS?.startHeadsetObserver();
  DeviceEventEmitter.addListener(
    'onAudioDeviceChanged',
    ({ availableAudioDeviceList }: { availableAudioDeviceList: string }) =>
      listener(ANDROID_HEADSET_PATTERN.test(availableAudioDeviceList)),
  );
}

export function createNativeCallAudio(): CallAudio {
  const headsetStates = new Emitter<boolean>();
  observeHeadsets((isConnected) => headsetStates.emit(isConnected));

  return {
    startRingtone: () =>
      InCallManager.startRingtone(
        RINGTONE_SOURCE,
        VIBRATION_PATTERN_MS,
        'default',
        UNLIMITED_DURATION,
      ),
    stopRingtone: () => InCallManager.stopRingtone(),
    startSession() {
      // This is read first, because forcing the speaker removes a headset from the route.
      if (NativeHeadsetIOS?.isHeadsetConnected()) {
        void Promise.resolve().then(() => headsetStates.emit(true));
      }
      // On iOS, a busy tone that is still playing would end the new session when it finishes.
      if (Platform.OS === 'ios') InCallManager.stop();
      // `video` would only change the default route, which `setSpeakerOn` decides.
      InCallManager.start({ media: 'audio' });
    },
    stopSession: ({ playsBusyTone }) =>
      InCallManager.stop(playsBusyTone ? { busytone: PROGRESS_TONE_SOURCE } : {}),
    requestHeadsetAccess,
    subscribeToHeadset: (listener) => headsetStates.subscribe(listener),
    startRingback: () => InCallManager.startRingback(PROGRESS_TONE_SOURCE),
    stopRingback: () => InCallManager.stopRingback(),
    setSpeakerOn(isSpeakerOn) {
      if (isSpeakerOn) {
        InCallManager.setForceSpeakerphoneOn(true);
        InCallManager.stopProximitySensor();
      } else {
        // @ts-expect-error The types omit null, the default route; false would bypass a headset.
        InCallManager.setForceSpeakerphoneOn(null);
        InCallManager.startProximitySensor();
      }
    },
  };
}
