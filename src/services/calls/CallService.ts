import type { StoreApi } from 'zustand/vanilla';

import { AppError } from '@/models/AppError';
import { type Call, type CallMode, isAwaitingLocalAnswer } from '@/models/call';
import type { CallTopic } from '@/models/callSignal';
import { isBlocked } from '@/models/contact';
import { parseValue } from '@/models/parsing';
import type { CaptureDeviceKind } from '@/platform/CaptureDevices';
import type { MediaTrack } from '@/platform/MediaTrack';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import type { CallDependencies } from './CallDependencies';
import { CallRouter, type CallStoreState, type LateCallOutcome } from './CallRouter';

export type { CallStoreState };

/** Places and receives calls, one at a time. A control does nothing when there is no call. */
export class CallService {
  readonly store: StoreApi<CallStoreState>;
  private readonly router: CallRouter;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: CallDependencies) {
    this.router = new CallRouter(dependencies);
    this.store = this.router.store;
  }

  start(): void {
    const { contacts, network, transport } = this.dependencies;
    this.subscriptions = [
      contacts.store.subscribe(() => this.router.endBlockedCalls()),
      transport.peers.removedDeviceIds.subscribe((id) => this.router.disconnectDevice(id)),
      network.subscribe((connectionType) => {
        if (connectionType !== 'none') this.router.currentSession?.replaceConnections();
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.router.disposeSessions();
  }

  /**
   * Resolves when `store` holds a call with `contactId`, which can be one that was already there.
   * A later failure ends that call with the state `failed`.
   */
  async startCall(contactId: string, mode: CallMode): Promise<void> {
    const { auth, contacts, database, transport } = this.dependencies;
    const contact = contacts.getContact(contactId);
    if (!contact) throw new AppError('contact_not_found', 'contactId matches no contact');
    if (isBlocked(contact)) throw new AppError('contact_blocked', 'contactId is blocked');
    if (!auth.store.getState().isOnline) {
      throw new AppError('server_unreachable', 'startCall requires isOnline');
    }
    await this.requireMicrophonePermission();
    const devices = await transport.peers.listDevices(database, contactId);

    const currentCall = this.router.currentSession?.call;
    if (currentCall?.contactId === contactId) return;
    if (currentCall) throw new AppError('call_in_progress', `Another call is ${currentCall.state}`);
    const deviceIds = devices.map(({ id }) => id);
    this.router.placeCall(contactId, deviceIds, mode);
  }

  /** The camera stays off unless `isCameraOn` is set, also in a video call. */
  async answerCall({ isCameraOn = false } = {}): Promise<void> {
    const session = this.router.currentSession;
    if (session?.call.direction !== 'in') return;
    await this.requireMicrophonePermission();
    await session.answerCall(isCameraOn);
  }

  /** Cancels, declines or hangs up, depending on the call's state. */
  endCall(): void {
    const session = this.router.currentSession;
    if (session && isAwaitingLocalAnswer(session.call)) session.endCall('declined');
    else session?.hangUp();
  }

  /** Removes a finished call from `store`. */
  dismissCall(): void {
    if (!this.router.currentSession) this.store.setState({ call: null });
  }

  setMuted(isMuted: boolean): void {
    this.router.currentSession?.media.setMuted(isMuted);
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.router.currentSession?.machine.updateCall({ isSpeakerOn });
  }

  /** For when the phone leaves the ear. It has no effect while a headset is connected. */
  preferSpeaker(): void {
    if (!this.router.currentSession?.call.hasHeadset) this.setSpeakerOn(true);
  }

  /** A new headset takes the audio. When it disconnects, a video call returns to the speaker. */
  setHeadsetConnected(hasHeadset: boolean): void {
    const machine = this.router.currentSession?.machine;
    if (!machine || machine.call.hasHeadset === hasHeadset) return;
    machine.updateCall({ hasHeadset });
    if (hasHeadset || machine.call.mode === 'video') this.setSpeakerOn(!hasHeadset);
  }

  /** Turning the camera on makes the call a video call. Rejects with `camera_unavailable`. */
  async setCameraOn(isCameraOn: boolean): Promise<void> {
    await this.router.currentSession?.media.setCameraOn(isCameraOn);
  }

  async switchCamera(): Promise<void> {
    await this.router.currentSession?.media.switchCamera();
  }

  /** Applies a change of the selected device. A device that is closed stays closed. */
  async reopenDevice(kind: CaptureDeviceKind): Promise<void> {
    const session = this.router.currentSession;
    if (!session?.call.localTracks[kind]) return;
    if (kind === 'microphone') return session.media.openMicrophone();
    await session.media.setCameraOn(false);
    await session.media.setCameraOn(true);
  }

  /** Switches both sides, and turns both cameras off. */
  switchMode(mode: 'economy' | 'voice'): void {
    this.router.currentSession?.modes.switchMode(mode);
  }

  /** The recorder reports its state here, and the other side is told. */
  setRecording(isRecording: boolean): void {
    const machine = this.router.currentSession?.machine;
    machine?.updateCall({ local: { ...machine.call.local, isRecording } });
  }

  /** The call releases `track` when it is replaced, in economy mode and at the end. */
  setScreenTrack(track: MediaTrack | null): void {
    const session = this.router.currentSession;
    if (session) session.media.setScreenTrack(track);
    else track?.release();
  }

  sendMessage<Body>(topic: CallTopic<Body>, body: NoInfer<Body>): void {
    const signal = { type: 'message', topic: topic.name, body } as const;
    this.router.currentSession?.sendSignal(signal, topic.route);
  }

  /** A message arrives at most once, and never after a newer one of the same topic. */
  subscribeToMessages<Body>(topic: CallTopic<Body>, listener: (body: Body) => void): Unsubscribe {
    return this.router.messages.subscribe((message) => {
      if (message.topic !== topic.name) return;
      try {
        listener(parseValue(topic.schema, message.body, `${topic.name} message`));
      } catch (error) {
        this.dependencies.crashLog.recordError('calls.receiveMessage', error);
      }
    });
  }

  /** Reports each call once when it finishes, including missed calls that never reached `store`. */
  subscribeToFinishedCalls(listener: (call: Call) => void): Unsubscribe {
    return this.router.finishedCalls.subscribe(listener);
  }

  /** Reports that another device answered or declined a call that has already finished here. */
  subscribeToLateOutcomes(listener: (outcome: LateCallOutcome) => void): Unsubscribe {
    return this.router.lateOutcomes.subscribe(listener);
  }

  private async requireMicrophonePermission(): Promise<void> {
    const status = await this.dependencies.permissions.requestPermission('microphone');
    if (status !== 'granted') {
      throw new AppError('microphone_denied', `The microphone permission is ${status}`);
    }
  }
}
