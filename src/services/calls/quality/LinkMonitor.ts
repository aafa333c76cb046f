import type { CallDependencies } from '@/services/calls/CallDependencies';
import type { CallStateMachine } from '@/services/calls/CallStateMachine';
import { type ConnectionStats, summarizeStats } from '@/services/calls/connection/connectionStats';
import type { MediaConnection } from '@/services/calls/connection/MediaConnection';
import type { PeerLink } from '@/services/calls/connection/PeerLink';
import { Timer } from '@/services/scheduling/Timer';

import { type AudioProfile, STANDARD_AUDIO } from './audioProfiles';
import { EconomyController } from './EconomyController';
import { QueueDelayEstimator } from './QueueDelayEstimator';
import { WeakLinkDetector } from './WeakLinkDetector';

const POLL_INTERVAL_MS = 250;
/** A muted microphone still sends packets, so their absence means a broken path. */
const STALL_TIMEOUT_MS = 1_000;
const FIRST_PACKET_TIMEOUT_MS = 3_000;

/** Polls the active connection for its path, for stalled audio and for the link's quality. */
export class LinkMonitor {
  private readonly timer: Timer;
  private readonly controller: EconomyController;
  private detector: WeakLinkDetector | null = null;
  private estimator = new QueueDelayEstimator();
  private connection: MediaConnection | null = null;
  private previousStats = summarizeStats([]);
  private audioDeadlineMs = Infinity;

  constructor(
    private readonly dependencies: CallDependencies,
    private readonly machine: CallStateMachine,
    private readonly onAudioProfileChange: () => void,
  ) {
    this.timer = new Timer(dependencies.clock);
    this.controller = new EconomyController(dependencies.clock.getMonotonicTimeMs());
  }

  get audioProfile(): AudioProfile {
    return this.machine.call.mode === 'economy' ? this.controller.profile : STANDARD_AUDIO;
  }

  start(link: PeerLink): void {
    if (this.machine.isFinished) return;
    this.timer.start(POLL_INTERVAL_MS, () => this.start(link));
    this.dependencies.crashLog.runInBackground('calls.pollStats', this.pollStats(link));
  }

  stop(): void {
    this.timer.cancel();
  }

  private async pollStats(link: PeerLink): Promise<void> {
    const connection = link.activeConnection;
    const nowMs = this.dependencies.clock.getMonotonicTimeMs();
    const stats = await connection?.getStats();
    if (!stats || this.machine.isFinished || connection !== link.activeConnection) return;

    if (connection !== this.connection) {
      this.connection = connection;
      this.previousStats = summarizeStats([]);
      this.audioDeadlineMs = nowMs + FIRST_PACKET_TIMEOUT_MS;
    }
    if (stats.path && stats.path !== this.machine.call.path) {
      this.estimator = new QueueDelayEstimator();
      this.machine.updateCall({ path: stats.path });
    }
    this.detectStall(link, stats, nowMs);
    this.detectRemoteVideo(stats);
    this.adaptAudio(stats, nowMs);
    this.updateSuggestion(stats, nowMs);
    this.previousStats = stats;
  }

  private detectStall(link: PeerLink, stats: ConnectionStats, nowMs: number): void {
    if (stats.packetCount > this.previousStats.packetCount) {
      this.audioDeadlineMs = nowMs + STALL_TIMEOUT_MS;
      this.machine.dispatchEvent('audio_received');
    } else if (nowMs >= this.audioDeadlineMs) {
      link.repairConnection();
      this.machine.dispatchEvent('audio_stalled');
    }
  }

  /** The camera's status arrives before its first key frame, by seconds on a slow link. */
  private detectRemoteVideo({ decodedFrameCount }: ConnectionStats): void {
    const { call } = this.machine;
    const hasNewFrame = decodedFrameCount > this.previousStats.decodedFrameCount;
    const hasRemoteVideo = call.remote.isCameraOn && (call.hasRemoteVideo || hasNewFrame);
    if (hasRemoteVideo !== call.hasRemoteVideo) this.machine.updateCall({ hasRemoteVideo });
  }

  private adaptAudio({ roundTripCount, roundTripTimeMs }: ConnectionStats, nowMs: number): void {
    if (roundTripTimeMs === null || roundTripCount === this.previousStats.roundTripCount) return;
    this.estimator.addRoundTripTime(roundTripTimeMs, nowMs);
    if (this.machine.call.mode !== 'economy') return;
    const previousProfile = this.controller.profile;
    this.controller.addDelaySample(this.estimator.queueDelayMs, nowMs);
    if (this.controller.profile !== previousProfile) this.onAudioProfileChange();
  }

  private updateSuggestion(stats: ConnectionStats, nowMs: number): void {
    const { mode } = this.machine.call;
    if (this.detector?.mode !== mode) this.detector = new WeakLinkDetector(mode, nowMs);
    this.detector.addObservation(
      {
        sampleCount: stats.sampleCount - this.previousStats.sampleCount,
        concealedSampleCount: stats.concealedSampleCount - this.previousStats.concealedSampleCount,
        queueDelayMs: this.estimator.queueDelayMs,
      },
      nowMs,
    );
    const { suggestion } = this.detector;
    if (suggestion !== this.machine.call.suggestion) this.machine.updateCall({ suggestion });
  }
}
