import type { CallEndReason } from '@/models/call';
import type { CallSignal, ConnectionSignal, SignalRoute } from '@/models/callSignal';
import type { CallDependencies } from '@/services/calls/CallDependencies';
import type { SignalChannel } from '@/services/calls/SignalChannel';
import { Timer } from '@/services/scheduling/Timer';

import type { IceServerCache } from './IceServerCache';
import { MediaConnection, type MediaSettings } from './MediaConnection';
import { hasVideoSection } from './sessionDescription';

const DIRECT_CONNECTION_ID = 0;
const DIRECT_TIMEOUT_MS = 4_000;
/** Multiplied by the number of unfinished attempts, because handshakes compete for a slow link. */
const ATTEMPT_TIMEOUT_MS = 6_000;
const MAX_ATTEMPT_COUNT = 2;
/** Lets the data channel deliver the hang-up before its connection closes. */
const CLOSE_DELAY_MS = 2_000;

interface PeerLinkOptions {
  deviceId: string;
  isCaller: boolean;
  signals: SignalChannel;
  iceServers: IceServerCache;
  getSettings: () => MediaSettings;
  /** `activeConnection` or its remote tracks changed. */
  onChange: () => void;
}

/**
 * The link to one remote device, as a numbered series of connections that the caller offers. The
 * first is direct only, and the later ones can use the relay. Both sides use the newest one that
 * has connected, and close the older ones only then.
 */
export class PeerLink {
  activeConnection: MediaConnection | null = null;
  isClosing = false;
  private connections: MediaConnection[] = [];
  private lastRequestedId: number | null = null;
  private readonly timer: Timer;

  constructor(
    private readonly dependencies: CallDependencies,
    private readonly options: PeerLinkOptions,
  ) {
    this.timer = new Timer(dependencies.clock);
  }

  sendSignal(signal: CallSignal, route: SignalRoute): void {
    if (this.isClosing) return;
    const { deviceId, signals } = this.options;
    const document = signals.encryptSignal(deviceId, signal);
    if (route !== 'server') this.activeConnection?.sendData(document.ct);
    if (route !== 'data_channel') signals.writeToServer(document);
  }

  startConnecting(): void {
    if (!this.options.isCaller || this.connections.length > 0) return;
    this.offerConnection(DIRECT_CONNECTION_ID);
  }

  /** Starts a new connection, also if another attempt is in progress. */
  replaceConnection(): void {
    const newest = this.connections.at(-1);
    if (!newest || this.isClosing) return;
    if (this.options.isCaller) {
      this.offerConnection(newest.id + 1);
    } else if (this.lastRequestedId !== newest.id) {
      this.lastRequestedId = newest.id;
      this.sendSignal({ type: 'reconnect_request', connectionId: newest.id }, 'server');
    }
  }

  /** Starts a new connection unless an attempt is in progress. */
  repairConnection(): void {
    if (this.connections.at(-1) === this.activeConnection) this.replaceConnection();
  }

  /** Starts a new connection only if an attempt is in progress. */
  restartAttempt(): void {
    if (this.connections.at(-1) !== this.activeConnection) this.replaceConnection();
  }

  receiveSignal(signal: ConnectionSignal): void {
    const connection = this.connections.find(({ id }) => id === signal.connectionId);
    const isNewest = connection === this.connections.at(-1);
    switch (signal.type) {
      case 'sdp_offer':
        if (this.options.isCaller) return;
        this.addConnection(signal.connectionId, hasVideoSection(signal.sdp)).receiveDescription(
          signal.sdp,
        );
        return;
      case 'sdp_answer':
        connection?.receiveDescription(signal.sdp);
        // Timed from the answer, so that slow signalling does not shorten the attempt, and offers
        // do not accumulate for a device that is offline.
        if (isNewest) this.startAttemptTimer(signal.connectionId);
        return;
      case 'candidate':
        connection?.receiveCandidate(signal.candidate);
        return;
      case 'reconnect_request':
        if (isNewest) this.replaceConnection();
    }
  }

  refreshSettings(): void {
    for (const connection of this.connections) connection.refreshSettings();
    const lacksVideo = this.needsVideo() && this.connections.at(-1)?.hasVideo === false;
    if (this.options.isCaller && lacksVideo) this.replaceConnection();
  }

  /** Stops media and signalling at once, and closes when the other side does or after a delay. */
  hangUp(reason: CallEndReason): void {
    if (this.isClosing) return;
    this.sendSignal({ type: 'hangup', reason }, 'both');
    this.isClosing = true;
    this.refreshSettings();
    this.timer.start(CLOSE_DELAY_MS, () => this.close());
  }

  close(): void {
    this.isClosing = true;
    this.timer.cancel();
    this.closeConnections(this.connections);
  }

  /** An economy call negotiates no video, since even idle video streams send RTCP. */
  private needsVideo(): boolean {
    return this.options.getSettings().mode !== 'economy';
  }

  private offerConnection(id: number): void {
    this.timer.cancel();
    this.addConnection(id, this.needsVideo());
  }

  private listAttempts(): MediaConnection[] {
    return this.connections.filter((connection) => connection !== this.activeConnection);
  }

  private startAttemptTimer(connectionId: number): void {
    const timeoutMs =
      connectionId === DIRECT_CONNECTION_ID
        ? DIRECT_TIMEOUT_MS
        : ATTEMPT_TIMEOUT_MS * this.listAttempts().length;
    this.timer.start(timeoutMs, () => this.replaceConnection());
  }

  private closeConnections(connections: MediaConnection[]): void {
    this.connections = this.connections.filter((connection) => !connections.includes(connection));
    for (const connection of connections) connection.close();
  }

  private addConnection(id: number, hasVideo: boolean): MediaConnection {
    const { deviceId, iceServers, isCaller, signals, getSettings, onChange } = this.options;
    // When video is added, the active connection still works and is faster than the server.
    const route = hasVideo && this.activeConnection?.hasVideo === false ? 'both' : 'server';
    const connection: MediaConnection = new MediaConnection(this.dependencies, {
      id,
      hasVideo,
      isOfferer: isCaller,
      iceServers:
        id === DIRECT_CONNECTION_ID ? iceServers.getDirectServers() : iceServers.getAllServers(),
      getSettings: () => ({ ...getSettings(), ...(this.isClosing && { isAnswered: false }) }),
      sendSignal: (signal) => this.sendSignal(signal, route),
      onRemoteTracksChange: onChange,
      listener: {
        onConnected: () => this.activateConnection(connection),
        onFailed: () => this.repairConnection(),
        onData: (ct) => signals.receiveSignals([{ from: deviceId, ct }]),
        onDataChannelClosed: () => {
          if (this.isClosing) this.close();
        },
      },
    });
    this.connections.push(connection);
    this.closeConnections(this.listAttempts().slice(0, -MAX_ATTEMPT_COUNT));
    return connection;
  }

  private activateConnection(connection: MediaConnection): void {
    if (this.isClosing || connection === this.activeConnection) return;
    if (connection === this.connections.at(-1)) this.timer.cancel();
    this.activeConnection = connection;
    this.options.onChange();
    this.closeConnections(this.connections.filter(({ id }) => id < connection.id));
  }
}
