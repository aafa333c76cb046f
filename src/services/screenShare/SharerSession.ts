import { generateUuid } from '@/crypto/random';
import type { InputResult } from '@/models/remoteInput';
import { isRequestedOrGranted, type ShareStatus, STOPPED_CONTROL } from '@/models/screenShare';
import type { CapturedScreen } from '@/platform/ScreenCapture';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import type { ScreenShareDependencies } from './ScreenShareDependencies';
import { type ControlRequest, INPUT_REFUSAL, type InputMessage, SHARE_STATUS } from './topics';

/** Input is stale if its transit took this much longer than the fastest since the request. */
export const MAX_INPUT_DELAY_MS = 2000;

interface SharerSessionListener {
  onChange: () => void;
  onCaptureEnded: () => void;
}

/** One share of this device's screen. Every decision about control is made here. */
export class SharerSession {
  status: ShareStatus;
  private readonly subscriptions: Unsubscribe[];
  /** The lowest transit time, including the unknown offset between the two monotonic clocks. */
  private minTransitMs = Infinity;

  constructor(
    private readonly dependencies: ScreenShareDependencies,
    private readonly screen: CapturedScreen,
    private readonly listener: SharerSessionListener,
  ) {
    const { calls, controlTarget, crypto } = dependencies;
    this.status = {
      ...STOPPED_CONTROL,
      id: generateUuid(crypto),
      screenSize: screen.getSize(),
      layoutRevision: 0,
      isControllable: controlTarget !== null,
      controlState: 'none',
      requestNumber: 0,
    };
    this.subscriptions = [
      screen.subscribeToResize(() => this.updateScreenSize()),
      screen.subscribeToEnd(listener.onCaptureEnded),
    ];
    if (controlTarget) {
      const { inputInjector, remoteInputGate } = controlTarget;
      this.subscriptions.push(
        inputInjector.subscribeToPermission((hasPermission) => {
          if (hasPermission && this.status.isAwaitingPermission) this.askForConsent();
        }),
        inputInjector.subscribeToRevocation((grantId) => {
          if (grantId === this.status.grantId) this.stopControl();
        }),
        remoteInputGate.routeChanges.subscribe(() => {
          if (this.status.controlState === 'granted') this.invalidateLayout();
        }),
      );
    }
    calls.sendMessage(SHARE_STATUS, this.status);
  }

  close(): void {
    const { calls, controlTarget } = this.dependencies;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    controlTarget?.inputInjector.endGrant();
    calls.sendMessage(SHARE_STATUS, null);
  }

  receiveRequest({ shareId, requestNumber, isWithdrawn, sentAtMs }: ControlRequest): void {
    if (shareId !== this.status.id || !this.status.isControllable) return;
    if (isWithdrawn && requestNumber >= this.status.requestNumber) {
      this.updateStatus({ ...STOPPED_CONTROL, requestNumber });
    } else if (requestNumber > this.status.requestNumber) {
      this.minTransitMs = this.dependencies.clock.getMonotonicTimeMs() - sentAtMs;
      this.askForConsent(requestNumber);
    }
  }

  allowControl(): void {
    const { clock, controlTarget, crypto } = this.dependencies;
    if (!controlTarget || this.status.controlState !== 'requested') return;
    if (!controlTarget.inputInjector.hasPermission()) {
      this.updateStatus({ isAwaitingPermission: true });
      return;
    }
    const grantId = generateUuid(crypto);
    controlTarget.inputInjector.startGrant(grantId, controlTarget.getBannerTexts());
    this.updateStatus({
      controlState: 'granted',
      isAwaitingPermission: false,
      grantId,
      grantedAt: clock.getWallTimeMs(),
    });
  }

  denyControl(): void {
    if (this.status.controlState !== 'requested') return;
    this.updateStatus({ controlState: 'denied', isAwaitingPermission: false });
  }

  stopControl(): void {
    if (isRequestedOrGranted(this.status.controlState)) this.updateStatus(STOPPED_CONTROL);
  }

  async receiveInput(message: InputMessage): Promise<void> {
    const result = await this.applyInput(message);
    if (result !== 'applied' && result !== 'not_granted') {
      this.dependencies.calls.sendMessage(INPUT_REFUSAL, result);
    }
  }

  private async applyInput(message: InputMessage): Promise<InputResult> {
    const { clock, controlTarget } = this.dependencies;
    const { grantId, layoutRevision, screenSize } = this.status;
    if (!controlTarget || message.grantId !== grantId) return 'not_granted';

    const transitMs = clock.getMonotonicTimeMs() - message.sentAtMs;
    this.minTransitMs = Math.min(this.minTransitMs, transitMs);
    const isDelayed = transitMs - this.minTransitMs > MAX_INPUT_DELAY_MS;
    if (isDelayed || message.layoutRevision !== layoutRevision) return 'stale';
    return controlTarget.inputInjector.injectInput(grantId, message.input, screenSize);
  }

  private askForConsent(requestNumber = this.status.requestNumber): void {
    this.updateStatus({ ...STOPPED_CONTROL, controlState: 'requested', requestNumber });
    this.dependencies.controlTarget?.inputInjector.bringAppToForeground();
  }

  private updateScreenSize(): void {
    const screenSize = this.screen.getSize();
    const { width, height } = this.status.screenSize;
    if (screenSize.width !== width || screenSize.height !== height) {
      this.invalidateLayout(screenSize);
    }
  }

  private invalidateLayout(screenSize = this.status.screenSize): void {
    this.updateStatus({ screenSize, layoutRevision: this.status.layoutRevision + 1 });
  }

  private updateStatus(changes: Partial<ShareStatus>): void {
    const { calls, controlTarget } = this.dependencies;
    this.status = { ...this.status, ...changes };
    if (changes.grantId === null) controlTarget?.inputInjector.endGrant();
    calls.sendMessage(SHARE_STATUS, this.status);
    this.listener.onChange();
  }
}
