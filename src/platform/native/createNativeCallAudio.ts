import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { CallAudio } from '@/platform/CallAudio';

/** iOS offers apps no ringtone and no tone generator, so its sounds are in ios/Porchlight/Sounds. */
const RINGTONE_SOURCE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DEFAULT_';
const PROGRESS_TONE_SOURCE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_';
/** The library plays a pattern once, so this one is longer than any ringing. */
const VIBRATION_PATTERN_MS = [0, ...new Array<number>(120).fill(1000)];
const UNLIMITED_DURATION = -1;
const ANDROID_12_API_LEVEL = 31;

async function requestHeadsetAccess(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return false;
  const permission = PERMISSIONS.ANDROID.BLUETOOTH_CONNECT;
  if ((await check(permission)) === RESULTS.GRANTED) return false;
  return (await request(permission)) === RESULTS.GRANTED;
}

export function createNativeCallAudio(): CallAudio {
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
      // On iOS, a busy tone that is still playing would end the new session when it finishes.
      if (Platform.OS === 'ios') InCallManager.stop();
      // `video` would only change the default route, which `setSpeakerOn` decides.
      InCallManager.start({ media: 'audio' });
    },
    stopSession: ({ playsBusyTone }) =>
      InCallManager.stop(playsBusyTone ? { busytone: PROGRESS_TONE_SOURCE } : {}),
    requestHeadsetAccess,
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
