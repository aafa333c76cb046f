import { type Call, isAwaitingLocalAnswer } from '@/models/call';
import type { CallAudio } from '@/platform/CallAudio';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CallService } from '@/services/calls/CallService';

import { type CallObserverDependencies, observeOngoingCall } from './observeOngoingCall';

interface CallAudioDependencies extends CallObserverDependencies {
  callAudio: CallAudio;
  calls: Pick<CallService, 'store' | 'setHeadsetConnected'>;
}

interface AudioState {
  tone: 'ringtone' | 'ringback' | null;
  /** Null while there is no audio session. */
  route: 'earpiece' | 'speaker' | null;
}

function getAudioState(call: Call | null): AudioState {
  if (!call) return { tone: null, route: null };
  if (isAwaitingLocalAnswer(call)) return { tone: 'ringtone', route: null };
  return {
    tone: call.state === 'ringing' ? 'ringback' : null,
    route: call.isSpeakerOn ? 'speaker' : 'earpiece',
  };
}

/**
 * Plays a call's tones and routes its audio. It reacts synchronously to the call store, so the
 * audio session is requested before `CallService` opens the microphone.
 */
export class CallAudioService {
  private state = getAudioState(null);
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: CallAudioDependencies) {}

  start(): void {
    const { callAudio, calls } = this.dependencies;
    this.subscriptions = [
      observeOngoingCall(this.dependencies, 'callAudio.apply', (call) =>
        this.applyState(getAudioState(call)),
      ),
      callAudio.subscribeToHeadset((isConnected) => calls.setHeadsetConnected(isConnected)),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.applyState(getAudioState(null));
  }

  /** The order matters: on iOS, stopping the ringtone deactivates the audio session. */
  private applyState(next: AudioState): void {
    const { callAudio } = this.dependencies;
    const previous = this.state;
    this.state = next;
    const hasToneChanged = previous.tone !== next.tone;

    if (hasToneChanged && previous.tone === 'ringtone') callAudio.stopRingtone();
    if (hasToneChanged && previous.tone === 'ringback') callAudio.stopRingback();
    if (previous.route !== next.route) this.changeRoute(previous.route, next.route);
    if (hasToneChanged && next.tone === 'ringtone') callAudio.startRingtone();
    if (hasToneChanged && next.tone === 'ringback') callAudio.startRingback();
  }

  private changeRoute(previousRoute: AudioState['route'], nextRoute: AudioState['route']): void {
    const { callAudio, calls, crashLog } = this.dependencies;
    if (nextRoute === null) {
      callAudio.stopSession({ playsBusyTone: calls.store.getState().call?.state === 'busy' });
      return;
    }
    if (previousRoute === null) {
      callAudio.startSession();
      crashLog.runInBackground('callAudio.enableHeadsets', this.enableHeadsets());
    }
    callAudio.setSpeakerOn(nextRoute === 'speaker');
  }

  /** The call does not wait for the answer. A new grant restarts the session, to apply it. */
  private async enableHeadsets(): Promise<void> {
    if (!(await this.dependencies.callAudio.requestHeadsetAccess())) return;
    const { state } = this;
    this.applyState(getAudioState(null));
    this.applyState(state);
  }
}
