import { decodeBase64 } from '@/models/encoding';
import type { CallRecorder } from '@/platform/CallRecorder';

import NativeCallRecorder from './specs/NativeCallRecorder';

export function createNativeCallRecorder(): CallRecorder {
  return {
    fileType: { mimeType: 'audio/aac', extension: 'aac' },
    setInputs: ({ isMuted }) => NativeCallRecorder.setMicrophoneMuted(isMuted),
    startRecording: () => NativeCallRecorder.startRecording(),
    readAudio: async () => decodeBase64(await NativeCallRecorder.readAudio()),
    stopRecording: async () => decodeBase64(await NativeCallRecorder.stopRecording()),
  };
}
