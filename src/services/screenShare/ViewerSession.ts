import type { RemoteInput, ScreenPoint } from '@/models/remoteInput';
import { isRequestedOrGranted, type ShareStatus, STOPPED_CONTROL } from '@/models/screenShare';

import type { ScreenShareDependencies } from './ScreenShareDependencies';
import { CONTROL_REQUEST, POINTER, REMOTE_INPUT } from './topics';

/** One share of the other side's screen. */
export class ViewerSession {
  private request = { requestNumber: 0, isWithdrawn: false };

  constructor(
    private readonly dependencies: ScreenShareDependencies,
    private receivedStatus: ShareStatus,
    private readonly onChange: () => void,
  ) {}

  /** The sharer's status, with a request or a stop applied before the sharer confirms it. */
  get status(): ShareStatus {
    const { requestNumber, isWithdrawn } = this.request;
    if (!isWithdrawn && requestNumber === this.receivedStatus.requestNumber) {
      return this.receivedStatus;
    }
    const controlState = isWithdrawn ? 'stopped' : 'requested';
    return { ...this.receivedStatus, ...STOPPED_CONTROL, controlState, requestNumber };
  }

  receiveStatus(status: ShareStatus): void {
    this.receivedStatus = status;
    this.onChange();
  }

  requestControl(): void {
    const { controlState, isControllable } = this.status;
    if (!isControllable || isRequestedOrGranted(controlState)) return;
    this.request = { requestNumber: this.request.requestNumber + 1, isWithdrawn: false };
    this.sendRequest();
  }

  stopControl(): void {
    if (!isRequestedOrGranted(this.status.controlState)) return;
    this.request = { ...this.request, isWithdrawn: true };
    this.sendRequest();
  }

  sendPointer(point: ScreenPoint): void {
    const { id: shareId, layoutRevision } = this.status;
    this.dependencies.calls.sendMessage(POINTER, { shareId, layoutRevision, point });
  }

  sendInput(input: RemoteInput): void {
    const { calls, clock } = this.dependencies;
    const { grantId, layoutRevision } = this.status;
    if (grantId === null) return;
    const sentAtMs = clock.getMonotonicTimeMs();
    calls.sendMessage(REMOTE_INPUT, { grantId, layoutRevision, sentAtMs, input });
  }

  private sendRequest(): void {
    const { calls, clock } = this.dependencies;
    const sentAtMs = clock.getMonotonicTimeMs();
    calls.sendMessage(CONTROL_REQUEST, { ...this.request, shareId: this.status.id, sentAtMs });
    this.onChange();
  }
}
