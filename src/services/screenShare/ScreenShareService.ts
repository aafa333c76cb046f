import { createStore } from 'zustand/vanilla';

import { type Call, isConnectedCallState, isFinalCallState } from '@/models/call';
import type { RemoteInput, ScreenPoint } from '@/models/remoteInput';
import { POINTER_DURATION_MS, type ScreenShareState, type ShareStatus } from '@/models/screenShare';
import type { CapturedScreen } from '@/platform/ScreenCapture';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { Timer } from '@/services/scheduling/Timer';

import type { ScreenShareDependencies } from './ScreenShareDependencies';
import { SharerSession } from './SharerSession';
import {
  CONTROL_REQUEST,
  INPUT_REFUSAL,
  POINTER,
  type PointerMessage,
  REMOTE_INPUT,
  SHARE_STATUS,
} from './topics';
import { ViewerSession } from './ViewerSession';

/** Control ends when the call has been reconnecting for this long. */
export const LINK_LOSS_TIMEOUT_MS = 3000;
const REFUSAL_DURATION_MS = 5000;

const INITIAL_STATE: ScreenShareState = {
  share: null,
  captureRequest: null,
  pointer: null,
  inputRefusal: null,
};

function getOngoingCallId(call: Call | null): string | null {
  return call && !isFinalCallState(call.state) ? call.id : null;
}

/**
 * Screen sharing, pointing and remote control in the current call.
 * See docs/reference/remote-help.md.
 */
export class ScreenShareService {
  readonly store = createStore<ScreenShareState>(() => INITIAL_STATE);
  private readonly pointerTimer: Timer;
  private readonly refusalTimer: Timer;
  private readonly linkLossTimer: Timer;
  private sharer: SharerSession | null = null;
  private viewer: ViewerSession | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: ScreenShareDependencies) {
    this.pointerTimer = new Timer(dependencies.clock);
    this.refusalTimer = new Timer(dependencies.clock);
    this.linkLossTimer = new Timer(dependencies.clock);
  }

  start(): void {
    const { calls, crashLog } = this.dependencies;
    this.subscriptions = [
      calls.store.subscribe(({ call }, previous) => this.followCall(call, previous.call)),
      calls.subscribeToMessages(SHARE_STATUS, (status) => this.receiveStatus(status)),
      calls.subscribeToMessages(CONTROL_REQUEST, (request) => this.sharer?.receiveRequest(request)),
      calls.subscribeToMessages(POINTER, (message) => this.receivePointer(message)),
      calls.subscribeToMessages(REMOTE_INPUT, (message) => {
        if (!this.sharer) return;
        crashLog.runInBackground('screenShare.receiveInput', this.sharer.receiveInput(message));
      }),
      calls.subscribeToMessages(INPUT_REFUSAL, (inputRefusal) => {
        this.store.setState({ inputRefusal });
        this.refusalTimer.start(REFUSAL_DURATION_MS, () => this.clearRefusal());
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.resetState();
  }

  /** Requires a connected voice or video call with no share. A denial sets `captureRequest`. */
  async startSharing(): Promise<void> {
    const callId = this.getShareableCallId();
    if (callId === null || this.store.getState().captureRequest === 'pending') return;
    this.store.setState({ captureRequest: 'pending' });
    let isDenied = false;
    try {
      const screen = await this.dependencies.screenCapture.startCapture();
      // The call can end or change while the system's prompt is open.
      if (this.getShareableCallId() !== callId) screen?.track.release();
      else if (screen) this.shareScreen(screen);
      else isDenied = true;
    } finally {
      this.store.setState({ captureRequest: isDenied ? 'denied' : null });
    }
  }

  dismissCaptureDenial(): void {
    this.store.setState({ captureRequest: null });
  }

  stopSharing(): void {
    if (!this.sharer) return;
    this.sharer.close();
    this.sharer = null;
    this.dependencies.calls.setScreenTrack(null);
    this.dependencies.pointerOverlay?.hidePointer();
    this.store.setState({ pointer: null });
    this.publishShare();
  }

  /** Shows a marker at `point` on the shared screen, and on the viewer's picture of it. */
  sendPointer(point: ScreenPoint): void {
    if (!this.viewer) return;
    this.viewer.sendPointer(point);
    this.showPointerInApp(point);
  }

  requestControl(): void {
    this.viewer?.requestControl();
  }

  /** Without the accessibility permission, the state stays `requested`. */
  allowControl(): void {
    this.sharer?.allowControl();
  }

  denyControl(): void {
    this.sharer?.denyControl();
  }

  /** Ends control or cancels the request, from either side. The share continues. */
  stopControl(): void {
    (this.sharer ?? this.viewer)?.stopControl();
  }

  /** Does nothing without a grant. */
  sendInput(input: RemoteInput): void {
    this.viewer?.sendInput(input);
    this.clearRefusal();
  }

  private getShareableCallId(): string | null {
    const { call } = this.dependencies.calls.store.getState();
    if (!call || this.sharer || this.viewer) return null;
    return isConnectedCallState(call.state) && call.mode !== 'economy' ? call.id : null;
  }

  private shareScreen(screen: CapturedScreen): void {
    this.sharer = new SharerSession(this.dependencies, screen, {
      onChange: () => this.publishShare(),
      onCaptureEnded: () => this.stopSharing(),
    });
    this.publishShare();
    this.dependencies.calls.setScreenTrack(screen.track);
  }

  private followCall(call: Call | null, previousCall: Call | null): void {
    if (getOngoingCallId(call) !== getOngoingCallId(previousCall)) this.resetState();
    if (call?.mode === 'economy') this.stopSharing();
    if (call?.state !== 'reconnecting') {
      this.linkLossTimer.cancel();
    } else if (previousCall?.state !== 'reconnecting') {
      this.linkLossTimer.start(LINK_LOSS_TIMEOUT_MS, () => this.stopControl());
    }
  }

  private receiveStatus(status: ShareStatus | null): void {
    if (status && this.viewer?.status.id === status.id) return this.viewer.receiveStatus(status);
    this.viewer = status && new ViewerSession(this.dependencies, status, () => this.publishShare());
    // When both sides start at once, the share with the lower id continues.
    if (status && this.sharer && status.id < this.sharer.status.id) this.stopSharing();
    this.publishShare();
  }

  private receivePointer({ shareId, layoutRevision, point }: PointerMessage): void {
    const { pointerOverlay } = this.dependencies;
    const status = this.sharer?.status;
    if (status?.id !== shareId || status.layoutRevision !== layoutRevision) return;
    if (pointerOverlay?.hasPermission()) pointerOverlay.showPointer(point, POINTER_DURATION_MS);
    else this.showPointerInApp(point);
  }

  private showPointerInApp(pointer: ScreenPoint): void {
    this.store.setState({ pointer });
    this.pointerTimer.start(POINTER_DURATION_MS, () => this.store.setState({ pointer: null }));
  }

  private clearRefusal(): void {
    if (this.store.getState().inputRefusal) this.store.setState({ inputRefusal: null });
  }

  private publishShare(): void {
    const { calls } = this.dependencies;
    const { call } = calls.store.getState();
    const session = this.sharer ?? this.viewer;
    if (!call || !session) return this.store.setState({ share: null });
    // Both people now hold the phone away from the ear.
    if (!this.store.getState().share) calls.preferSpeaker();
    const sharer = this.sharer ? 'me' : 'them';
    this.store.setState({ share: { ...session.status, callId: call.id, sharer } });
  }

  private resetState(): void {
    this.viewer = null;
    this.stopSharing();
    [this.pointerTimer, this.refusalTimer, this.linkLossTimer].forEach((timer) => timer.cancel());
    this.store.setState(INITIAL_STATE);
  }
}
