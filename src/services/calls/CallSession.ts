import type { Call, CallEndReason, CallMode } from '@/models/call';
import {
  CALL_OUTCOME_PAYLOAD,
  type CallOutcomeReport,
  type CallSignal,
  type SignalRoute,
} from '@/models/callSignal';
import { Timer } from '@/services/scheduling/Timer';

import type { CallDependencies } from './CallDependencies';
import { sendCallPayload } from './callInvites';
import { CallStateMachine, isAnswered } from './CallStateMachine';
import type { IceServerCache } from './connection/IceServerCache';
import { PeerLink } from './connection/PeerLink';
import { LocalMedia } from './LocalMedia';
import { ModeNegotiator } from './ModeNegotiator';
import { LinkMonitor } from './quality/LinkMonitor';
import { SignalChannel } from './SignalChannel';

/** How long the hang-up stays on the server for the other side to read. */
const DELETION_DELAY_MS = 5_000;

export interface CallSessionOptions {
  call: Call;
  callKey: Uint8Array;
  /** Every device of the callee, or the one device of the caller. */
  deviceIds: string[];
  iceServers: IceServerCache;
  /** The first offer of an incoming call arrived, so the caller is still waiting. */
  onOffer: () => void;
  onMessage: (message: { topic: string; body?: unknown }) => void;
  onDisposed: () => void;
}

/**
 * The protocol of one call, from the invite to the deletion of its signals.
 * See docs/reference/calls.md.
 */
export class CallSession {
  readonly machine: CallStateMachine;
  readonly media: LocalMedia;
  readonly modes: ModeNegotiator;
  private readonly signals: SignalChannel;
  private readonly monitor: LinkMonitor;
  private readonly links: Map<string, PeerLink>;
  private readonly deletionTimer: Timer;
  private answeredLink: PeerLink | null = null;
  private isDisposed = false;

  constructor(
    private readonly dependencies: CallDependencies,
    private readonly options: CallSessionOptions,
  ) {
    const { call, callKey, deviceIds } = options;
    this.deletionTimer = new Timer(dependencies.clock);
    this.machine = new CallStateMachine(dependencies.clock, call, (reason) => this.endCall(reason));
    this.media = new LocalMedia(dependencies, this.machine, () => this.modes.switchMode('video'));
    this.modes = new ModeNegotiator({
      getMode: () => this.call.mode,
      applyMode: (mode) => this.applyMode(mode),
      sendSignal: (signal) => this.sendSignal(signal, 'both'),
    });
    this.monitor = new LinkMonitor(dependencies, this.machine, () =>
      this.answeredLink?.refreshSettings(),
    );
    this.signals = new SignalChannel(dependencies, {
      callId: call.id,
      callKey,
      onSignal: (deviceId, signal) => this.receiveSignal(deviceId, signal),
      onRefused: () => this.endCall('remote_hangup'),
    });
    this.links = new Map(deviceIds.map((deviceId) => [deviceId, this.createLink(deviceId)]));
    this.machine.store.subscribe((current, previous) => this.publishChanges(current, previous));
    this.signals.startListening();
  }

  get call(): Call {
    return this.machine.call;
  }

  async placeCall(sendInvites: () => Promise<void>): Promise<void> {
    await this.openMedia(this.call.mode === 'video');
    try {
      if (!this.machine.isFinished) await this.signals.createCallDocument(this.call.contactId);
      if (!this.machine.isFinished) await sendInvites();
    } catch (error) {
      this.dependencies.crashLog.recordError('calls.place', error);
      this.endCall('connection_failed');
    }
  }

  requestOffer(): void {
    this.links.forEach((link) => link.sendSignal({ type: 'call_ready' }, 'server'));
  }

  startRinging(): void {
    this.machine.dispatchEvent('ring');
    this.links.forEach((link) => link.sendSignal({ type: 'ringing' }, 'server'));
  }

  async answerCall(isCameraOn: boolean): Promise<void> {
    const [link] = this.links.values();
    if (!link || this.answeredLink || this.machine.isFinished) return;
    link.sendSignal({ type: 'accept' }, 'both');
    this.selectLink(link);
    await this.openMedia(isCameraOn);
  }

  /** Does nothing before the call is answered. */
  sendSignal(signal: CallSignal, route: SignalRoute): void {
    this.answeredLink?.sendSignal(signal, route);
  }

  replaceConnections(): void {
    this.links.forEach((link) => link.replaceConnection());
  }

  restartAttempts(): void {
    this.links.forEach((link) => link.restartAttempt());
  }

  hangUp(): void {
    this.endCall('local_hangup', 'remote_hangup');
  }

  /** The call ends unless another device is connected or still rings. */
  disconnectDevice(deviceId: string): void {
    this.links.get(deviceId)?.hangUp('remote_hangup');
    if (!this.hasOpenLink()) this.hangUp();
  }

  /** `remoteReason` is what the remote devices are told. */
  endCall(reason: CallEndReason, remoteReason = reason): void {
    if (this.machine.isFinished) return;
    this.links.forEach((link) => link.hangUp(remoteReason));
    this.monitor.stop();
    this.media.releaseTracks();
    this.signals.stopListening();
    this.machine.finishCall(reason);
    if (this.answeredLink) this.sendOutcome(this.answeredLink, 'answered_elsewhere');
    this.dependencies.crashLog.runInBackground('calls.scheduleDeletion', this.scheduleDeletion());
  }

  /** Closes a finished call at once. The server's clean-up removes any remaining documents. */
  dispose(): void {
    this.isDisposed = true;
    this.deletionTimer.cancel();
    this.links.forEach((link) => link.close());
    this.options.onDisposed();
  }

  private hasOpenLink(): boolean {
    return [...this.links.values()].some(({ isClosing }) => !isClosing);
  }

  private createLink(deviceId: string): PeerLink {
    const link: PeerLink = new PeerLink(this.dependencies, {
      deviceId,
      isCaller: this.call.direction === 'out',
      signals: this.signals,
      iceServers: this.options.iceServers,
      getSettings: () => ({
        isAnswered: link === this.answeredLink,
        mode: this.call.mode,
        audioProfile: this.monitor.audioProfile,
        localTracks: this.call.localTracks,
      }),
      onChange: () => this.publishConnection(),
    });
    return link;
  }

  /** A call continues without a camera, but not without a microphone. */
  private async openMedia(isCameraOn: boolean): Promise<void> {
    const { crashLog } = this.dependencies;
    if (isCameraOn) crashLog.runInBackground('calls.openCamera', this.media.setCameraOn(true));
    try {
      await this.media.openMicrophone();
    } catch (error) {
      crashLog.recordError('calls.openMicrophone', error);
      this.endCall('media_failed', 'connection_failed');
    }
  }

  private receiveSignal(deviceId: string, signal: CallSignal): void {
    const link = this.links.get(deviceId);
    if (!link || link.isClosing) return;
    const { direction, state } = this.call;
    switch (signal.type) {
      case 'call_ready':
        return link.startConnecting();
      case 'ringing':
        if (direction === 'out') this.machine.dispatchEvent('ring');
        return;
      case 'accept':
        if (direction === 'out' && !this.answeredLink) this.selectLink(link);
        return;
      case 'hangup':
        return this.receiveHangup(link, signal.reason);
      case 'status':
        return this.machine.updateCall({ remote: signal.status });
      case 'mode':
        return this.modes.receiveSignal(signal);
      case 'message':
        if (isAnswered(this.call)) this.options.onMessage(signal);
        return;
      case 'sdp_offer':
        link.receiveSignal(signal);
        if (direction === 'in' && state === 'calling') this.options.onOffer();
        return;
      default:
        link.receiveSignal(signal);
    }
  }

  /** One device that declines or is busy decides for all. One that merely fails does not. */
  private receiveHangup(link: PeerLink, reason: CallEndReason): void {
    link.close();
    if (reason === 'declined') {
      this.endCall(reason, 'declined_elsewhere');
      this.sendOutcome(link, 'declined_elsewhere');
    } else if (reason === 'busy' || !this.hasOpenLink()) {
      this.endCall(reason);
    }
  }

  /** Unlike a signal, a payload also reaches a device that is offline until after the call. */
  private sendOutcome(decidingLink: PeerLink, endReason: CallOutcomeReport['endReason']): void {
    const deviceIds = this.options.deviceIds.filter((id) => this.links.get(id) !== decidingLink);
    if (deviceIds.length === 0) return;
    const outcome = { callId: this.call.id, endReason };
    this.dependencies.crashLog.runInBackground(
      'calls.sendOutcome',
      sendCallPayload(this.dependencies, deviceIds, CALL_OUTCOME_PAYLOAD, outcome),
    );
  }

  private applyMode(mode: CallMode): void {
    this.media.restrictToMode(mode);
    this.machine.updateCall({ mode });
  }

  private sendStatus(): void {
    this.sendSignal({ type: 'status', status: this.call.local }, 'both');
  }

  private selectLink(answeredLink: PeerLink): void {
    this.answeredLink = answeredLink;
    for (const link of this.links.values()) {
      if (link !== answeredLink) link.hangUp('answered_elsewhere');
    }
    answeredLink.refreshSettings();
    this.sendStatus();
    this.modes.sendMode();
    this.machine.dispatchEvent('answer');
    this.publishConnection();
  }

  private publishConnection(): void {
    const link = this.answeredLink;
    if (!link?.activeConnection) return;
    this.machine.updateCall({ remoteTracks: link.activeConnection.remoteTracks });
    if (this.machine.dispatchEvent('connect')) this.monitor.start(link);
  }

  private publishChanges(call: Call, previous: Call): void {
    if (call.local !== previous.local) this.sendStatus();
    if (call.mode !== previous.mode || call.localTracks !== previous.localTracks) {
      this.answeredLink?.refreshSettings();
    }
  }

  private async scheduleDeletion(): Promise<void> {
    await this.signals.waitUntilWritten();
    if (this.isDisposed) return;
    this.deletionTimer.start(DELETION_DELAY_MS, () => {
      this.dependencies.crashLog.runInBackground('calls.delete', this.signals.deleteDocuments());
      this.dispose();
    });
  }
}
