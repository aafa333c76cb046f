import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { isSameTarget, type RecordingTarget } from '@/models/voice';
import type { VoiceDraft } from '@/services/voice/VoiceDraftService';

/** The oldest unsent recording for `target`. */
export function useVoiceDraft(target: RecordingTarget): VoiceDraft | undefined {
  const { voiceDrafts } = useAccount();
  return useStore(voiceDrafts.store, ({ drafts }) =>
    drafts.find((draft) => isSameTarget(draft, target)),
  );
}
