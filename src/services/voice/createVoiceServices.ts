import { VoiceDraftService } from './VoiceDraftService';
import { type VoicePlaybackDependencies, VoicePlaybackService } from './VoicePlaybackService';
import { type VoiceRecordingDependencies, VoiceRecordingService } from './VoiceRecordingService';

export interface VoiceServices {
  voiceDrafts: VoiceDraftService;
  voiceRecording: VoiceRecordingService;
  voicePlayback: VoicePlaybackService;
}

export function createVoiceServices(
  dependencies: Omit<VoiceRecordingDependencies, 'voiceDrafts'> & VoicePlaybackDependencies,
): VoiceServices {
  const voiceDrafts = new VoiceDraftService(dependencies);
  return {
    voiceDrafts,
    voiceRecording: new VoiceRecordingService({ ...dependencies, voiceDrafts }),
    voicePlayback: new VoicePlaybackService(dependencies),
  };
}
